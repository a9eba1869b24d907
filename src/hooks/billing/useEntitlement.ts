import {
  createEmptyEntitlement,
  getAccessStatus,
  type AccessStatus,
  type Entitlement,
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

/** Returns `loading` on a new phone, where the history can arrive before the entitlement. */
export function useAccessStatus(): AccessStatus | 'loading' {
  const { store, uid } = useAccount();
  const entitlement = useCachedEntitlement();
  const canReachServer = useCanReachServer();
  const rows = useStore(store.sessions.rows);
  const sessions = useMemo(
    () => Array.from(rows.values(), row => row.record),
    [rows],
  );
  const status = useClockValue(
    now =>
      getAccessStatus(
        entitlement ?? createEmptyEntitlement(uid),
        sessions,
        now,
      ),
    EXPIRY_POLL_INTERVAL_MS,
  );
  return !entitlement && canReachServer ? 'loading' : status;
}

export type SubscriptionStatus = AccessStatus | 'loading' | 'verifying';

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
