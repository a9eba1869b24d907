import { computePlan } from '@doorstep/core';
import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { loadMonitorSettings } from '../monitor/device/monitorSettings';
import { getAssignments } from '../monitor/owner/assignments';
import { getUploadJobs } from '../monitor/uploads/uploadJobs';
import { openAccountStore } from './accountStore';
import { getCoachDrafts } from './coachDrafts';
import { getCoachMessages } from './coachMessages';
import { getCoachOutbox } from './coachOutbox';
import { loadCurrentUid } from './currentUid';
import { getEntitlementTable, getReceiptTable } from './entitlementTables';
import formatVersion1 from './fixtures/formatVersion1.json';
import { ensureStorageFormat } from './storageFormat';
import { getPendingValues } from './syncedRow';

// The fixture is what released builds have stored. Never edit it; add a migration.
describe('format version 1', () => {
  const keyValueStore = createMemoryKeyValueStore(formatVersion1);
  ensureStorageFormat(keyValueStore);
  const store = openAccountStore(keyValueStore, loadCurrentUid(keyValueStore));

  it('opens without a damaged record', () => {
    expect(keyValueStore.getAllKeys()).toEqual(Object.keys(formatVersion1));
  });

  it.each([
    ['coachDrafts', getCoachDrafts],
    ['coachMessages', getCoachMessages],
    ['coachOutbox', getCoachOutbox],
    ['entitlements', getEntitlementTable],
    ['monitorAssignments', getAssignments],
    ['receipts', getReceiptTable],
    ['uploadJobs', getUploadJobs],
  ])('loads every row of %s', (tableName, getTable) => {
    const storedKeys = Object.keys(formatVersion1).filter(key =>
      key.includes(`/${tableName}/`),
    );
    expect(getTable(store, 'dog-1').getAllRows()).toHaveLength(
      storedKeys.length,
    );
  });

  it('keeps the monitor’s link id', () => {
    expect(loadMonitorSettings(store).id).toBe('link-1');
  });

  it('yields the stored plan', () => {
    expect(
      computePlan(store.dogs.getRecord('dog-1'), store.sessions.getAllRecords())
        .currentAbsenceSec,
    ).toBe(69);
  });

  it('keeps the sync state', () => {
    expect(store.getCursor()).toBe(3);
    expect(getPendingValues(store.sessions.getRow('absence'))).toEqual({
      note: 'Lay down by the door 🐶',
    });
  });

  it('keeps the running session’s position', () => {
    expect(store.runs.getAllRows()).toMatchObject([{ stepIndex: 1 }]);
  });
});

it('refuses a store from a later release', () => {
  expect(() =>
    ensureStorageFormat(createMemoryKeyValueStore({ formatVersion: '2' })),
  ).toThrow('formatVersion must be at most 1, received 2');
});
