import {
  discardSession,
  endSession,
  saveSessionLog,
} from '../../store/sessionActions';
import {
  createEngineContext,
  startRemoteMonitor,
} from '../testing/monitorFixtures';
import { getLiveMonitors } from './liveMonitors';
import { startMonitorControl } from './monitorControl';

async function startWithMonitor() {
  const context = createEngineContext();
  const stopControl = startMonitorControl(context);
  const monitor = startRemoteMonitor(context.api);
  await context.advanceTime(1);
  return {
    ...context,
    monitor,
    stopControl,
    getClip: () => context.store.clips.getAllRecords()[0],
    getSession: () => context.store.sessions.getAllRecords()[0],
  };
}

async function startRecordedSession() {
  const context = await startWithMonitor();
  const sessionId = context.startSession();
  await context.advanceTime(1);
  return { ...context, sessionId };
}

it('does not list a stored link that sends no heartbeat', () => {
  const context = createEngineContext();
  context.api.updateLink('old', { id: 'old', lastSeenAt: Date.now() });
  startMonitorControl(context);
  expect(getLiveMonitors(context.store).getState().links).toEqual([]);
});

it('stops listing a monitor whose heartbeats end', async () => {
  const { monitor, advanceTime, store } = await startWithMonitor();
  monitor.isConnected = false;
  await advanceTime(15);
  expect(getLiveMonitors(store).getState().links).toEqual([]);
});

it('attaches the clip once the only live monitor confirms its command', async () => {
  const { getSession, getClip } = await startRecordedSession();
  expect(getSession().clipId).toBe(getClip().id);
});

it('sends no command when two monitors are live and none is chosen', async () => {
  const { api, advanceTime, startSession } = await startWithMonitor();
  startRemoteMonitor(api, 'Kitchen phone');
  await advanceTime(1);
  startSession();
  expect(api.sendCommand).not.toHaveBeenCalled();
});

it('sends no command for door practice', async () => {
  const { api, startSession } = await startWithMonitor();
  startSession({ type: 'predeparture', plannedSec: 0, predepartureLevel: 1 });
  expect(api.sendCommand).not.toHaveBeenCalled();
});

it('sends the command again after a failure', async () => {
  const { api, advanceTime, startSession } = await startWithMonitor();
  api.sendCommand.mockRejectedValueOnce(new Error('unreachable'));
  startSession();
  await advanceTime(5);
  expect(api.sendCommand).toHaveBeenCalledTimes(2);
});

it('marks a running session as having no clip within 15 s of a lost link', async () => {
  const { monitor, advanceTime, getSession } = await startRecordedSession();
  monitor.isConnected = false;
  await advanceTime(15);
  expect(getSession()).toMatchObject({
    status: 'running',
    clipId: undefined,
    monitorLostAt: expect.any(Number),
  });
});

it('restores the clip when the link returns', async () => {
  const { monitor, advanceTime, getSession, getClip } =
    await startRecordedSession();
  monitor.isConnected = false;
  await advanceTime(15);
  monitor.isConnected = true;
  await advanceTime(1);
  expect(getSession()).toMatchObject({
    clipId: getClip().id,
    monitorLostAt: undefined,
  });
});

it('keeps the link by polling while its listener is hung', async () => {
  const { api, advanceTime, getSession } = await startRecordedSession();
  const { value: unsubscribe } = api.subscribeToLinks.mock.results[0];
  unsubscribe();
  await advanceTime(30);
  expect(getSession().monitorLostAt).toBeUndefined();
});

it.each([8, 9, 10, 11])(
  'reports a link lost after %i s of polling within 15 s',
  async pollingSec => {
    const { api, monitor, advanceTime, getSession } =
      await startRecordedSession();
    const { value: unsubscribe } = api.subscribeToLinks.mock.results[0];
    unsubscribe();
    await advanceTime(pollingSec);
    monitor.isConnected = false;
    await advanceTime(15);
    expect(getSession().monitorLostAt).toEqual(expect.any(Number));
  },
);

it('does not count a suspension of this app as a lost link', async () => {
  const { monitor, clock, advanceTime, getSession } =
    await startRecordedSession();
  monitor.isConnected = false;
  clock.advanceBy(600_000);
  await advanceTime(2);
  expect(getSession().monitorLostAt).toBeUndefined();
});

it('keeps the departures on the clip after the run is removed', async () => {
  const { store, sessionId, clock, advanceTime, getClip } =
    await startRecordedSession();
  await advanceTime(39);
  endSession(store, sessionId, 'cameBack', clock.getNow());
  saveSessionLog(store, sessionId, {
    outcome: 'calm',
    signs: [],
    actualSec: 40,
  });
  expect(getClip().departures).toEqual([{ startSec: 0, endSec: 40 }]);
});

it('stores the departures of a session that ended before a restart', async () => {
  const context = await startRecordedSession();
  const { store, sessionId, clock } = context;
  context.stopControl();
  endSession(store, sessionId, 'cameBack', clock.getNow());
  startMonitorControl(context);
  expect(context.getClip().departures).toEqual([{ startSec: 0, endSec: 1 }]);
});

it('deletes the clip of a discarded session', async () => {
  const { store, sessionId, getClip } = await startRecordedSession();
  discardSession(store, sessionId);
  expect(getClip().deletedAt).toEqual(expect.any(Number));
});
