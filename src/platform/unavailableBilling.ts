import { BillingError, type Billing } from '../services/billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new BillingError('unavailable', 'this build has no Billing adapter');
}

/** Used until a deployment supplies a store adapter. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
