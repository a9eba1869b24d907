import { SYNCED_COLLECTIONS, type SyncedCollection } from '@doorstep/core';
import { PULL_PAGE_SIZE, type RemoteRecord } from '../api/syncApi';
import { mergeRemoteRecord } from '../store/syncedRow';
import {
  awaitResponse,
  type SyncContext,
  type SyncedRowTable,
} from './syncContext';

function applyRemoteRecords(
  table: SyncedRowTable,
  remoteRecords: RemoteRecord[],
): void {
  table.putValidRows(
    remoteRecords.map(({ record, appliedEditIds }) =>
      mergeRemoteRecord(table.getRow(record.id), record, appliedEditIds),
    ),
  );
}

/** Each page has its own timeout, so a long history also restores on a slow connection. */
async function readAllChanges(
  context: SyncContext,
  collectionName: SyncedCollection,
  cursor: number,
): Promise<RemoteRecord[]> {
  const records: RemoteRecord[] = [];
  let page: RemoteRecord[];
  do {
    page = await awaitResponse(
      context,
      context.api.readChanges(
        context.store.uid,
        collectionName,
        cursor,
        records.at(-1),
      ),
    );
    records.push(...page);
  } while (page.length === PULL_PAGE_SIZE);
  return records;
}

/** Resolves to whether the server's revision differed from the cursor. */
export async function pullChanges(context: SyncContext): Promise<boolean> {
  const { store, api } = context;
  const cursor = store.getCursor();
  // Read before the records: a later push then has a higher revision, and the next pull gets it.
  const revision = await awaitResponse(context, api.readRevision(store.uid));
  if (revision === cursor) {
    return false;
  }
  const changes = await Promise.all(
    SYNCED_COLLECTIONS.map(async name => ({
      name,
      remoteRecords: await readAllChanges(context, name, cursor),
    })),
  );
  // The user is stored last, because its presence marks the first restore as complete.
  for (const { name, remoteRecords } of changes.reverse()) {
    applyRemoteRecords(store[name], remoteRecords);
  }
  store.setCursor(revision);
  return true;
}
