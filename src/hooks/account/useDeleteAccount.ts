import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toApiError, type ApiErrorCode } from '../../api/ApiError';
import type { AppleCredential } from '../../services/appleSignIn';
import { useServices, type Services } from '../../services/Services';
import { useAccount } from '../useAccount';
import { useClearDeletedAccount } from './useClearDeletedAccount';

/** After every failure except `interrupted`, nothing was deleted. */
export type DeletionFailure =
  | 'cancelled'
  | 'offline'
  | 'otherAccount'
  | 'reauthenticationFailed'
  | 'revocationFailed'
  | 'interrupted';

const FAILURES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, DeletionFailure>> = {
  connection: 'offline',
  permissionDenied: 'otherAccount',
};

/** Reauthenticates as `uid`, and then revokes the Apple token. */
async function authorizeDeletion(
  { appleSignIn, appleTokenRevoker, backend }: Services,
  uid: string,
): Promise<DeletionFailure | undefined> {
  let credential: AppleCredential | null;
  try {
    credential = await appleSignIn.requestCredential();
  } catch {
    return 'reauthenticationFailed';
  }
  if (!credential) {
    return 'cancelled';
  }
  const { authorizationCode } = credential;
  if (authorizationCode === undefined) {
    return 'reauthenticationFailed';
  }

  let firebaseIdToken: string;
  try {
    firebaseIdToken = await backend.account.reauthenticate(uid, credential);
  } catch (error) {
    return (
      FAILURES_BY_ERROR_CODE[toApiError(error).code] ?? 'reauthenticationFailed'
    );
  }

  try {
    await appleTokenRevoker.revokeToken({ authorizationCode, firebaseIdToken });
    return undefined;
  } catch {
    return 'revocationFailed';
  }
}

async function deleteServerAccount(
  services: Services,
  uid: string,
): Promise<DeletionFailure | undefined> {
  const { account } = services.backend;
  if (!services.connectivity.isOnline()) {
    return 'offline';
  }
  // An earlier attempt can have reached the server, although its response was lost.
  const status = await account.getDeletionStatus(uid).catch(() => undefined);
  if (status === undefined) {
    return 'offline';
  }
  const failure =
    status === 'none' ? await authorizeDeletion(services, uid) : undefined;
  if (failure || status === 'completed') {
    return failure;
  }
  try {
    await account.deleteAccount(uid);
    return undefined;
  } catch {
    return 'interrupted';
  }
}

/** The mutation's `data` is the reason why the account is not deleted yet. */
export function useDeleteAccount(): UseMutationResult<
  DeletionFailure | undefined,
  Error,
  void
> {
  const services = useServices();
  const { uid } = useAccount();
  const clearDeletedAccount = useClearDeletedAccount();
  return useMutation({
    async mutationFn() {
      const failure = await deleteServerAccount(services, uid);
      if (!failure) {
        await clearDeletedAccount();
      }
      return failure;
    },
  });
}
