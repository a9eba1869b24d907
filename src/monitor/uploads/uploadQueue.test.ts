import { ApiError } from '../../api/ApiError';
import { openAccountStore } from '../../store/accountStore';
import { createSyncEngine } from '../../sync/syncEngine';
import { createEngineContext } from '../testing/monitorFixtures';
import { attachVideo } from './attachVideo';
import { getUploadJobs, getUploadStatuses } from './uploadJobs';
import { startUploadQueue } from './uploadQueue';

async function createQueuedUpload() {
  const context = createEngineContext();
  const { backend, fileSystem } = context;
  const sessionId = context.startSession();
  fileSystem.files.set('/cache/video', 'video');
  await attachVideo(context.store, context, sessionId, {
    name: 'video.mp4',
    copyToCache: async () => '/cache/video',
  });
  return {
    ...context,
    sessionId,
    getClip: () => context.store.clips.getAllRecords()[0],
    async startQueue(store = context.store) {
      const sync = createSyncEngine({ ...context, store, api: backend.sync });
      const options = { ...context, store, sync, api: backend.clips };
      const stopQueue = startUploadQueue(options);
      await context.advanceTime();
      return stopQueue;
    },
  };
}

it('uploads the file and then removes it', async () => {
  const { startQueue, getClip, fileSystem } = await createQueuedUpload();
  await startQueue();
  expect(getClip().uploadState).toBe('done');
  expect(fileSystem.files.size).toBe(0);
});

it('publishes the progress', async () => {
  const { startQueue, mediaStore, store } = await createQueuedUpload();
  mediaStore.put.mockImplementation(
    (_clipId, _path, onProgress) => new Promise(() => onProgress(0.64)),
  );
  await startQueue();
  expect(Object.values(getUploadStatuses(store).getState())).toEqual([
    { kind: 'uploading', fraction: 0.64 },
  ]);
});

describe('when put fails', () => {
  async function startFailingUpload() {
    const upload = await createQueuedUpload();
    upload.mediaStore.put.mockRejectedValue(new Error('unreachable'));
    return { ...upload, stopQueue: await upload.startQueue() };
  }

  it('marks the clip as failed and keeps the file', async () => {
    const { getClip, fileSystem } = await startFailingUpload();
    expect(getClip().uploadState).toBe('failed');
    expect(fileSystem.files.size).toBe(1);
  });

  it('retries after 1 s, 2 s and 4 s', async () => {
    const { mediaStore, advanceTime } = await startFailingUpload();
    await advanceTime(7);
    expect(mediaStore.put).toHaveBeenCalledTimes(4);
  });

  it('resumes after a restart', async () => {
    const upload = await startFailingUpload();
    upload.stopQueue();
    upload.mediaStore.put.mockResolvedValue();
    const store = openAccountStore(upload.keyValueStore, upload.store.uid);
    await upload.startQueue(store);
    expect(store.clips.getAllRecords()[0].uploadState).toBe('done');
  });
});

it('fails a transfer that makes no progress for a minute', async () => {
  const upload = await createQueuedUpload();
  upload.mediaStore.put.mockReturnValue(new Promise(() => {}));
  await upload.startQueue();
  await upload.advanceTime(60);
  expect(upload.getClip().uploadState).toBe('failed');
});

it('keeps the file until the server has the finished state', async () => {
  const { startQueue, mediaStore, backend, fileSystem } =
    await createQueuedUpload();
  mediaStore.put.mockImplementation(async () => {
    backend.sync.commitWrites.mockRejectedValue(new Error('unreachable'));
  });
  await startQueue();
  expect(fileSystem.files.size).toBe(1);
});

it('waits for a connection', async () => {
  const upload = await createQueuedUpload();
  upload.connectivity.setOnline(false);
  await upload.startQueue();
  expect(upload.getClip().uploadState).toBe('pending');
  upload.connectivity.setOnline(true);
  await upload.advanceTime();
  expect(upload.getClip().uploadState).toBe('done');
});

it('does not repeat a request that the server refused', async () => {
  const { startQueue, backend, advanceTime } = await createQueuedUpload();
  backend.clips.createUpload.mockRejectedValue(
    new ApiError('subscriptionRequired', 'refused'),
  );
  await startQueue();
  await advanceTime(120);
  expect(backend.clips.createUpload).toHaveBeenCalledTimes(1);
});

it('removes the file of a session that is deleted offline', async () => {
  const upload = await createQueuedUpload();
  upload.connectivity.setOnline(false);
  await upload.startQueue();
  upload.store.sessions.updateRecord(upload.sessionId, { deletedAt: 1 });
  await upload.advanceTime();
  expect(upload.fileSystem.files.size).toBe(0);
});

it('detaches a clip whose file is missing', async () => {
  const { startQueue, fileSystem, store, sessionId } =
    await createQueuedUpload();
  fileSystem.files.clear();
  await startQueue();
  expect(store.sessions.getRecord(sessionId).clipId).toBeUndefined();
});

describe('when the file of an uploaded clip was removed before its job', () => {
  async function restartQueue() {
    const upload = await createQueuedUpload();
    const { startQueue, fileSystem, store, getClip } = upload;
    store.clips.updateRecord(getClip().id, { uploadState: 'done' });
    fileSystem.files.clear();
    await startQueue();
    return upload;
  }

  it('keeps the clip', async () => {
    const { getClip } = await restartQueue();
    expect(getClip().deletedAt).toBeUndefined();
  });

  it('removes the job', async () => {
    const { store } = await restartQueue();
    expect(getUploadJobs(store).getAllRows()).toEqual([]);
  });
});

it('finishes an upload that was in progress when the queue restarted', async () => {
  const { startQueue, mediaStore, advanceTime, getClip } =
    await createQueuedUpload();
  mediaStore.put.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 5_000)),
  );
  const stopQueue = await startQueue();
  stopQueue();
  await startQueue();
  await advanceTime(5);
  expect(getClip().uploadState).toBe('done');
});
