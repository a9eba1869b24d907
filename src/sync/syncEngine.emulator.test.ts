import { buildDog, buildHistory, buildSession } from '@doorstep/core/testing';
import { writeRecords } from '../../dev/server/emulatorAdmin';
import { createTestAccount } from '../../dev/server/testAccount';
import { PULL_PAGE_SIZE } from '../api/syncApi';
import { isSynced } from '../store/syncedRow';
import { createSimulatedDevice } from './testing/simulatedDevice';
import { countUnsyncedRecords, subscribeToRecords } from './unsyncedRecords';

const SESSION = buildSession({ id: 'session-1', note: 'original' });

let account;
let first;
let second;

function createDevice(apiOverrides = {}) {
  return createSimulatedDevice(account.uid, {
    ...account.backend.sync,
    ...apiOverrides,
  });
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.engine.syncNow();
  }
}

function getSession(device) {
  return device.store.sessions.getRecord(SESSION.id);
}

function editSession(device, changes) {
  device.store.sessions.updateRecord(SESSION.id, changes);
}

function waitUntil(device, isConditionMet) {
  return new Promise(resolve =>
    subscribeToRecords(device.store, () => isConditionMet() && resolve()),
  );
}

beforeEach(async () => {
  account = await createTestAccount('new');
  [first, second] = [createDevice(), createDevice()];
  first.store.dogs.saveRecords([buildDog({ userId: account.uid })]);
  first.store.sessions.saveRecords([SESSION]);
  await syncInOrder(first, second);
});

afterEach(async () => {
  first.stopSync();
  second.stopSync();
  await account.closeClients();
});

describe('merging', () => {
  it('keeps concurrent edits of different fields', async () => {
    editSession(first, { note: 'edited' });
    editSession(second, { outcome: 'mild' });
    await syncInOrder(first, second, first);
    expect(getSession(first)).toMatchObject({
      note: 'edited',
      outcome: 'mild',
    });
  });

  it('propagates a removed field', async () => {
    editSession(first, { note: undefined });
    await syncInOrder(first, second);
    expect(getSession(second).note).toBeUndefined();
  });

  it('keeps deletedAt when another device edits the session', async () => {
    editSession(first, { deletedAt: 5 });
    editSession(second, { note: 'edited' });
    await syncInOrder(first, second, first);
    expect(getSession(first).deletedAt).toBe(5);
  });

  it('keeps status completed when a stale device abandons the session', async () => {
    first.store.sessions.saveRecords([
      buildSession({ id: 'open', status: 'running' }),
    ]);
    await syncInOrder(first, second);
    first.store.sessions.updateRecord('open', { status: 'completed' });
    second.store.sessions.updateRecord('open', { status: 'abandoned' });
    await syncInOrder(first, second, first);
    expect(first.store.sessions.getRecord('open').status).toBe('completed');
  });

  it('keeps vet advice acknowledgements from both devices', async () => {
    first.store.dogs.updateRecord('dog-1', { vetAdviceAcknowledgedAt: [1] });
    second.store.dogs.updateRecord('dog-1', { vetAdviceAcknowledgedAt: [2] });
    await syncInOrder(first, second, first);
    expect(first.store.dogs.getRecord('dog-1').vetAdviceAcknowledgedAt).toEqual(
      [1, 2],
    );
  });

  it('keeps the owner’s settings when a new device signs in', async () => {
    first.store.users.updateRecord(account.uid, { reminderTime: '07:15' });
    await syncInOrder(first, createDevice(), first);
    expect(first.store.users.getRecord(account.uid).reminderTime).toBe('07:15');
  });

  it('does not repeat an edit whose response was lost over a later one', async () => {
    const commitWrites = jest
      .fn(account.backend.sync.commitWrites)
      .mockImplementationOnce(async (...args) => {
        await account.backend.sync.commitWrites(...args);
        first.connectivity.setOnline(false);
        throw new Error('connection reset before the response');
      });
    first = createDevice({ commitWrites });
    await syncInOrder(first);
    editSession(first, { note: 'earlier' });
    await expect(first.engine.syncNow()).rejects.toMatchObject({
      code: 'connection',
    });

    await syncInOrder(second);
    editSession(second, { note: 'later' });
    first.connectivity.setOnline(true);
    await syncInOrder(second, first);
    expect(getSession(first).note).toBe('later');
  });
});

it('restores records of one revision that span several pages', async () => {
  const dogs = Array.from({ length: PULL_PAGE_SIZE + 1 }, (_, index) =>
    buildDog({ id: `dog-${index}`, userId: account.uid }),
  );
  await writeRecords(account.uid, { dogs });
  await syncInOrder(second);
  expect(second.store.dogs.getAllRecords()).toHaveLength(dogs.length);
});

describe('isolation', () => {
  it('pushes every record except the one that the rules refuse', async () => {
    const sessions = buildHistory(Array(9).fill('calm'));
    sessions[4].aiSuggestion = { outcome: 'calm', signs: [], confidence: 1 };
    first.store.sessions.saveRecords(sessions);
    await syncInOrder(first);
    const unsyncedRows = first.store.sessions
      .getAllRows()
      .filter(row => !isSynced(row));
    expect(unsyncedRows.map(row => row.record)).toEqual([sessions[4]]);
  });

  it('pulls every record except a damaged one', async () => {
    await writeRecords(account.uid, {
      sessions: [
        { id: 'damaged', plannedSec: 'long' },
        buildSession({ id: 'valid' }),
      ],
    });
    await syncInOrder(first);
    expect(
      first.store.sessions.getAllRecords().map(session => session.id),
    ).toEqual([SESSION.id, 'valid']);
  });

  it('restores a record that was damaged on the device', async () => {
    first.keyValueStore.set(
      `accounts/${account.uid}/sessions/${SESSION.id}`,
      '{"id":',
    );
    first.restartProcess();
    await syncInOrder(first);
    expect(getSession(first)).toEqual(SESSION);
  });
});

describe('triggers', () => {
  it('delivers an edit to another running device', async () => {
    first.startSync();
    second.startSync();
    await syncInOrder(first, second);
    editSession(first, { note: 'edited' });
    await waitUntil(second, () => getSession(second).note !== SESSION.note);
    expect(getSession(second).note).toBe('edited');
  });

  it('pushes an offline edit on reconnect', async () => {
    first.connectivity.setOnline(false);
    first.startSync();
    editSession(first, { note: 'edited' });
    await expect(first.engine.syncNow()).rejects.toMatchObject({
      code: 'connection',
    });

    first.connectivity.setOnline(true);
    await waitUntil(first, () => countUnsyncedRecords(first.store) === 0);
    await syncInOrder(second);
    expect(getSession(second).note).toBe('edited');
  });
});
