import type { Dog } from '@doorstep/core';
import { useAccessStatus } from './billing/useEntitlement';
import { usePaidAccess } from './billing/usePaidAccess';
import { useDayStatus } from './useDayStatus';

export type StartRefusal =
  | 'dogDeleted'
  | 'subscriptionRequired'
  | 'dailyLimitReached'
  | 'sessionRunning'
  | 'freeSessionRunning';

/** Returns the first reason why a session of `dog` cannot begin now. */
export function useStartRefusal(dog: Dog): StartRefusal | undefined {
  const hasPaidAccess = usePaidAccess();
  const isFreeSessionRunning = useAccessStatus() === 'freeSessionRunning';
  const { runningSession, completedSession } = useDayStatus(dog.id);

  if (dog.deletedAt !== undefined) {
    return 'dogDeleted';
  }
  if (!hasPaidAccess) {
    return 'subscriptionRequired';
  }
  if (completedSession) {
    return 'dailyLimitReached';
  }
  if (runningSession) {
    return 'sessionRunning';
  }
  return isFreeSessionRunning ? 'freeSessionRunning' : undefined;
}
