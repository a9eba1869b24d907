import { buildSession } from '@doorstep/core/testing';
import { screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import { invalidateSignIn, setOnline } from '../../testing/deviceEvents';
import { pressControl, renderApp } from '../../testing/renderApp';
import { TEST_UID } from '../../testing/testServices';

const CONNECTION_ERROR = new ApiError('connection', 'timeout');

async function renderDeleteAccount() {
  const rendered = await renderApp({ sessions: [buildSession()] });
  await pressControl('Settings');
  await pressControl('Delete account');
  return rendered;
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete everything');
}

function getAccountKeys({ keyValueStore }) {
  return keyValueStore.getAllKeys().filter(key => key.includes(TEST_UID));
}

it('warns about the subscription before it deletes', async () => {
  const { services } = await renderDeleteAccount();
  await pressControl('Delete my account');
  expect(
    screen.getByText(/it doesn’t cancel a subscription in the App Store/),
  ).toBeOnTheScreen();
  expect(services.backend.account.deleteAccount).not.toHaveBeenCalled();
});

it('revokes the Apple token with the new credentials', async () => {
  const { services } = await renderDeleteAccount();
  await confirmDeletion();
  expect(services.appleTokenRevoker.revokeToken).toHaveBeenCalledWith({
    authorizationCode: 'code',
    firebaseIdToken: 'firebase-token',
  });
});

it('deletes the account on the server', async () => {
  const { services } = await renderDeleteAccount();
  await confirmDeletion();
  expect(services.backend.account.deleteAccount).toHaveBeenCalledWith(TEST_UID);
});

it('erases the store', async () => {
  const { services } = await renderDeleteAccount();
  await confirmDeletion();
  expect(getAccountKeys(services)).toEqual([]);
});

it('signs out', async () => {
  await renderDeleteAccount();
  await confirmDeletion();
  expect(screen.getByLabelText('Sign in with Apple')).toBeOnTheScreen();
});

it('asks for a sign-in first when Firebase has dropped it', async () => {
  const { services } = await renderDeleteAccount();
  await invalidateSignIn(services);
  expect(screen.getByText(/sign in again first/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Delete my account')).toBeNull();
});

it('persists no write that arrives after the erasure', async () => {
  const { services, store } = await renderDeleteAccount();
  await confirmDeletion();
  store.sessions.saveRecords([buildSession({ id: 'late' })]);
  expect(getAccountKeys(services)).toEqual([]);
});

it.each([
  [
    'the phone is offline',
    services => setOnline(services, false),
    /^Needs connection/,
  ],
  [
    'the server is unreachable',
    ({ backend }) =>
      backend.account.getDeletionStatus.mockRejectedValue(CONNECTION_ERROR),
    /^Needs connection/,
  ],
  [
    'the owner cancels Apple’s sheet',
    ({ appleSignIn }) => appleSignIn.requestCredential.mockResolvedValue(null),
    /^Canceled/,
  ],
  [
    'Apple’s sheet fails',
    ({ appleSignIn }) =>
      appleSignIn.requestCredential.mockRejectedValue(new Error('failed')),
    /couldn’t confirm that it’s you/,
  ],
  [
    'the credential is another account’s',
    ({ backend }) =>
      backend.account.reauthenticate.mockRejectedValue(
        new ApiError('permissionDenied', 'mismatch'),
      ),
    /isn’t the Apple Account/,
  ],
  [
    'the revocation fails',
    ({ appleTokenRevoker }) =>
      appleTokenRevoker.revokeToken.mockRejectedValue(CONNECTION_ERROR),
    /couldn’t disconnect/,
  ],
])('deletes nothing when %s', async (_title, injectFailure, message) => {
  const { services } = await renderDeleteAccount();
  const keys = getAccountKeys(services);
  await injectFailure(services);
  await confirmDeletion();
  expect(screen.getByText(message)).toHaveTextContent(/nothing was deleted/i);
  expect(services.backend.account.deleteAccount).not.toHaveBeenCalled();
  expect(getAccountKeys(services)).toEqual(keys);
});

it.each(['started', 'completed'])(
  'finishes a deletion in status %s without a second reauthentication',
  async status => {
    const { services } = await renderDeleteAccount();
    const { account } = services.backend;
    account.deleteAccount.mockRejectedValueOnce(CONNECTION_ERROR);
    await confirmDeletion();
    expect(screen.getByText(/^The deletion was interrupted/)).toBeOnTheScreen();

    account.getDeletionStatus.mockResolvedValue(status);
    await confirmDeletion();
    expect(account.reauthenticate).toHaveBeenCalledTimes(1);
    expect(getAccountKeys(services)).toEqual([]);
  },
);
