import { endSession } from '../../store/sessionActions';
import { STILL_BASE64 } from '../../testing/mediaFakes';
import { createEngineContext } from '../testing/monitorFixtures';
import { getUploadJobs, getUploadStatuses } from '../uploads/uploadJobs';
import { startMonitorDevice } from './monitorDevice';
import { loadMonitorSettings } from './monitorSettings';

function createDevice() {
  const context = {
    ...createEngineContext(),
    requestSync: jest.fn(),
    onRecordingChange: jest.fn(),
    onReachabilityChange: jest.fn(),
    onCameraError: jest.fn(),
  };
  const { api, store, clock, advanceTime } = context;
  const sessionId = context.startSession();
  return {
    ...context,
    getRecordingClipId: () => api.getLinks()[0].recordingClipId,
    async sendCommand({ ageSec = 0, maxDurationSec = 600 } = {}) {
      const issuedAt = Date.now() - ageSec * 1000;
      api.updateLink(loadMonitorSettings(store).id, {
        command: {
          clipId: 'clip-1',
          sessionId,
          sessionElapsedSec: 30,
          maxDurationSec,
          issuedAt,
        },
      });
      await advanceTime();
    },
    async finishSession() {
      endSession(store, sessionId, 'cameBack', clock.getNow());
      await advanceTime();
    },
  };
}

async function startDevice(commandOptions) {
  const device = createDevice();
  const stopDevice = startMonitorDevice(device);
  await device.sendCommand(commandOptions);
  return { ...device, stopDevice };
}

it('confirms a recording in its heartbeat', async () => {
  const device = await startDevice();
  expect(device.getRecordingClipId()).toBe('clip-1');
});

it('ignores a stale command', async () => {
  const { camera } = await startDevice({ ageSec: 13 });
  expect(camera.startRecording).not.toHaveBeenCalled();
});

it('ignores a command whose session has ended', async () => {
  const device = createDevice();
  startMonitorDevice(device);
  await device.finishSession();
  await device.sendCommand();
  expect(device.camera.startRecording).not.toHaveBeenCalled();
});

it('does not overwrite a recording after a restart', async () => {
  const device = await startDevice();
  device.stopDevice();
  startMonitorDevice(device);
  await device.sendCommand();
  expect(device.camera.startRecording).toHaveBeenCalledTimes(1);
});

it('derives the start offset from server time', async () => {
  const { store } = await startDevice({ ageSec: 4 });
  expect(getUploadJobs(store).getRow('clip-1').startOffsetSec).toBe(34);
});

it('withholds the upload while it records', async () => {
  const { store } = await startDevice();
  expect(getUploadStatuses(store).getState()).toEqual({
    'clip-1': { kind: 'recording' },
  });
});

it('queues the upload when the session ends', async () => {
  const { store, advanceTime, finishSession } = await startDevice();
  await advanceTime(20);
  await finishSession();
  expect(getUploadJobs(store).getRow('clip-1').durationSec).toBe(20);
  expect(getUploadStatuses(store).getState()['clip-1']).toBeUndefined();
});

it('stops by itself at the deadline', async () => {
  const device = await startDevice({ maxDurationSec: 60 });
  await device.advanceTime(60);
  expect(device.getRecordingClipId()).toBeUndefined();
});

it('keeps sending stills after one fails', async () => {
  const device = createDevice();
  device.camera.captureStill.mockRejectedValueOnce(new Error('camera busy'));
  startMonitorDevice(device);
  await device.sendCommand();
  await device.advanceTime(3);
  expect(device.api.getStill('clip-1')).toBe(STILL_BASE64);
});

it('removes the still after the recording', async () => {
  const { api, advanceTime, finishSession } = await startDevice();
  await finishSession();
  await advanceTime(3);
  expect(api.getStill('clip-1')).toBeUndefined();
});

it('polls for commands while its listener is hung', async () => {
  const device = createDevice();
  device.api.subscribeToLinks.mockReturnValue(() => {});
  startMonitorDevice(device);
  await device.sendCommand();
  await device.advanceTime(6);
  expect(device.getRecordingClipId()).toBe('clip-1');
});

it('reports the server as unreachable when heartbeats go unanswered', async () => {
  const device = await startDevice();
  device.api.sendHeartbeat.mockReturnValue(new Promise(() => {}));
  await device.advanceTime(9);
  expect(device.onReachabilityChange).toHaveBeenLastCalledWith(false);
});

it('reports a camera that fails to start', async () => {
  const device = createDevice();
  device.camera.startRecording.mockRejectedValue(new Error('disk full'));
  startMonitorDevice(device);
  await device.sendCommand();
  expect(device.onCameraError).toHaveBeenCalledTimes(1);
});

it('queues the partial file of a recording that fails', async () => {
  const { store, camera, advanceTime } = await startDevice();
  await advanceTime(20);
  camera.failRecording();
  await advanceTime();
  expect(getUploadJobs(store).getRow('clip-1').durationSec).toBe(20);
  expect(getUploadStatuses(store).getState()['clip-1']).toBeUndefined();
});

it('removes its link when it stops', async () => {
  const { api, stopDevice, advanceTime } = await startDevice();
  stopDevice();
  await advanceTime(6);
  expect(api.getLinks()).toEqual([]);
});
