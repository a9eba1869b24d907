import { buildDog, buildSession } from '@doorstep/core/testing';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { openAccountStore } from './accountStore';
import { deleteDog, deleteSession } from './deletionActions';
import { setActiveDog } from './dogActions';
import { beginSession } from './sessionActions';
import { ensureUser } from './userActions';

const NOW = Date.UTC(2026, 3, 1);

function createTwoDogStore() {
  const store = openAccountStore(createMemoryKeyValueStore(), 'user-1');
  ensureUser(store, NOW);
  store.dogs.saveRecords([buildDog(), buildDog({ id: 'dog-2' })]);
  store.sessions.saveRecords([
    buildSession({ id: 'session-1' }),
    buildSession({ id: 'session-2', dogId: 'dog-2' }),
  ]);
  setActiveDog(store, 'dog-1');
  return store;
}

it('deletes the clip with its session', () => {
  const store = createTwoDogStore();
  store.clips.saveRecords([
    {
      id: 'clip-1',
      sessionId: 'session-1',
      objectKey: 'users/user-1/clips/clip-1',
      source: 'file',
      durationSec: 60,
      uploadState: 'pending',
    },
  ]);
  deleteSession(store, 'session-1', NOW);
  expect(store.clips.getRecord('clip-1').deletedAt).toBe(NOW);
});

it('soft-deletes a dog and its sessions', () => {
  const store = createTwoDogStore();
  deleteDog(store, 'dog-1', NOW);
  expect(store.dogs.getRecord('dog-1').deletedAt).toBe(NOW);
  expect(store.sessions.getRecord('session-1').deletedAt).toBe(NOW);
});

it('keeps the sessions of another dog', () => {
  const store = createTwoDogStore();
  deleteDog(store, 'dog-1', NOW);
  expect(store.sessions.getRecord('session-2').deletedAt).toBeUndefined();
});

it('stops the running session of a deleted dog', () => {
  const store = createTwoDogStore();
  const { id } = beginSession(
    store,
    'dog-1',
    { type: 'absence', plannedSec: 60 },
    NOW,
  );
  deleteDog(store, 'dog-1', NOW);
  expect(store.sessions.getRecord(id).status).toBe('abandoned');
  expect(store.runs.getRow(id)).toBeUndefined();
});

it('clears activeDogId when the active dog is deleted', () => {
  const store = createTwoDogStore();
  deleteDog(store, 'dog-1', NOW);
  expect(store.users.getRecord('user-1').activeDogId).toBeUndefined();
});

it('keeps activeDogId when another dog is deleted', () => {
  const store = createTwoDogStore();
  deleteDog(store, 'dog-2', NOW);
  expect(store.users.getRecord('user-1').activeDogId).toBe('dog-1');
});
