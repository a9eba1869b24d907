// .babelrc.js replaces each variable with its value, and fails the build when one is missing.
declare const process: {
  env: {
    DOORSTEP_FIREBASE_API_KEY: string;
    DOORSTEP_FIREBASE_PROJECT_ID: string;
    DOORSTEP_APPLE_SERVICES_ID: string;
    DOORSTEP_APPLE_REDIRECT_URI: string;
  };
};

export const appConfiguration = {
  firebaseApiKey: process.env.DOORSTEP_FIREBASE_API_KEY,
  firebaseProjectId: process.env.DOORSTEP_FIREBASE_PROJECT_ID,
  appleServicesId: process.env.DOORSTEP_APPLE_SERVICES_ID,
  appleRedirectUri: process.env.DOORSTEP_APPLE_REDIRECT_URI,
};
