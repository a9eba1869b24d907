import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';
import { iosBundleId } from '../../app.json';
import { createBackend } from '../api/backend';
import { createFirebaseClients } from '../api/firebaseClients';
import type { Services } from '../services/Services';
import { createAndroidAppleSignIn } from './apple/androidAppleSignIn';
import { createAppleTokenRevoker } from './apple/appleTokenRevoker';
import { iosAppleSignIn } from './apple/iosAppleSignIn';
import { createAuthPersistence } from './authPersistence';
import { appConfiguration } from './configuration/appConfiguration';
import { createNativeDevice } from './nativeDevice';
import { unavailableBilling } from './unavailableBilling';
import { unavailableMediaStore } from './unavailableMediaStore';

const STORAGE_ID = 'doorstep';

export function createProductionServices(): Services {
  const {
    firebaseApiKey,
    firebaseProjectId,
    appleServicesId,
    appleRedirectUri,
  } = appConfiguration;
  const isIos = Platform.OS === 'ios';
  const device = createNativeDevice(STORAGE_ID);
  const app = initializeApp({
    apiKey: firebaseApiKey,
    projectId: firebaseProjectId,
  });
  const auth = initializeAuth(app, {
    persistence: createAuthPersistence(device.keyValueStore),
  });

  return {
    ...device,
    appleSignIn: isIos
      ? iosAppleSignIn
      : createAndroidAppleSignIn(appleServicesId, appleRedirectUri),
    appleTokenRevoker: createAppleTokenRevoker(
      firebaseApiKey,
      isIos ? { iosBundleId } : { redirectUri: appleRedirectUri },
    ),
    backend: createBackend(createFirebaseClients(app, auth)),
    clock: { getNow: Date.now },
    // docs/deployment.md describes the adapters that a deployment supplies for these two.
    billing: unavailableBilling,
    mediaStore: unavailableMediaStore,
  };
}
