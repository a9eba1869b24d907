// CommonJS, because Metro's workers load it.
const path = require('node:path');
const { buildSync } = require('esbuild');

const VENDOR_DIRECTORY = path.join(__dirname, '..', '..', 'src', 'vendor');

/** The esbuild options that select the same build of a package as Metro does for a phone. */
const PHONE_RESOLUTION = {
  conditions: ['react-native'],
  mainFields: ['react-native', 'browser', 'main'],
};

/** Other modules import these too, so inlining them would create a second instance. */
const SHARED_PACKAGES = ['@firebase/app', 'react-hook-form'];

function isVendorModule(filePath) {
  return path.dirname(filePath) === VENDOR_DIRECTORY;
}

/** Returns an ES module that holds only the library code reachable from `filePath`'s exports. */
function treeShakeModule(filePath) {
  const { outputFiles } = buildSync({
    ...PHONE_RESOLUTION,
    entryPoints: [filePath],
    external: SHARED_PACKAGES,
    bundle: true,
    format: 'esm',
    write: false,
  });
  return outputFiles[0].text;
}

module.exports = { isVendorModule, PHONE_RESOLUTION, treeShakeModule };
