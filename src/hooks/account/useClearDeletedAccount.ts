import { useCallback } from 'react';
import { useToast } from '../../components/ui';
import {
  getClipFilePath,
  getUploadJobs,
} from '../../monitor/uploads/uploadJobs';
import { useServices } from '../../services/Services';
import { eraseAccountStore } from '../../store/accountStore';
import { loadCurrentUid } from '../../store/currentUid';
import { useAccount } from '../useAccount';
import { useAuthSession } from '../useAuthSession';

/** Call the returned function only once the server has confirmed the account's tombstone. */
export function useClearDeletedAccount(): () => Promise<void> {
  const { fileSystem, keyValueStore } = useServices();
  const { store, uid } = useAccount();
  const { signOut } = useAuthSession();
  const showToast = useToast();

  return useCallback(async () => {
    // The files are removed first, because only the store lists them.
    await Promise.allSettled([
      fileSystem.clearCache(),
      ...getUploadJobs(store)
        .getAllRows()
        .map(job => fileSystem.removeFile(getClipFilePath(fileSystem, job))),
    ]);
    eraseAccountStore(keyValueStore, uid);
    // An earlier call can have signed out, and another account can have signed in since.
    if (loadCurrentUid(keyValueStore) === uid) {
      showToast('success', 'Your account has been deleted.');
      await signOut();
    }
  }, [fileSystem, keyValueStore, showToast, signOut, store, uid]);
}
