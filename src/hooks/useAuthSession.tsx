import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { withTimeout } from '../api/withTimeout';
import { useServices } from '../services/Services';
import { useRequiredContext } from '../services/useRequiredContext';
import { loadCurrentUid, saveCurrentUid } from '../store/currentUid';
import { ensureStorageFormat } from '../store/storageFormat';

const SIGN_IN_TIMEOUT_MS = 15_000;

interface AuthSession {
  /** The account whose records are shown. */
  uid: string | undefined;
  /** True when Firebase has dropped the sign-in of `uid`. Local data keeps working. */
  isSignInRequired: boolean;
  /** Resolves without a change when the owner cancels. */
  signIn(): Promise<void>;
  /** The account's records stay on the device. */
  signOut(): Promise<void>;
}

const AuthSessionContext = createContext<AuthSession | null>(null);

export function AuthSessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { appleSignIn, backend, keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const [uid, setUid] = useState(() => {
    ensureStorageFormat(keyValueStore);
    return loadCurrentUid(keyValueStore);
  });
  // Undefined until Firebase has loaded its state.
  const [firebaseUid, setFirebaseUid] = useState<string | null>();

  useEffect(() => backend.auth.subscribeToUid(setFirebaseUid), [backend]);

  const session = useMemo((): AuthSession => {
    function switchAccount(nextUid: string | undefined): void {
      if (nextUid !== uid) {
        saveCurrentUid(keyValueStore, nextUid);
        queryClient.clear();
        setUid(nextUid);
      }
    }

    return {
      uid,
      isSignInRequired:
        uid !== undefined && firebaseUid !== undefined && firebaseUid !== uid,
      async signIn() {
        // The timeout excludes Apple's sheet, where the owner can take any time.
        const credential = await appleSignIn.requestCredential();
        if (credential) {
          const signedInUid = await withTimeout(
            backend.auth.signIn(credential),
            SIGN_IN_TIMEOUT_MS,
          );
          setFirebaseUid(signedInUid);
          switchAccount(signedInUid);
        }
      },
      async signOut() {
        switchAccount(undefined);
        await backend.auth.signOut();
      },
    };
  }, [appleSignIn, backend, firebaseUid, keyValueStore, queryClient, uid]);

  return <AuthSessionContext value={session}>{children}</AuthSessionContext>;
}

export function useAuthSession(): AuthSession {
  return useRequiredContext(AuthSessionContext, 'AuthSessionProvider');
}
