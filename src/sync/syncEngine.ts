import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, toApiError } from '../api/ApiError';
import type { SyncApi } from '../api/syncApi';
import { REQUEST_TIMEOUT_MS } from '../api/withTimeout';
import type { Clock, Connectivity, Unsubscribe } from '../services/device';
import type { AccountStore } from '../store/accountStore';
import { ensureUser } from '../store/userActions';
import { getRetryDelayMs } from './backoff';
import { pullChanges } from './pullChanges';
import { pushPendingChanges } from './pushPendingChanges';
import { countUnsyncedRecords, subscribeToRecords } from './unsyncedRecords';

export interface SyncStatus {
  isSyncing: boolean;
  /** The failure of the latest finished cycle. */
  error?: ApiError;
}

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Syncs on every edit, reconnect and remote change until the returned function is called. */
  startSync(): Unsubscribe;
  /** Schedules a cycle. A failure is retried with backoff. */
  requestSync(): void;
  /** Resolves after a cycle that started no earlier than this call; rejects with `ApiError`. */
  syncNow(): Promise<void>;
}

interface SyncEngineOptions {
  store: AccountStore;
  api: SyncApi;
  clock: Clock;
  connectivity: Connectivity;
  requestTimeoutMs?: number;
}

export function createSyncEngine({
  store,
  api,
  clock,
  connectivity,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
}: SyncEngineOptions): SyncEngine {
  const status = createStore<SyncStatus>(() => ({ isSyncing: false }));
  const refusedEditIds = new Set<string>();
  let abortController = new AbortController();
  let lastCycle: Promise<unknown> = Promise.resolve();
  let queuedCycle: Promise<void> | undefined;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromRevision: Unsubscribe | undefined;

  function scheduleSync(delayMs: number): void {
    clearTimeout(timer);
    if (!abortController.signal.aborted) {
      // `runCycle` publishes the failure in `status` and schedules the retry.
      timer = setTimeout(() => syncNow().catch(() => {}), delayMs);
    }
  }

  async function runCycle(): Promise<void> {
    const context = {
      store,
      api,
      requestTimeoutMs,
      signal: abortController.signal,
    };
    status.setState({ isSyncing: true });
    try {
      if (!connectivity.isOnline()) {
        throw new ApiError('connection', 'the device is offline');
      }
      await pullChanges(context);
      ensureUser(store, clock.getNow());
      await pushPendingChanges(context, refusedEditIds);
      failureCount = 0;
      status.setState({ isSyncing: false, error: undefined });
    } catch (cause) {
      const error = toApiError(cause);
      failureCount += 1;
      status.setState({ isSyncing: false, error });
      if (connectivity.isOnline()) {
        scheduleSync(getRetryDelayMs(failureCount));
      }
      throw error;
    }
  }

  /** Cycles never overlap, and calls made during one share the next. */
  function syncNow(): Promise<void> {
    if (!queuedCycle) {
      queuedCycle = lastCycle.then(() => {
        queuedCycle = undefined;
        return runCycle();
      });
      lastCycle = queuedCycle.catch(() => {});
    }
    return queuedCycle;
  }

  function requestSync(): void {
    scheduleSync(0);
  }

  function handleRowsChange(): void {
    if (countUnsyncedRecords(store) > 0) {
      requestSync();
    }
  }

  /** Subscribes after a successful cycle, which proves that the credentials are valid. */
  function handleStatusChange({ isSyncing, error }: SyncStatus): void {
    if (isSyncing || error || unsubscribeFromRevision) {
      return;
    }
    unsubscribeFromRevision = api.subscribeToRevision(
      store.uid,
      revision => {
        if (revision > store.getCursor()) {
          requestSync();
        }
      },
      () => {
        unsubscribeFromRevision = undefined;
        scheduleSync(getRetryDelayMs(1));
      },
    );
  }

  function startSync(): Unsubscribe {
    if (abortController.signal.aborted) {
      abortController = new AbortController();
    }
    const subscriptions = [
      connectivity.subscribe(requestSync),
      status.subscribe(handleStatusChange),
      subscribeToRecords(store, handleRowsChange),
    ];
    requestSync();
    return () => {
      abortController.abort();
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      unsubscribeFromRevision?.();
      unsubscribeFromRevision = undefined;
    };
  }

  return { status, startSync, requestSync, syncNow };
}
