import { REQUEST_TIMEOUT_MS, TimeoutError } from '../../api/withTimeout';
import { createAppleTokenRevoker } from './appleTokenRevoker';

const IOS_CLIENT = { iosBundleId: 'com.doorstep.app' };
const ANDROID_CLIENT = { redirectUri: 'https://doorstep.invalid/callback' };

function revokeToken(client) {
  return createAppleTokenRevoker('api-key', client).revokeToken({
    authorizationCode: 'code',
    firebaseIdToken: 'id-token',
  });
}

async function captureRequest(client) {
  await revokeToken(client);
  const [url, { headers, body }] = fetch.mock.lastCall;
  return { url, headers, body: JSON.parse(body) };
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
});

describe('createAppleTokenRevoker', () => {
  it('sends the API key in the query', async () => {
    const { url } = await captureRequest(IOS_CLIENT);
    expect(url).toContain('/v2/accounts:revokeToken?key=api-key');
  });

  it('labels the token as an authorization code', async () => {
    const { body } = await captureRequest(IOS_CLIENT);
    expect(body).toEqual({
      providerId: 'apple.com',
      tokenType: 'CODE',
      token: 'code',
      idToken: 'id-token',
    });
  });

  it('identifies the iOS client by its bundle id', async () => {
    const { headers } = await captureRequest(IOS_CLIENT);
    expect(headers['X-Ios-Bundle-Identifier']).toBe('com.doorstep.app');
  });

  it('identifies the Android client by its redirect URI alone', async () => {
    const { headers, body } = await captureRequest(ANDROID_CLIENT);
    expect(body.redirectUri).toBe(ANDROID_CLIENT.redirectUri);
    expect(headers).not.toHaveProperty('X-Ios-Bundle-Identifier');
  });

  it('rejects with the status and body of a refusal', async () => {
    fetch.mockResolvedValue({
      ok: false,
      status: 400,
      text: async () => 'INVALID_ID_TOKEN',
    });
    await expect(revokeToken(IOS_CLIENT)).rejects.toThrow(
      'returned 400: INVALID_ID_TOKEN',
    );
  });

  it('times out when the server does not answer', async () => {
    fetch.mockReturnValue(new Promise(() => {}));
    const revocation = revokeToken(IOS_CLIENT);
    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    await expect(revocation).rejects.toThrow(TimeoutError);
  });
});
