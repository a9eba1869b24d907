// CommonJS, because the Metro and Babel configuration files load it.
const { existsSync } = require('node:fs');

const APP_VARIABLE_NAMES = [
  'DOORSTEP_FIREBASE_API_KEY',
  'DOORSTEP_FIREBASE_PROJECT_ID',
  'DOORSTEP_APPLE_SERVICES_ID',
  'DOORSTEP_APPLE_REDIRECT_URI',
];

/** A variable that is already set takes precedence over the file. */
function loadEnvironmentFile(filePath) {
  if (existsSync(filePath)) {
    process.loadEnvFile(filePath);
  }
}

/** Metro's own cache key covers source files, but not the values that Babel inlines. */
function getCacheVersion(environment) {
  return JSON.stringify(APP_VARIABLE_NAMES.map(name => environment[name]));
}

function assertAppEnvironment(environment) {
  const missingNames = APP_VARIABLE_NAMES.filter(
    name => !environment[name]?.trim(),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `The app configuration is missing ${missingNames.join(', ')}. Set each in .env or the environment; see docs/deployment.md.`,
    );
  }
}

module.exports = {
  APP_VARIABLE_NAMES,
  assertAppEnvironment,
  getCacheVersion,
  loadEnvironmentFile,
};
