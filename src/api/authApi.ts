import {
  OAuthProvider,
  onAuthStateChanged,
  signInWithCredential,
  signOut,
  type Auth,
  type OAuthCredential,
} from 'firebase/auth';
import type { AppleCredential } from '../services/appleSignIn';
import type { Unsubscribe } from '../services/device';

export interface AuthApi {
  /** Resolves to the Firebase uid. */
  signIn(credential: AppleCredential): Promise<string>;
  signOut(): Promise<void>;
  /** Reports `null` while Firebase has no signed-in user. */
  subscribeToUid(listener: (uid: string | null) => void): Unsubscribe;
}

export function toFirebaseCredential({
  idToken,
  rawNonce,
}: AppleCredential): OAuthCredential {
  return new OAuthProvider('apple.com').credential({ idToken, rawNonce });
}

export function createAuthApi(auth: Auth): AuthApi {
  return {
    async signIn(credential) {
      const { user } = await signInWithCredential(
        auth,
        toFirebaseCredential(credential),
      );
      return user.uid;
    },
    signOut: () => signOut(auth),
    subscribeToUid: listener =>
      onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  };
}
