import firebaseConfig from '../firebase.dev.json';

/** The `demo-` prefix keeps the emulators from contacting a real project. */
export const DEV_PROJECT_ID = 'demo-doorstep';
export const DEV_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
  phoneMetro: 8081,
  previewMetro: 8082,
  devServer: 8090,
};

export const DEV_SERVER_URL = `http://${DEV_HOST}:${DEV_PORTS.devServer}`;
export const PREVIEW_BUNDLE_URL = `http://${DEV_HOST}:${DEV_PORTS.previewMetro}/dev/browser/index.bundle?platform=web`;
