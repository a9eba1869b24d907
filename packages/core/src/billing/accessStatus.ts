import type { Session } from '../model/records';
import { isRunningSession } from '../session/dayStatus';
import { usesFreeSession, type Entitlement } from './entitlement';

export type AccessStatus =
  | 'subscribed'
  | 'freeSessionUnused'
  /** A session has started, and uses the free one if it is completed. */
  | 'freeSessionRunning'
  | 'freeSessionUsed'
  | 'expired';

/** The status without an active subscription. `sessions` are those of all the account's dogs, deleted ones included. */
export function getUnsubscribedStatus(
  entitlement: Entitlement,
  sessions: readonly Session[],
): Exclude<AccessStatus, 'subscribed'> {
  if (entitlement.freeSessionUsed || sessions.some(usesFreeSession)) {
    return entitlement.productId ? 'expired' : 'freeSessionUsed';
  }
  return sessions.some(isRunningSession)
    ? 'freeSessionRunning'
    : 'freeSessionUnused';
}
