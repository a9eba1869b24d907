import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/Services';
import { retryWithBackoff } from '../../sync/backoff';
import { useAccount } from '../useAccount';
import { useAuthSession } from '../useAuthSession';
import { useIsOnline } from '../useIsOnline';
import { useClearDeletedAccount } from './useClearDeletedAccount';

/**
 * Clears this phone after a deletion on any phone, and resumes an interrupted
 * one. The tombstone costs a read, so it is checked only after a refusal.
 */
export function useAccountDeletionWatcher(): void {
  const { backend } = useServices();
  const { sync, uid } = useAccount();
  const { isSignInRequired } = useAuthSession();
  const isOnline = useIsOnline();
  const clearDeletedAccount = useClearDeletedAccount();
  const isSyncRefused = useStore(
    sync.status,
    ({ error }) =>
      error?.code === 'permissionDenied' || error?.code === 'unauthenticated',
  );

  const checkForDeletion = useEffectEvent(async () => {
    const status = await backend.account.getDeletionStatus(uid);
    if (status === 'started' && !isSignInRequired) {
      await backend.account.deleteAccount(uid);
    }
    if (status === 'started' || status === 'completed') {
      await clearDeletedAccount();
    }
  });

  useEffect(
    () =>
      isOnline && (isSyncRefused || isSignInRequired)
        ? retryWithBackoff(checkForDeletion)
        : undefined,
    [isOnline, isSignInRequired, isSyncRefused],
  );
}
