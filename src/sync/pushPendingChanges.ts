import { SYNCED_COLLECTIONS } from '@doorstep/core';
import { toApiError } from '../api/ApiError';
import type { RecordWrite } from '../api/syncApi';
import type { AccountStore } from '../store/accountStore';
import { confirmEdits, getPendingValues } from '../store/syncedRow';
import { pullChanges } from './pullChanges';
import {
  awaitResponse,
  type SyncContext,
  type SyncedRowTable,
} from './syncContext';

const MAX_BATCH_SIZE = 200;
/** Equal to the limit on `appliedEditIds` in firestore.rules. */
const MAX_APPLIED_EDIT_IDS = 20;

interface PendingWrite extends RecordWrite {
  lastEditId: string;
}

function getPendingWrites(store: AccountStore): PendingWrite[] {
  return SYNCED_COLLECTIONS.flatMap(collectionName =>
    store[collectionName].getAllRows().flatMap(row => {
      const lastEditId = row.pendingEdits[row.pendingEdits.length - 1]?.id;
      if (lastEditId === undefined) {
        return [];
      }
      const appliedEditIds = [...row.appliedEditIds, lastEditId].slice(
        -MAX_APPLIED_EDIT_IDS,
      );
      return [
        {
          collectionName,
          id: row.id,
          values: getPendingValues(row),
          appliedEditIds,
          lastEditId,
        },
      ];
    }),
  );
}

function confirmWrites(store: AccountStore, writes: PendingWrite[]): void {
  for (const collectionName of SYNCED_COLLECTIONS) {
    const table: SyncedRowTable = store[collectionName];
    const confirmedRows = writes
      .filter(write => write.collectionName === collectionName)
      .flatMap(write => {
        const row = table.getRow(write.id);
        return row ? [confirmEdits(row, write.appliedEditIds)] : [];
      });
    table.putRows(confirmedRows);
  }
}

/** Resolves to false when the server refuses the batch; any other failure rejects. */
async function commitBatch(
  context: SyncContext,
  writes: PendingWrite[],
): Promise<boolean> {
  const { store, api } = context;
  const revision = store.getCursor() + 1;
  try {
    await awaitResponse(context, api.commitWrites(store.uid, revision, writes));
  } catch (error) {
    const { code } = toApiError(error);
    if (code === 'permissionDenied' || code === 'invalidRequest') {
      return false;
    }
    throw error;
  }
  confirmWrites(store, writes);
  store.setCursor(revision);
  return true;
}

/**
 * Pushes until only refused records remain. The last edit id of a refused
 * record is added to `refusedEditIds`; the record stays pending and is skipped
 * until it is edited again or the set is discarded.
 */
export async function pushPendingChanges(
  context: SyncContext,
  refusedEditIds: Set<string>,
): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  for (;;) {
    const writes = getPendingWrites(context.store)
      .filter(write => !refusedEditIds.has(write.lastEditId))
      .slice(0, batchSize);
    const [firstWrite] = writes;
    if (!firstWrite) {
      return;
    }
    if (await commitBatch(context, writes)) {
      continue;
    }
    // The rules report a stale cursor and an invalid record with the same code.
    const wasCursorStale = await pullChanges(context);
    if (wasCursorStale) {
      continue;
    }
    if (writes.length > 1) {
      batchSize = Math.ceil(writes.length / 2);
    } else {
      refusedEditIds.add(firstWrite.lastEditId);
      batchSize = MAX_BATCH_SIZE;
    }
  }
}
