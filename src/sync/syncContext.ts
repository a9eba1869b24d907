import type { SyncApi } from '../api/syncApi';
import { withTimeout } from '../api/withTimeout';
import type { AccountStore } from '../store/accountStore';
import type { SyncedRow } from '../store/syncedRow';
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
