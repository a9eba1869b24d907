import { screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import { getUploadJobs } from '../../monitor/uploads/uploadJobs';
import { getAccountStore, openAccountStore } from '../../store/accountStore';
import { advanceTimers, renderApp } from '../../testing/renderApp';
import { createTestServices, TEST_UID } from '../../testing/testServices';

function createServices(deletionStatus) {
  const services = createTestServices();
  services.backend.account.getDeletionStatus.mockResolvedValue(deletionStatus);
  return services;
}

function refuseSync({ backend }) {
  backend.sync.readRevision.mockRejectedValue(
    new ApiError('permissionDenied', 'refused'),
  );
}

function dropSignIn({ backend }) {
  backend.auth.subscribeToUid.mockImplementation(listener => {
    listener(null);
    return () => {};
  });
}

function countStoredDogs({ keyValueStore }) {
  return openAccountStore(keyValueStore, TEST_UID).dogs.getAllRecords().length;
}

it('does not read the tombstone at an ordinary launch', async () => {
  const { services } = await renderApp();
  expect(services.backend.account.getDeletionStatus).not.toHaveBeenCalled();
});

describe.each([
  ['sync is refused', refuseSync],
  ['Firebase drops the sign-in', dropSignIn],
])('when %s', (_title, injectRefusal) => {
  it('clears the phone of a deleted account', async () => {
    const services = createServices('completed');
    injectRefusal(services);
    await renderApp({ services });
    expect(countStoredDogs(services)).toBe(0);
    expect(screen.getByLabelText('Sign in with Apple')).toBeOnTheScreen();
  });

  it('keeps the records of an account that exists', async () => {
    const services = createServices('none');
    injectRefusal(services);
    await renderApp({ services });
    expect(services.backend.account.getDeletionStatus).toHaveBeenCalled();
    expect(countStoredDogs(services)).toBe(1);
  });
});

it('keeps the records until an interrupted deletion has been resumed', async () => {
  const services = createServices('started');
  const { deleteAccount } = services.backend.account;
  refuseSync(services);
  deleteAccount.mockRejectedValue(new ApiError('connection', 'timeout'));
  await renderApp({ services });
  expect(countStoredDogs(services)).toBe(1);

  deleteAccount.mockResolvedValue(undefined);
  await advanceTimers(4_000);
  expect(countStoredDogs(services)).toBe(0);
});

it('removes the clip files of a deleted account', async () => {
  const services = createServices('completed');
  dropSignIn(services);
  getUploadJobs(getAccountStore(services.keyValueStore, TEST_UID)).putRows([
    {
      id: 'clip-1',
      sessionId: 'session-1',
      contentType: 'video/mp4',
      durationSec: 60,
    },
  ]);
  await renderApp({ services });
  expect(services.fileSystem.removeFile).toHaveBeenCalledWith(
    '/clips/clip-1.mp4',
  );
});
