import type { DeletionStatus } from '@doorstep/core';
import { reauthenticateWithCredential } from 'firebase/auth';
import type { AppleCredential } from '../services/appleSignIn';
import { ApiError, toApiError, type ApiErrorCode } from './ApiError';
import { toFirebaseCredential } from './authApi';
import type { FirebaseClients } from './firebaseClients';
import { callFunction } from './functionsApi';
import { withTimeout } from './withTimeout';

const CODES_BY_AUTH_CODE: Record<string, ApiErrorCode> = {
  'auth/user-mismatch': 'permissionDenied',
  'auth/invalid-credential': 'unauthenticated',
};

export interface AccountApi {
  /** Resolves to a new Firebase ID token. Rejects with `permissionDenied` when `credential` is another account's. */
  reauthenticate(uid: string, credential: AppleCredential): Promise<string>;
  /** The server refuses a `uid` other than the signed-in one, so a late call cannot delete the next account. */
  deleteAccount(uid: string): Promise<void>;
  /** Needs no sign-in. */
  getDeletionStatus(uid: string): Promise<DeletionStatus>;
}

export function createAccountApi({
  auth,
  functions,
}: FirebaseClients): AccountApi {
  return {
    async reauthenticate(uid, credential) {
      if (auth.currentUser?.uid !== uid) {
        throw new ApiError('unauthenticated', `user ${uid} is not signed in`);
      }
      try {
        const { user } = await withTimeout(
          reauthenticateWithCredential(
            auth.currentUser,
            toFirebaseCredential(credential),
          ),
        );
        return await user.getIdToken();
      } catch (error) {
        const code = CODES_BY_AUTH_CODE[Object(error).code];
        throw code ? new ApiError(code, String(error)) : toApiError(error);
      }
    },

    deleteAccount: uid => callFunction(functions, 'deleteAccount', { uid }),

    getDeletionStatus: uid =>
      callFunction(functions, 'getDeletionStatus', { uid }),
  };
}
