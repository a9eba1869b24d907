import { useCallback, useSyncExternalStore } from 'react';
import {
  countUnsyncedRecords,
  subscribeToRecords,
} from '../sync/unsyncedRecords';
import { useAccount } from './useAccount';

export function useUnsyncedCount(): number {
  const { store } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToRecords(store, listener),
    [store],
  );
  return useSyncExternalStore(subscribe, () => countUnsyncedRecords(store));
}
