import {
  clipSchema,
  dogSchema,
  sessionRunSchema,
  sessionSchema,
  userSchema,
  type Clip,
  type Dog,
  type Session,
  type SessionRun,
  type SyncedCollection,
  type User,
} from '@doorstep/core';
import type { ObjectSchema } from 'yup';
import type { KeyValueStore } from '../services/device';
import { memoizeSchema } from './memoizeSchema';
import { createSyncedRowSchema } from './syncedRow';
import { createSyncedTable, type SyncedTable } from './syncedTable';
import { openTable, type Row, type Table, type TableDefinition } from './table';

/** Everything that this device stores for one account. */
export interface AccountStore {
  uid: string;
  users: SyncedTable<User>;
  dogs: SyncedTable<Dog>;
  sessions: SyncedTable<Session>;
  clips: SyncedTable<Clip>;
  runs: Table<SessionRun>;
  /** Returns a table that stays on this device. It is loaded on first use. */
  getLocalTable<T extends Row>(definition: TableDefinition<T>): Table<T>;
  /** Returns the server revision up to which this device has pulled. */
  getCursor(): number;
  setCursor(revision: number): void;
}

interface SharedStore {
  store: AccountStore;
  disableWrites(): void;
}

const sharedStores = new WeakMap<KeyValueStore, SharedStore>();

function getKeyPrefix(uid: string): string {
  return `accounts/${uid}/`;
}

export function openAccountStore(
  keyValueStore: KeyValueStore,
  uid: string,
): AccountStore {
  const keyPrefix = getKeyPrefix(uid);
  const cursorKey = `${keyPrefix}cursor`;
  const localTables = new Map<string, unknown>();

  function openSyncedTable<T extends Row>(
    name: SyncedCollection,
    recordSchema: ObjectSchema<T>,
  ): SyncedTable<T> {
    return createSyncedTable(
      openTable({
        name,
        schema: createSyncedRowSchema(memoizeSchema(recordSchema)),
        keyValueStore,
        keyPrefix,
        // A full pull restores the server's copy of the record.
        onMissingRow: () => keyValueStore.remove(cursorKey),
      }),
    );
  }

  function getLocalTable<T extends Row>(
    definition: TableDefinition<T>,
  ): Table<T> {
    if (!localTables.has(definition.name)) {
      localTables.set(
        definition.name,
        openTable({ ...definition, keyValueStore, keyPrefix }),
      );
    }
    return localTables.get(definition.name) as Table<T>;
  }

  return {
    uid,
    users: openSyncedTable<User>('users', userSchema),
    dogs: openSyncedTable<Dog>('dogs', dogSchema),
    sessions: openSyncedTable<Session>('sessions', sessionSchema),
    clips: openSyncedTable<Clip>('clips', clipSchema),
    runs: getLocalTable<SessionRun>({ name: 'runs', schema: sessionRunSchema }),
    getLocalTable,
    getCursor: () => Number(keyValueStore.getString(cursorKey)) || 0,
    setCursor: revision => keyValueStore.set(cursorKey, String(revision)),
  };
}

function openSharedStore(
  keyValueStore: KeyValueStore,
  uid: string,
): SharedStore {
  let isWritable = true;
  const guardedStore: KeyValueStore = {
    getString: key => keyValueStore.getString(key),
    getAllKeys: () => keyValueStore.getAllKeys(),
    remove: key => keyValueStore.remove(key),
    set(key, value) {
      if (isWritable) {
        keyValueStore.set(key, value);
      }
    },
  };
  return {
    store: openAccountStore(guardedStore, uid),
    disableWrites() {
      isWritable = false;
    },
  };
}

/** Returns the one shared instance, so that every caller observes the same rows. */
export function getAccountStore(
  keyValueStore: KeyValueStore,
  uid: string,
): AccountStore {
  let shared = sharedStores.get(keyValueStore);
  if (shared?.store.uid !== uid) {
    shared = openSharedStore(keyValueStore, uid);
    sharedStores.set(keyValueStore, shared);
  }
  return shared.store;
}

export function eraseAccountStore(
  keyValueStore: KeyValueStore,
  uid: string,
): void {
  const shared = sharedStores.get(keyValueStore);
  if (shared?.store.uid === uid) {
    // A request in flight still holds the store, and its response must not persist anything.
    shared.disableWrites();
    sharedStores.delete(keyValueStore);
  }
  const keyPrefix = getKeyPrefix(uid);
  keyValueStore
    .getAllKeys()
    .filter(key => key.startsWith(keyPrefix))
    .forEach(key => keyValueStore.remove(key));
}
