import {
  createEmptyEntitlement,
  getUnsubscribedStatus,
  isSubscriptionActive,
  type AccessStatus,
  type Dog,
  type Entitlement,
  type Session,
} from '@doorstep/core';
import { useStore } from 'zustand';
import {
  CURRENT_ROW_ID,
  findPendingReceipt,
  getEntitlementTable,
  getReceiptTable,
  type ReceiptRow,
} from '../../store/entitlementTables';
import type { SyncedRow } from '../../store/syncedRow';
import { memoizeLastCall } from '../memoizeLastCall';
import { useAccount } from '../useAccount';
import { useAuthSession } from '../useAuthSession';
import { useClockValue } from '../useClockValue';
import { useIsOnline } from '../useIsOnline';

const EXPIRY_POLL_INTERVAL_MS = 1_000;

export function useCanReachServer(): boolean {
  const { isSignInRequired } = useAuthSession();
  return useIsOnline() && !isSignInRequired;
}

/** Undefined until this phone has received the entitlement once. */
export function useCachedEntitlement(): Entitlement | undefined {
  return useStore(
    getEntitlementTable(useAccount().store).rows,
    rows => rows.get(CURRENT_ROW_ID)?.entitlement,
  );
}

export function usePendingReceipt(): ReceiptRow | undefined {
  const { store } = useAccount();
  return useStore(getReceiptTable(store).rows, () => findPendingReceipt(store));
}

/** Ignores a deleted dog's unfinished sessions, which the owner can neither complete nor discard. */
const selectUnsubscribedStatus = memoizeLastCall(
  (
    uid: string,
    entitlement: Entitlement | undefined,
    dogRows: ReadonlyMap<string, SyncedRow<Dog>>,
    sessionRows: ReadonlyMap<string, SyncedRow<Session>>,
  ) => {
    const dogIds = Array.from(dogRows.values())
      .filter(({ record }) => record.deletedAt === undefined)
      .map(({ id }) => id);
    return getUnsubscribedStatus(
      entitlement ?? createEmptyEntitlement(uid),
      Array.from(sessionRows.values(), row => row.record).filter(
        ({ status, dogId }) => status === 'completed' || dogIds.includes(dogId),
      ),
    );
  },
);

/** Returns `loading` on a new phone, where the history can arrive before the entitlement. */
export function useAccessStatus(): AccessStatus | 'loading' {
  const { store, uid } = useAccount();
  const entitlement = useCachedEntitlement();
  const canReachServer = useCanReachServer();
  const dogRows = useStore(store.dogs.rows);
  const isSubscribed = useClockValue(
    now => entitlement !== undefined && isSubscriptionActive(entitlement, now),
    EXPIRY_POLL_INTERVAL_MS,
  );
  const unsubscribedStatus = useStore(store.sessions.rows, sessionRows =>
    selectUnsubscribedStatus(uid, entitlement, dogRows, sessionRows),
  );
  if (!entitlement && canReachServer) {
    return 'loading';
  }
  return isSubscribed ? 'subscribed' : unsubscribedStatus;
}

type SubscriptionStatus = AccessStatus | 'loading' | 'verifying';

/** Adds `verifying`: the store has been paid, and the server has yet to verify the receipt. */
export function useSubscriptionStatus(): SubscriptionStatus {
  const status = useAccessStatus();
  const pendingReceipt = usePendingReceipt();
  return pendingReceipt?.active &&
    status !== 'subscribed' &&
    status !== 'loading'
    ? 'verifying'
    : status;
}
