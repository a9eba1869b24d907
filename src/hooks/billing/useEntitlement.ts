import {
  createEmptyEntitlement,
  getUnsubscribedStatus,
  isSubscriptionActive,
  type AccessStatus,
  type Entitlement,
  type Session,
} from '@doorstep/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  CURRENT_ROW_ID,
  findPendingReceipt,
  getEntitlementTable,
  getReceiptTable,
  type ReceiptRow,
} from '../../store/entitlementTables';
import { useAccount } from '../useAccount';
import { useAuthSession } from '../useAuthSession';
import { useClockValue } from '../useClockValue';
import { useIsOnline } from '../useIsOnline';
import { useDogs } from '../useRecords';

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

/** Omits a deleted dog's unfinished sessions, which the owner can neither complete nor discard. */
export function useAccountSessions(): Session[] {
  const rows = useStore(useAccount().store.sessions.rows);
  const dogs = useDogs();
  return useMemo(
    () =>
      Array.from(rows.values(), row => row.record).filter(
        ({ status, dogId }) =>
          status === 'completed' || dogs.some(dog => dog.id === dogId),
      ),
    [dogs, rows],
  );
}

/** Returns `loading` on a new phone, where the history can arrive before the entitlement. */
export function useAccessStatus(): AccessStatus | 'loading' {
  const { uid } = useAccount();
  const entitlement = useCachedEntitlement();
  const canReachServer = useCanReachServer();
  const sessions = useAccountSessions();
  const isSubscribed = useClockValue(
    now => entitlement !== undefined && isSubscriptionActive(entitlement, now),
    EXPIRY_POLL_INTERVAL_MS,
  );
  const unsubscribedStatus = useMemo(
    () =>
      getUnsubscribedStatus(
        entitlement ?? createEmptyEntitlement(uid),
        sessions,
      ),
    [entitlement, sessions, uid],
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
