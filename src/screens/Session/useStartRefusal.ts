import type { Dog } from '@doorstep/core';
import { useAccessStatus } from '../../hooks/billing/useEntitlement';
import { usePaidAccess } from '../../hooks/billing/usePaidAccess';
import { useDayStatus } from '../../hooks/useDayStatus';

/**
 * Returns why a session cannot begin now. Today's button has checked this too,
 * but another phone can change it while the ready screen is open.
 */
export function useStartRefusal(dog: Dog): string | undefined {
  const hasPaidAccess = usePaidAccess();
  const isFreeSessionOpen = useAccessStatus() === 'freeSessionRunning';
  const { runningSession, completedSession } = useDayStatus(dog.id);

  if (dog.deletedAt !== undefined) {
    return `${dog.name} was removed on another phone.`;
  }
  if (completedSession) {
    return `${dog.name} has already done today’s session.`;
  }
  if (runningSession || isFreeSessionOpen) {
    return 'A session is already running on another phone.';
  }
  return hasPaidAccess ? undefined : 'The next session needs a subscription.';
}
