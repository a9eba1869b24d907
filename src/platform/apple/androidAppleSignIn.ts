import { appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import type { AppleSignIn } from '../../services/appleSignIn';

/** Opens Apple's web flow. The library intercepts the form that is posted to `redirectUri`. */
export function createAndroidAppleSignIn(
  servicesId: string,
  redirectUri: string,
): AppleSignIn {
  return {
    async requestCredential() {
      // `configure` generates the nonce and the state, so it precedes every attempt.
      appleAuthAndroid.configure({
        clientId: servicesId,
        redirectUri,
        scope: appleAuthAndroid.Scope.EMAIL,
      });
      try {
        const response = await appleAuthAndroid.signIn();
        if (!response.id_token) {
          throw new Error('the Apple response has no id_token');
        }
        return {
          idToken: response.id_token,
          rawNonce: response.nonce,
          authorizationCode: response.code,
        };
      } catch (error) {
        // The native module reports this constant as the message, not as the code.
        if (
          (error as Error).message === appleAuthAndroid.Error.SIGNIN_CANCELLED
        ) {
          return null;
        }
        throw error;
      }
    },
  };
}
