import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { getUploadJobs } from '../monitor/uploads/uploadJobs';
import {
  countUnsyncedRecords,
  subscribeToRecords,
} from '../sync/unsyncedRecords';
import { useAccount } from './useAccount';

/** Counts unsynced records and clips that are not uploaded yet. */
export function useUnsyncedCount(): number {
  const { store } = useAccount();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToRecords(store, listener),
    [store],
  );
  const recordCount = useSyncExternalStore(subscribe, () =>
    countUnsyncedRecords(store),
  );
  const uploadCount = useStore(getUploadJobs(store).rows, jobs => jobs.size);
  return recordCount + uploadCount;
}
