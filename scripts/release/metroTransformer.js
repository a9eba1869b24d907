// Metro does not tree-shake, so release builds pass src/vendor through esbuild before Babel.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const babelTransformer = require('@react-native/metro-babel-transformer');
const { isVendorModule, treeShakeModule } = require('./treeShake');

function transform({ filename, options, src, ...rest }) {
  const filePath = path.resolve(options.projectRoot, filename);
  const shouldTreeShake = !options.dev && isVendorModule(filePath);
  return babelTransformer.transform({
    ...rest,
    filename,
    options,
    src: shouldTreeShake ? treeShakeModule(filePath) : src,
  });
}

/** Metro's own key covers a module's source, but not the library code inlined into it. */
function getCacheKey(options) {
  return createHash('sha256')
    .update(babelTransformer.getCacheKey(options))
    .update(readFileSync(require.resolve('./treeShake')))
    .update(readFileSync(require.resolve('../../package-lock.json')))
    .digest('hex');
}

module.exports = { getCacheKey, transform };
