import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { DEV_HOST, DEV_PORTS, DEV_PROJECT_ID } from '../addresses';
import { DATA_DIRECTORY, type ServerDefinition } from './serverProcess';

const DEV_MEDIA_DIRECTORY = path.resolve(DATA_DIRECTORY, 'media');

export const EMULATORS: ServerDefinition = {
  name: 'emulators',
  command: 'firebase',
  args: [
    'emulators:start',
    '--only=auth,firestore,functions',
    '--config=firebase.dev.json',
    `--project=${DEV_PROJECT_ID}`,
    '--non-interactive',
  ],
  ports: [DEV_PORTS.auth, DEV_PORTS.firestore, DEV_PORTS.functions],
  environment: {
    DEV_MEDIA_DIRECTORY,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  },
  readyText: 'All emulators ready',
};

export const DEV_SERVER: ServerDefinition = {
  name: 'dev-server',
  command: 'node_modules/.bin/tsx',
  args: ['dev/server/index.ts'],
  ports: [DEV_PORTS.devServer],
  environment: { DEV_MEDIA_DIRECTORY, STACK_INSTANCE_ID: randomUUID() },
};

export const PREVIEW_METRO: ServerDefinition = {
  name: 'preview-metro',
  command: 'node_modules/.bin/metro',
  args: [
    'serve',
    '--config=dev/browser/metro.config.js',
    `--host=${DEV_HOST}`,
    `--port=${DEV_PORTS.previewMetro}`,
  ],
  ports: [DEV_PORTS.previewMetro],
};

export const PHONE_METRO: ServerDefinition = {
  name: 'phone-metro',
  command: 'node_modules/.bin/react-native',
  args: [
    'start',
    '--no-interactive',
    `--host=${DEV_HOST}`,
    `--port=${DEV_PORTS.phoneMetro}`,
  ],
  ports: [DEV_PORTS.phoneMetro],
};
