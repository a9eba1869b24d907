import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Connectivity } from '../services/device';

/** An unknown state counts as online, so that no offline notice flashes at launch. */
export function createNativeConnectivity(): Connectivity {
  const isOnlineStore = createStore(() => true);

  // By default, NetInfo polls a Google URL on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    isOnlineStore.setState(isConnected !== false),
  );
  // iOS does not report a change that happened while the app was suspended.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    isOnline: isOnlineStore.getState,
    subscribe: isOnlineStore.subscribe,
  };
}
