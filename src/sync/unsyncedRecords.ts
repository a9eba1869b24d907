import { SYNCED_COLLECTIONS } from '@doorstep/core';
import type { Unsubscribe } from '../services/device';
import type { AccountStore } from '../store/accountStore';
import { isSynced } from '../store/syncedRow';

export function countUnsyncedRecords(store: AccountStore): number {
  return SYNCED_COLLECTIONS.reduce(
    (count, name) =>
      count + store[name].getAllRows().filter(row => !isSynced(row)).length,
    0,
  );
}

/** Calls `listener` after any change to a synced table. */
export function subscribeToRecords(
  store: AccountStore,
  listener: () => void,
): Unsubscribe {
  const subscriptions = SYNCED_COLLECTIONS.map(name =>
    store[name].rows.subscribe(listener),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
