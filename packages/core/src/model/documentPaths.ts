/** The collections that sync mirrors to the phone. */
export const SYNCED_COLLECTIONS = [
  'users',
  'dogs',
  'sessions',
  'clips',
] as const;
export type SyncedCollection = (typeof SYNCED_COLLECTIONS)[number];

export function getUserPath(uid: string): string {
  return `users/${uid}`;
}

export function getCollectionPath(uid: string, collectionName: string): string {
  return `${getUserPath(uid)}/${collectionName}`;
}

export function getRecordPath(
  uid: string,
  collectionName: SyncedCollection,
  id: string,
): string {
  return collectionName === 'users'
    ? getUserPath(uid)
    : `${getCollectionPath(uid, collectionName)}/${id}`;
}

export function getRevisionCounterPath(uid: string): string {
  return `${getUserPath(uid)}/counters/sync`;
}

export function getEntitlementPath(uid: string): string {
  return `${getUserPath(uid)}/entitlements/current`;
}

export function getTombstonePath(uid: string): string {
  return `deletedAccounts/${uid}`;
}
