import { appleAuth } from '@invertase/react-native-apple-authentication';
import { iosAppleSignIn } from './iosAppleSignIn';

const performRequest = jest.spyOn(appleAuth, 'performRequest');

describe('iosAppleSignIn', () => {
  it('returns the token, the code and the unhashed nonce', async () => {
    performRequest.mockResolvedValue({
      identityToken: 'token',
      nonce: 'nonce',
      authorizationCode: 'code',
    });
    expect(await iosAppleSignIn.requestCredential()).toEqual({
      idToken: 'token',
      rawNonce: 'nonce',
      authorizationCode: 'code',
    });
  });

  it('resolves to null when the owner cancels', async () => {
    performRequest.mockRejectedValue({ code: appleAuth.Error.CANCELED });
    expect(await iosAppleSignIn.requestCredential()).toBeNull();
  });

  it('rejects with any other error', async () => {
    const error = { code: appleAuth.Error.FAILED };
    performRequest.mockRejectedValue(error);
    await expect(iosAppleSignIn.requestCredential()).rejects.toBe(error);
  });

  it('rejects a response without a token', async () => {
    performRequest.mockResolvedValue({ identityToken: null });
    await expect(iosAppleSignIn.requestCredential()).rejects.toThrow(
      'no identityToken',
    );
  });
});
