import { setTimeout as sleep } from 'node:timers/promises';
import { getCollectionPath, MS_PER_DAY } from '@doorstep/core';
import { buildSession, createSeededRandom } from '@doorstep/core/testing';
import { getEmulatorAdmin } from '../../dev/server/emulatorAdmin';
import { createTestAccount } from '../../dev/server/testAccount';
import { createFaultySyncApi, FAULTS } from './testing/faultySyncApi';
import { createSimulatedDevice } from './testing/simulatedDevice';
import { countUnsyncedRecords } from './unsyncedRecords';

const MIN_ROUND_COUNT = 40;
const REQUEST_TIMEOUT_MS = 400;

function createFaultyDevice({ uid, backend }, seed, clockOffsetMs) {
  const { api, state } = createFaultySyncApi(backend.sync, {
    getRandom: createSeededRandom(seed),
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
    restartProcess: () => device.restartProcess(),
  });
  const device = createSimulatedDevice(uid, api, {
    clockOffsetMs,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  });
  return Object.assign(device, { faults: state });
}

/**
 * Applies one random change to `device` and to `expectedSessions`. Each device
 * edits its own field, so the last value written to a field must survive.
 */
function applyRandomChange(device, getRandom, expectedSessions, edit) {
  const sessions = device.store.sessions.getAllRecords();
  const target = sessions[Math.floor(getRandom() * sessions.length)];
  const operation = getRandom();
  if (!target || operation < 0.25) {
    const session = buildSession({
      id: `session-${Object.keys(expectedSessions).length}`,
      startedAt: device.clock.getNow(),
      status: 'running',
    });
    device.store.sessions.saveRecords([session]);
    expectedSessions[session.id] = { ...session };
    return;
  }
  const isDeletion =
    operation > 0.85 && expectedSessions[target.id].deletedAt === undefined;
  const changes = isDeletion ? { deletedAt: device.clock.getNow() } : edit;
  device.store.sessions.updateRecord(target.id, changes);
  Object.assign(expectedSessions[target.id], changes);
}

function hasInjectedEveryFault(devices) {
  return FAULTS.every(fault =>
    devices.some(device => device.faults.pushFaults.has(fault)),
  );
}

function indexById(records) {
  return Object.fromEntries(records.map(record => [record.id, record]));
}

it.each([1, 2])(
  'converges on every edit despite faults and a wrong clock (seed %i)',
  async seed => {
    const account = await createTestAccount('new');
    const getRandom = createSeededRandom(seed);
    const devices = [
      createFaultyDevice(account, seed * 100, 0),
      createFaultyDevice(account, seed * 1000, -400 * MS_PER_DAY),
    ];
    const expectedSessions = {};

    devices.forEach(device => device.startSync());
    for (
      let round = 0;
      round < MIN_ROUND_COUNT || !hasInjectedEveryFault(devices);
      round += 1
    ) {
      applyRandomChange(devices[0], getRandom, expectedSessions, {
        note: `round ${round}`,
      });
      applyRandomChange(devices[1], getRandom, expectedSessions, {
        firstSignSec: round,
      });
      // Often shorter than a cycle, so that edits also occur during a push.
      await sleep(getRandom() * REQUEST_TIMEOUT_MS);
    }
    devices.forEach(device => device.stopSync());
    await Promise.allSettled(
      devices.flatMap(device => device.faults.lateRequests),
    );

    const recoveredDevices = devices.map(({ keyValueStore }) =>
      createSimulatedDevice(account.uid, account.backend.sync, {
        keyValueStore,
      }),
    );
    for (const device of [...recoveredDevices, ...recoveredDevices]) {
      await device.engine.syncNow();
    }

    const { docs } = await getEmulatorAdmin()
      .firestore.collection(getCollectionPath(account.uid, 'sessions'))
      .get();
    expect(docs).toHaveLength(Object.keys(expectedSessions).length);
    expect(indexById(docs.map(document => document.data()))).toMatchObject(
      expectedSessions,
    );
    for (const { store } of recoveredDevices) {
      expect(indexById(store.sessions.getAllRecords())).toEqual(
        expectedSessions,
      );
      expect(countUnsyncedRecords(store)).toBe(0);
    }
    await account.closeClients();
  },
);
