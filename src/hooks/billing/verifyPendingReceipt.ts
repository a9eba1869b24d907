import type { Entitlement } from '@doorstep/core';
import { toApiError } from '../../api/ApiError';
import type { EntitlementApi } from '../../api/entitlementApi';
import type { AccountStore } from '../../store/accountStore';
import {
  cacheEntitlement,
  dequeueReceipt,
  findPendingReceipt,
} from '../../store/entitlementTables';

/**
 * Resolves to `undefined` when no receipt is pending. The receipt stays
 * pending after every failure except the server's refusal.
 */
export async function verifyPendingReceipt(
  store: AccountStore,
  api: EntitlementApi,
): Promise<Entitlement | undefined> {
  const row = findPendingReceipt(store);
  if (!row) {
    return undefined;
  }
  try {
    const entitlement = await api.syncEntitlement(row.receipt);
    cacheEntitlement(store, entitlement);
    dequeueReceipt(store, row);
    return entitlement;
  } catch (error) {
    const { code } = toApiError(error);
    if (code === 'invalidRequest' || code === 'alreadyExists') {
      dequeueReceipt(store, row);
    }
    throw error;
  }
}
