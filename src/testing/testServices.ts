import { toTimestamp } from '@doorstep/core';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { createBillingFakes } from './billingFakes';
import { createCoachFakes } from './coachFakes';
import { createFakeConnectivity } from './fakeConnectivity';
import { createMediaFakes } from './mediaFakes';
import { createNotificationFakes } from './notificationFakes';

export const TEST_UID = 'user-1';
export const TEST_DATE = '2026-04-01';

function createFakeClock() {
  let now = toTimestamp(TEST_DATE, '09:00');
  return {
    getNow: () => now,
    advanceBy(durationMs: number) {
      now += durationMs;
    },
  };
}

/** A server that accepts every push and has no changes of its own. */
function createFakeSyncApi() {
  let serverRevision = 0;
  return {
    readRevision: jest.fn(async () => serverRevision),
    readChanges: jest.fn(async () => []),
    commitWrites: jest.fn(async (_uid, revision) => {
      serverRevision = revision;
    }),
    subscribeToRevision: jest.fn(() => () => {}),
  };
}

export function createTestServices() {
  const billingFakes = createBillingFakes();
  const mediaFakes = createMediaFakes();
  return {
    ...billingFakes.services,
    ...mediaFakes.services,
    ...createNotificationFakes().services,
    appleSignIn: {
      requestCredential: jest.fn(async () => ({
        idToken: 'token',
        authorizationCode: 'code',
      })),
    },
    appleTokenRevoker: { revokeToken: jest.fn(async () => {}) },
    backend: {
      ...billingFakes.backend,
      ...mediaFakes.backend,
      ...createCoachFakes().backend,
      auth: {
        signIn: jest.fn(async () => TEST_UID),
        signOut: jest.fn(async () => {}),
        subscribeToUid: jest.fn(() => () => {}),
      },
      sync: createFakeSyncApi(),
    },
    clock: createFakeClock(),
    connectivity: createFakeConnectivity(),
    DateTimePicker: jest.fn(() => null),
    filePicker: { pickFile: jest.fn(async () => null) },
    haptics: { playPattern: jest.fn() },
    keyValueStore: createMemoryKeyValueStore(),
    shareSheet: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
    },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    wakeLock: { acquireLock: jest.fn(() => jest.fn()) },
  };
}
