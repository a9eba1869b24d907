import { openAccountStore } from '../../store/accountStore';
import { beginSession } from '../../store/sessionActions';
import { createTestServices, TEST_UID } from '../../testing/testServices';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

/** The options of the monitor's engines, on fakes and an empty store. */
export function createEngineContext() {
  const services = createTestServices();
  const store = openAccountStore(services.keyValueStore, TEST_UID);
  const { clock } = services;
  return {
    ...services,
    store,
    api: services.backend.monitor,
    camera: services.camera.controller,
    /** A target this long is a single departure. */
    startSession: (target = { type: 'absence', plannedSec: 1800 }) =>
      beginSession(store, 'dog-1', target, clock.getNow()).id,
    async advanceTime(durationSec = 0) {
      clock.advanceBy(durationSec * 1000);
      await jest.advanceTimersByTimeAsync(durationSec * 1000);
    },
  };
}

/** A fake of another phone. Its heartbeats confirm the latest command while `isRecorderWorking`. */
export function startRemoteMonitor(api, deviceName = 'Hallway phone') {
  const id = deviceName.replace(' ', '-');
  const monitor = { id, isConnected: true, isRecorderWorking: true };
  setInterval(() => {
    const command = api.getLinks().find(link => link.id === id)?.command;
    const recordingClipId = monitor.isRecorderWorking
      ? command?.clipId
      : undefined;
    if (monitor.isConnected) {
      api.sendHeartbeat(TEST_UID, { id, deviceName, recordingClipId });
    }
  }, 1000);
  return monitor;
}
