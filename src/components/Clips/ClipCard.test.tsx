import { MAX_CLIP_SIZE_BYTES } from '@doorstep/core';
import { buildClipReading } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import Video from 'react-native-video';
import { ApiError } from '../../api/ApiError';
import { advanceTimers, pressControl } from '../../testing/renderApp';
import { renderSessionDetail } from './testing/renderWithClip';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => {
  const { useImperativeHandle } = require('react');
  return function MockVideo({ ref }) {
    useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return null;
  };
});

const READ_CLIP = { reading: buildClipReading() };

function getVideoProps() {
  return screen.UNSAFE_getByType(Video).props;
}

async function pickVideo({ filePicker, fileSystem }, overrides) {
  const copyToCache = jest.fn(async () => {
    fileSystem.files.set('/cache/video', 'video');
    return '/cache/video';
  });
  filePicker.pickFile.mockResolvedValue({
    name: 'hallway.mov',
    copyToCache,
    ...overrides,
  });
  await pressControl(/^Attach a video/);
  await advanceTimers();
  return copyToCache;
}

it('creates the thumbnail only after the player has loaded the clip', async () => {
  const { thumbnails } = await renderSessionDetail(READ_CLIP);
  expect(thumbnails.createThumbnail).not.toHaveBeenCalled();
  act(() => getVideoProps().onLoad({ duration: 60 }));
  await advanceTimers();
  expect(screen.getByTestId('clip-thumbnail')).toBeOnTheScreen();
});

it('seeks to a sign that was chosen before the clip loaded', async () => {
  await renderSessionDetail(READ_CLIP);
  await pressControl('Play from Barking at 0:20');
  mockSeek.mockClear();
  act(() => getVideoProps().onLoad({ duration: 60 }));
  expect(mockSeek).toHaveBeenCalledWith(20);
});

it('requests a new URL when the owner retries a failed playback', async () => {
  const { mediaStore } = await renderSessionDetail(READ_CLIP);
  act(() => getVideoProps().onError());
  await pressControl('Try again');
  expect(mediaStore.getUrl).toHaveBeenCalledTimes(2);
});

it('applies a late reading only after a confirmation', async () => {
  const { getSession } = await renderSessionDetail(READ_CLIP);
  await pressControl('Accept');
  expect(getSession().outcome).toBe('calm');
  await pressControl('Update result');
  expect(getSession()).toMatchObject({ outcome: 'mild', signs: ['bark'] });
});

it('does not offer a reading that matches the log', async () => {
  await renderSessionDetail(READ_CLIP, { outcome: 'mild', signs: ['bark'] });
  expect(screen.getByText('The clip suggests mild signs')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

it('deletes the clip after a confirmation', async () => {
  const { store } = await renderSessionDetail(READ_CLIP);
  await pressControl('Remove clip');
  expect(store.clips.getRecord('clip-1').deletedAt).toBeUndefined();
  await pressControl('Remove clip');
  expect(store.clips.getRecord('clip-1').deletedAt).toBeDefined();
});

it('offers to remove a clip that another phone never uploads', async () => {
  await renderSessionDetail({ uploadState: 'pending' });
  expect(screen.getByLabelText('Remove clip')).toBeOnTheScreen();
});

it('explains a missing clip after a lost link', async () => {
  await renderSessionDetail(undefined, { monitorLostAt: 1 });
  expect(screen.getByText('No clip for this session')).toBeOnTheScreen();
});

it('plays an attached video from the phone while offline', async () => {
  const app = await renderSessionDetail();
  act(() => app.connectivity.setOnline(false));
  await pickVideo(app);
  expect(getVideoProps().source.uri).toBe(
    `file:///clips/${app.getSession().clipId}.mov`,
  );
});

it('explains how to find a video after the picker is canceled', async () => {
  await renderSessionDetail();
  await pressControl(/^Attach a video/);
  expect(screen.getByText(/save it to Files first/)).toBeOnTheScreen();
});

it('removes the cached copy of a video that cannot be stored', async () => {
  const app = await renderSessionDetail();
  app.fileSystem.moveFile.mockRejectedValue(new Error('disk full'));
  await pickVideo(app);
  expect(app.fileSystem.files.size).toBe(0);
});

it.each([
  [{ name: 'notes.pdf' }, /isn’t a video/],
  [{ sizeBytes: MAX_CLIP_SIZE_BYTES + 1 }, /over 1.5 GB/],
])('refuses the file %j without copying it', async (file, message) => {
  const copyToCache = await pickVideo(await renderSessionDetail(), file);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(copyToCache).not.toHaveBeenCalled();
});

it.each([
  ['subscriptionRequired', 'Needs a subscription'],
  ['unavailable', 'Clip reading isn’t available yet'],
])('explains an upload refused as %s', async (code, title) => {
  const app = await renderSessionDetail();
  app.backend.clips.createUpload.mockRejectedValue(new ApiError(code, ''));
  await pickVideo(app);
  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('shows "Needs connection" when createUpload is unreachable', async () => {
  const app = await renderSessionDetail();
  app.backend.clips.createUpload.mockRejectedValue(
    new ApiError('connection', 'timed out'),
  );
  await pickVideo(app);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('says that the clip did not upload when the transfer fails', async () => {
  const app = await renderSessionDetail();
  app.mediaStore.put.mockRejectedValue(new Error('refused'));
  await pickVideo(app);
  expect(screen.getByText('The clip didn’t upload')).toBeOnTheScreen();
});
