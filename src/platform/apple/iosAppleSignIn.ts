import { appleAuth } from '@invertase/react-native-apple-authentication';
import type { AppleSignIn } from '../../services/appleSignIn';

export const iosAppleSignIn: AppleSignIn = {
  async requestCredential() {
    try {
      // The library generates a nonce, sends its SHA-256 hash to Apple and returns it unhashed.
      const { identityToken, nonce, authorizationCode } =
        await appleAuth.performRequest({
          requestedOperation: appleAuth.Operation.LOGIN,
          requestedScopes: [appleAuth.Scope.EMAIL],
        });
      if (!identityToken) {
        throw new Error('the Apple response has no identityToken');
      }
      return {
        idToken: identityToken,
        rawNonce: nonce,
        authorizationCode: authorizationCode ?? undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
