import { createStore } from 'zustand/vanilla';

export function createFakeConnectivity(isInitiallyOnline = true) {
  const state = createStore(() => isInitiallyOnline);
  return {
    isOnline: state.getState,
    subscribe: state.subscribe,
    setOnline: (isOnline: boolean) => state.setState(isOnline, true),
  };
}
