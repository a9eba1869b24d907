import { screen } from '@testing-library/react-native';
import { createPendingPromise } from '../../testing/pendingPromise';
import {
  advanceTimers,
  launchApp,
  pressControl,
} from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';

let services;

async function signIn() {
  await launchApp(services);
  await pressControl('Sign in with Apple');
}

beforeEach(() => {
  services = createTestServices();
});

describe('sign-in', () => {
  it('takes a new owner to Dog Setup', async () => {
    await signIn();
    await advanceTimers();
    expect(screen.getByText('Who are we helping?')).toBeOnTheScreen();
  });

  it('shows no error when the owner cancels', async () => {
    services.appleSignIn.requestCredential.mockResolvedValue(null);
    await signIn();
    expect(screen.queryByLabelText('Retry')).toBeNull();
    expect(screen.getByLabelText('Sign in with Apple')).toBeEnabled();
  });

  it('stays busy until the 15 s timeout', async () => {
    services.backend.auth.signIn.mockImplementation(createPendingPromise);
    await signIn();
    await advanceTimers(13_000);
    expect(screen.getByLabelText('Sign in with Apple')).toBeBusy();
    await advanceTimers(1_000);
    expect(screen.getByText(/taking too long/)).toBeOnTheScreen();
  });

  it('succeeds on a retry after a refusal', async () => {
    services.backend.auth.signIn.mockRejectedValueOnce(
      new Error('auth/invalid-credential'),
    );
    await signIn();
    await pressControl('Retry');
    expect(screen.queryByLabelText('Sign in with Apple')).toBeNull();
  });
});

describe('first pull', () => {
  it('shows the restoring state, not Dog Setup, while it is pending', async () => {
    services.backend.sync.readRevision.mockImplementation(createPendingPromise);
    await signIn();
    await advanceTimers();
    expect(screen.getByText('Loading your account…')).toBeOnTheScreen();
  });

  it('offers a retry when it fails', async () => {
    services.backend.sync.readRevision.mockRejectedValue(
      new Error('unavailable'),
    );
    await signIn();
    await advanceTimers(10_000);
    services.backend.sync.readRevision.mockResolvedValue(0);
    await pressControl('Try again');
    expect(screen.getByText('Who are we helping?')).toBeOnTheScreen();
  });
});
