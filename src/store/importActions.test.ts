import { buildHistory } from '@doorstep/core/testing';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { openAccountStore } from './accountStore';
import { saveImportedSessions } from './importActions';

const SESSIONS = buildHistory(Array(60).fill({ importedAt: 1 }));

function createStore() {
  return openAccountStore(createMemoryKeyValueStore(), 'user-1');
}

it('saves every session', async () => {
  const store = createStore();
  await saveImportedSessions(store, SESSIONS, jest.fn());
  expect(store.sessions.getAllRecords()).toEqual(SESSIONS);
});

it('reports the saved count after each chunk', async () => {
  const onProgress = jest.fn();
  await saveImportedSessions(createStore(), SESSIONS, onProgress);
  expect(onProgress.mock.calls).toEqual([[25], [50], [60]]);
});

it('lets a timer run between chunks', async () => {
  const store = createStore();
  const observedCounts = [];
  await saveImportedSessions(store, SESSIONS, () =>
    setTimeout(() => observedCounts.push(store.sessions.getAllRows().length)),
  );
  expect(observedCounts).toEqual([25, 50]);
});

it('does not overwrite a session that is already stored', async () => {
  const store = createStore();
  const editedSession = { ...SESSIONS[0], note: 'Edited elsewhere' };
  store.sessions.saveRecords([editedSession]);
  await saveImportedSessions(store, SESSIONS, jest.fn());
  expect(store.sessions.getRecord(editedSession.id)).toEqual(editedSession);
});

it('notifies subscribers once', async () => {
  const store = createStore();
  const listener = jest.fn();
  store.sessions.rows.subscribe(listener);
  await saveImportedSessions(store, SESSIONS, jest.fn());
  expect(listener).toHaveBeenCalledTimes(1);
});
