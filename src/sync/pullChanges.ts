import { SYNCED_COLLECTIONS } from '@doorstep/core';
import type { RemoteRecord, SyncApi } from '../api/syncApi';
import { withTimeout } from '../api/withTimeout';
import type { AccountStore } from '../store/accountStore';
import { mergeRemoteRecord, type SyncedRow } from '../store/syncedRow';
import type { Table } from '../store/table';

export interface SyncContext {
  store: AccountStore;
  api: SyncApi;
  requestTimeoutMs: number;
  /** Once aborted, a late response writes nothing to `store`. */
  signal: AbortSignal;
}

export type SyncedRowTable = Omit<Table<SyncedRow>, 'rows'>;

export async function awaitResponse<T>(
  { requestTimeoutMs, signal }: SyncContext,
  request: Promise<T>,
): Promise<T> {
  const response = await withTimeout(request, requestTimeoutMs);
  if (signal.aborted) {
    throw new Error('sync was stopped before the response arrived');
  }
  return response;
}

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

/** Resolves to whether the server's revision differed from the cursor. */
export async function pullChanges(context: SyncContext): Promise<boolean> {
  const { store, api } = context;
  const cursor = store.getCursor();
  // Read before the records: a later push then has a higher revision, and the next pull gets it.
  const revision = await awaitResponse(context, api.readRevision(store.uid));
  if (revision === cursor) {
    return false;
  }
  const changes = await awaitResponse(
    context,
    Promise.all(
      SYNCED_COLLECTIONS.map(async name => ({
        name,
        remoteRecords: await api.readChanges(store.uid, name, cursor),
      })),
    ),
  );
  // The user is stored last, because its presence marks the first restore as complete.
  for (const { name, remoteRecords } of changes.reverse()) {
    applyRemoteRecords(store[name], remoteRecords);
  }
  store.setCursor(revision);
  return true;
}
