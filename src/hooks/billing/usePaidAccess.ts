import { useAccessStatus } from './useEntitlement';

/** Whether the coach, the monitor and clip reading are unlocked. */
export function usePaidAccess(): boolean {
  const status = useAccessStatus();
  return status !== 'freeSessionUsed' && status !== 'expired';
}

/** False also while the free session is running, since a second one could then be completed too. */
export function useCanStartSession(): boolean {
  const status = useAccessStatus();
  return (
    status === 'subscribed' ||
    status === 'freeSessionUnused' ||
    status === 'loading'
  );
}
