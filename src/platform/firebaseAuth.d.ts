import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The SDK exports this function from its React Native build, but publishes the browser build's types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
