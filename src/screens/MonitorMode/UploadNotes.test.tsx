import { buildClip, buildDog, buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import { getUploadJobs } from '../../monitor/uploads/uploadJobs';
import { pressControl, renderApp } from '../../testing/renderApp';
import { openMonitorMode } from './testing/openMonitorMode';

async function renderMonitorMode(dogs?) {
  const sessionId = 'session-1';
  const { services, store } = await renderApp({
    dogs,
    sessions: [buildSession({ id: sessionId })],
  });
  await openMonitorMode();
  return {
    ...services,
    queueUpload: (id = 'clip-1') =>
      act(async () => {
        services.fileSystem.files.set(`/clips/${id}.mp4`, 'video');
        store.clips.saveRecords([buildClip({ id, sessionId })]);
        getUploadJobs(store).putRows([
          { id, sessionId, contentType: 'video/mp4', durationSec: 60 },
        ]);
      }),
  };
}

it('shows the progress of an upload', async () => {
  const { mediaStore, queueUpload } = await renderMonitorMode();
  mediaStore.put.mockImplementation(
    (_clipId, _path, onProgress) => new Promise(() => onProgress(0.64)),
  );
  await queueUpload();
  expect(screen.getByText('64%')).toBeOnTheScreen();
});

it('repeats a refused upload on Retry', async () => {
  const { backend, mediaStore, queueUpload } = await renderMonitorMode();
  backend.clips.createUpload.mockRejectedValueOnce(
    new ApiError('subscriptionRequired', 'refused'),
  );
  await queueUpload();
  await pressControl('Retry');
  expect(mediaStore.put).toHaveBeenCalledTimes(1);
});

it('counts the other queued clips', async () => {
  const { connectivity, queueUpload } = await renderMonitorMode();
  act(() => connectivity.setOnline(false));
  for (const clipId of ['clip-1', 'clip-2', 'clip-3']) {
    await queueUpload(clipId);
  }
  expect(screen.getByText(/^2 more clips are waiting/)).toBeOnTheScreen();
});

it('names the dog of a queued clip when the account has several', async () => {
  const { connectivity, queueUpload } = await renderMonitorMode([
    buildDog(),
    buildDog({ id: 'dog-2', name: 'Biscuit' }),
  ]);
  act(() => connectivity.setOnline(false));
  await queueUpload();
  expect(screen.getByText(/the clip from Mar 2 for Maple/)).toBeOnTheScreen();
});
