import { useAccessStatus } from './useEntitlement';

/** Whether the coach, the monitor and clip reading are unlocked. */
export function usePaidAccess(): boolean {
  const status = useAccessStatus();
  return status !== 'freeSessionUsed' && status !== 'expired';
}
