import { appleAuthAndroid } from '@invertase/react-native-apple-authentication';
import { createAndroidAppleSignIn } from './androidAppleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuthAndroid: {
    Error: { SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR' },
    Scope: { EMAIL: 'EMAIL' },
    configure: jest.fn(),
    signIn: jest.fn(),
  },
}));

const { configure, signIn } = appleAuthAndroid;
const { requestCredential } = createAndroidAppleSignIn(
  'com.doorstep.signin',
  'https://doorstep.invalid/callback',
);

beforeEach(() => {
  configure.mockClear();
  signIn.mockResolvedValue({ id_token: 'token', nonce: 'nonce', code: 'code' });
});

describe('createAndroidAppleSignIn', () => {
  it('returns the token, the code and the unhashed nonce', async () => {
    expect(await requestCredential()).toEqual({
      idToken: 'token',
      rawNonce: 'nonce',
      authorizationCode: 'code',
    });
  });

  it('configures every attempt, which renews the nonce', async () => {
    await requestCredential();
    await requestCredential();
    expect(configure).toHaveBeenCalledTimes(2);
  });

  it('resolves to null when the owner cancels', async () => {
    signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));
    expect(await requestCredential()).toBeNull();
  });

  it('rejects with any other error', async () => {
    signIn.mockRejectedValue(new Error('state does not match'));
    await expect(requestCredential()).rejects.toThrow('state does not match');
  });

  it('rejects a response without a token', async () => {
    signIn.mockResolvedValue({ id_token: '', code: 'code' });
    await expect(requestCredential()).rejects.toThrow('no id_token');
  });
});
