import { buildHistory, buildSession } from '@doorstep/core/testing';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { eraseAccountStore, openAccountStore } from './accountStore';
import { confirmEdits, getPendingValues } from './syncedRow';

const SESSIONS = buildHistory(['calm', 'mild']);

function createPopulatedStore() {
  const keyValueStore = createMemoryKeyValueStore();
  const store = openAccountStore(keyValueStore, 'user-1');
  store.sessions.saveRecords(SESSIONS);
  return { keyValueStore, store };
}

function loadSessions(keyValueStore, uid = 'user-1') {
  return openAccountStore(keyValueStore, uid).sessions.getAllRecords();
}

it('loads the saved records after a restart', () => {
  expect(loadSessions(createPopulatedStore().keyValueStore)).toEqual(SESSIONS);
});

it('shows another account none of the records', () => {
  expect(loadSessions(createPopulatedStore().keyValueStore, 'user')).toEqual(
    [],
  );
});

it('erases only the named account', () => {
  const { keyValueStore } = createPopulatedStore();
  openAccountStore(keyValueStore, 'user-10').sessions.saveRecords(SESSIONS);
  eraseAccountStore(keyValueStore, 'user-1');
  expect([
    loadSessions(keyValueStore),
    loadSessions(keyValueStore, 'user-10'),
  ]).toEqual([[], SESSIONS]);
});

it.each(['{"id":', 'null', '{"id":"bad","record":{"id":"bad"}}'])(
  'quarantines the damaged record %s and loads the others',
  json => {
    const { keyValueStore } = createPopulatedStore();
    keyValueStore.set('accounts/user-1/sessions/bad', json);
    expect(loadSessions(keyValueStore)).toEqual(SESSIONS);
    expect(
      keyValueStore.getString('accounts/user-1/damaged/sessions/bad'),
    ).toBe(json);
  },
);

it('resets the cursor when a quarantined record has become valid', () => {
  const { keyValueStore, store } = createPopulatedStore();
  store.setCursor(9);
  keyValueStore.set(
    'accounts/user-1/damaged/sessions/later',
    JSON.stringify(store.sessions.getRow(SESSIONS[0].id)),
  );
  expect(openAccountStore(keyValueStore, 'user-1').getCursor()).toBe(0);
});

it('writes nothing when one record of a save is invalid', () => {
  const { keyValueStore, store } = createPopulatedStore();
  const records = [
    buildSession({ id: 'valid' }),
    buildSession({ id: 'invalid', note: 'x'.repeat(501) }),
  ];
  expect(() => store.sessions.saveRecords(records)).toThrow('note');
  expect(loadSessions(keyValueStore)).toEqual(SESSIONS);
});

it('stores an edit and its pending fields in one write', () => {
  const { keyValueStore, store } = createPopulatedStore();
  jest.spyOn(keyValueStore, 'set');
  store.sessions.updateRecord(SESSIONS[0].id, { note: 'edited' });
  expect(keyValueStore.set).toHaveBeenCalledTimes(1);
});

it('keeps a field pending when it changed after the confirmed push', () => {
  const { store } = createPopulatedStore();
  const {
    id,
    pendingEdits: [pushedEdit],
  } = store.sessions.getRow(SESSIONS[0].id);
  store.sessions.updateRecord(id, { outcome: 'distressed' });
  expect(
    getPendingValues(confirmEdits(store.sessions.getRow(id), [pushedEdit.id])),
  ).toEqual({ outcome: 'distressed' });
});
