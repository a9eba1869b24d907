import { withTimeout } from '../../api/withTimeout';
import type { AppleTokenRevoker } from '../../services/appleSignIn';

const REVOCATION_URL =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';

/** Identifies the Apple client that issued the authorization code. */
type AppleClient =
  | { iosBundleId: string; redirectUri?: never }
  | { redirectUri: string; iosBundleId?: never };

/**
 * Calls Identity Toolkit directly: the SDK's `revokeAccessToken` labels its
 * argument as an access token, and a phone only has an authorization code.
 */
export function createAppleTokenRevoker(
  firebaseApiKey: string,
  { iosBundleId, redirectUri }: AppleClient,
): AppleTokenRevoker {
  return {
    async revokeToken({ authorizationCode, firebaseIdToken }) {
      const response = await withTimeout(
        fetch(`${REVOCATION_URL}?key=${firebaseApiKey}`, {
          method: 'POST',
          headers: {
            'Content-Type': 'application/json',
            ...(iosBundleId && { 'X-Ios-Bundle-Identifier': iosBundleId }),
          },
          body: JSON.stringify({
            providerId: 'apple.com',
            tokenType: 'CODE',
            token: authorizationCode,
            idToken: firebaseIdToken,
            redirectUri,
          }),
        }),
      );
      if (!response.ok) {
        throw new Error(
          `accounts:revokeToken returned ${response.status}: ${await response.text()}`,
        );
      }
    },
  };
}
