import { useCallback, useEffect } from 'react';
import { useServices } from '../../services/Services';
import {
  cacheEntitlement,
  needsVerification,
  queueReceipt,
} from '../../store/entitlementTables';
import { retryWithBackoff } from '../../sync/backoff';
import { useAccount } from '../useAccount';
import { useAuthSession } from '../useAuthSession';
import { useOnForeground } from '../useOnForeground';
import { useIsCheckoutRunning } from './useCheckout';
import {
  useAccessStatus,
  useCanReachServer,
  usePendingReceipt,
} from './useEntitlement';
import { verifyPendingReceipt } from './verifyPendingReceipt';

function useEntitlementListener(): void {
  const { backend } = useServices();
  const { store, uid } = useAccount();
  const { isSignInRequired } = useAuthSession();

  useEffect(() => {
    if (isSignInRequired) {
      return undefined;
    }
    let unsubscribe: (() => void) | undefined;
    const listenUntilError = (): Promise<never> =>
      new Promise((_resolve, reject) => {
        unsubscribe = backend.entitlement.subscribeToEntitlement(
          uid,
          entitlement => cacheEntitlement(store, entitlement),
          reject,
        );
      });
    const cancelRetries = retryWithBackoff(listenUntilError);
    return () => {
      cancelRetries();
      unsubscribe?.();
    };
  }, [backend, isSignInRequired, store, uid]);
}

/** Queues renewals, refunds, and a purchase during which the app was terminated. */
function useStoreChanges(): void {
  const { billing } = useServices();
  const { store } = useAccount();
  const canReachServer = useCanReachServer();
  const hasExpired = useAccessStatus() === 'expired';

  const checkStore = useCallback(async () => {
    // An unreachable store changes nothing, and the next check repeats the request.
    const storeEntitlement = await billing.getEntitlement().catch(() => null);
    if (storeEntitlement && needsVerification(store, storeEntitlement)) {
      queueReceipt(store, storeEntitlement);
    }
  }, [billing, store]);

  useEffect(() => {
    checkStore();
  }, [checkStore, canReachServer, hasExpired]);
  useEffect(
    () => billing.subscribeToChanges?.(checkStore),
    [billing, checkStore],
  );
  useOnForeground(checkStore);
}

function useReceiptVerification(): void {
  const { backend } = useServices();
  const { store } = useAccount();
  const pendingReceipt = usePendingReceipt();
  const canReachServer = useCanReachServer();
  // A checkout makes the first attempt itself, in order to report the result.
  const isCheckoutRunning = useIsCheckoutRunning();

  useEffect(
    () =>
      pendingReceipt && canReachServer && !isCheckoutRunning
        ? retryWithBackoff(() =>
            verifyPendingReceipt(store, backend.entitlement),
          )
        : undefined,
    [backend, canReachServer, isCheckoutRunning, pendingReceipt, store],
  );
}

/** Sends the store's receipts to the server, and caches the entitlement that the server writes. */
export function useEntitlementSync(): void {
  useEntitlementListener();
  useStoreChanges();
  useReceiptVerification();
}
