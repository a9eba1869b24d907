const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  // With the runtime's version, Babel imports every helper instead of inlining a copy per file.
  presets: [
    [
      'module:@react-native/babel-preset',
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};
