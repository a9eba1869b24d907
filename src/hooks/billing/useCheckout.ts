import type { ProductId } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toApiError, type ApiErrorCode } from '../../api/ApiError';
import { BillingError, type StoreEntitlement } from '../../services/billing';
import { useServices, type Services } from '../../services/Services';
import type { AccountStore } from '../../store/accountStore';
import { queueReceipt } from '../../store/entitlementTables';
import { useAccount } from '../useAccount';
import { verifyPendingReceipt } from './verifyPendingReceipt';

/** The product to buy, or `restore`. */
type CheckoutRequest = ProductId | 'restore';

export type CheckoutResult =
  | 'subscribed'
  | 'cancelled'
  | 'awaitingApproval'
  | 'nothingToRestore'
  | 'offline'
  | 'purchaseFailed'
  | 'restoreFailed'
  | 'unavailable'
  | 'unverified'
  | 'invalidReceipt'
  | 'claimedByOtherAccount';

export interface Checkout {
  startCheckout(request: CheckoutRequest): void;
  /** Also true for a checkout that another screen started. */
  isRunning: boolean;
  result: CheckoutResult | undefined;
}

const MUTATION_KEY = ['checkout'];

const RESULTS_BY_ERROR_CODE: Partial<Record<ApiErrorCode, CheckoutResult>> = {
  invalidRequest: 'invalidReceipt',
  alreadyExists: 'claimedByOtherAccount',
};

async function runCheckout(
  { backend, billing, connectivity }: Services,
  store: AccountStore,
  request: CheckoutRequest,
): Promise<CheckoutResult> {
  if (!connectivity.isOnline()) {
    return 'offline';
  }
  const isRestore = request === 'restore';
  let storeEntitlement: StoreEntitlement;
  try {
    // No timeout: the owner can take any time in the store's sheet.
    storeEntitlement = await (isRestore
      ? billing.restore()
      : billing.purchase(request));
  } catch (error) {
    if (error instanceof BillingError) {
      return error.code;
    }
    return isRestore ? 'restoreFailed' : 'purchaseFailed';
  }
  if (!storeEntitlement.active) {
    return isRestore ? 'nothingToRestore' : 'awaitingApproval';
  }

  queueReceipt(store, storeEntitlement);
  try {
    const entitlement = await verifyPendingReceipt(store, backend.entitlement);
    return entitlement?.active ? 'subscribed' : 'invalidReceipt';
  } catch (error) {
    return RESULTS_BY_ERROR_CODE[toApiError(error).code] ?? 'unverified';
  }
}

export function useIsCheckoutRunning(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

export function useCheckout(): Checkout {
  const navigation = useNavigation();
  const services = useServices();
  const { store } = useAccount();
  const isRunning = useIsCheckoutRunning();
  const { mutate, data, reset } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (request: CheckoutRequest) =>
      runCheckout(services, store, request),
    onSuccess: result =>
      services.haptics.playPattern(
        result === 'subscribed' ? 'success' : 'warning',
      ),
  });
  // A purchase on another screen would outdate the result.
  useEffect(
    () => data && navigation.addListener('blur', reset),
    [data, navigation, reset],
  );

  return {
    startCheckout(request) {
      if (!isRunning) {
        mutate(request);
      }
    },
    isRunning,
    result: data,
  };
}
