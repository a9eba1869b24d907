const {
  assertAppEnvironment,
} = require('../../../scripts/release/appEnvironment');

// Babel loads this file only to compile this directory, which only index.js imports.
assertAppEnvironment(process.env);

module.exports = { plugins: ['transform-inline-environment-variables'] };
