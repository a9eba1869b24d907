import {
  getRecordPath,
  getRevisionCounterPath,
  RED_FLAGS,
  SIGNS,
} from '@doorstep/core';
import { buildDog, buildSession } from '@doorstep/core/testing';
import {
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  setDoc,
} from 'firebase/firestore';
import {
  createCallers,
  pushRecord,
  writeAsServer,
} from './testing/rulesEnvironment';
import {
  PERMISSION_DENIED,
  testSyncedRecordRules,
} from './testing/syncedRecordRules';

const TIMESTAMP = 1_772_445_600_000;

describe('users', () => {
  testSyncedRecordRules('users', {
    buildRecord: uid => ({
      id: uid,
      authSubject: uid,
      createdAt: TIMESTAMP,
      reminderTime: '18:30',
      isReminderEnabled: true,
      activeDogId: 'dog-1',
    }),
    invalidValues: [
      ['authSubject', 'another-user'],
      ['createdAt', -1],
      ['reminderTime', '24:00'],
      ['isReminderEnabled', 'yes'],
      ['activeDogId', 'x'.repeat(129)],
      ['freeSessionUsed', false],
      ['role', 'admin'],
    ],
  });
});

describe('dogs', () => {
  testSyncedRecordRules('dogs', {
    buildRecord: userId =>
      buildDog({
        userId,
        name: '🐶'.repeat(15),
        adoptedOn: '2026-01-31',
        symptoms: [...SIGNS],
        redFlags: [...RED_FLAGS],
        vetAdviceAcknowledgedAt: [TIMESTAMP, TIMESTAMP + 1],
        dismissedGuideIds: ['puppy'],
        goalSec: 3600,
        goalDate: '2026-12-01',
        deletedAt: TIMESTAMP,
      }),
    invalidValues: [
      ['userId', 'another-user'],
      ['name', 'x'.repeat(31)],
      ['ageBand', 'kitten'],
      ['isRescue', 1],
      ['adoptedOn', '31/01/2026'],
      ['symptoms', ['sings']],
      ['onsetTiming', 'never'],
      ['redFlags', Array(5).fill('aggression')],
      ['baselineCalmSec', 86_401],
      ['vetAdviceAcknowledgedAt', ['yesterday']],
      ['dismissedGuideIds', ['x'.repeat(129)]],
      ['goalSec', 1.5],
      ['goalDate', '2026-13-01'],
      ['createdAt', 'today'],
      ['deletedAt', true],
    ],
  });
});

describe('sessions', () => {
  const aiSuggestion = { outcome: 'mild', signs: ['bark'], confidence: 0.7 };

  testSyncedRecordRules('sessions', {
    buildRecord: () =>
      buildSession({
        predepartureLevel: 6,
        completedCueCount: 18,
        signs: [...SIGNS],
        firstSignSec: 20,
        note: 'x'.repeat(500),
        logSkippedAt: TIMESTAMP,
        clipId: 'clip-1',
        monitorLostAt: TIMESTAMP,
        importedAt: TIMESTAMP,
        deletedAt: TIMESTAMP,
      }),
    invalidValues: [
      ['dogId', '../dog'],
      ['date', 'Monday'],
      ['startedAt', -1],
      ['type', 'walk'],
      ['status', 'paused'],
      ['plannedSec', -1],
      ['actualSec', 86_401],
      ['reps', 0],
      ['predepartureLevel', 7],
      ['completedCueCount', 601],
      ['outcome', 'great'],
      ['signs', Array(11).fill('bark')],
      ['firstSignSec', '20'],
      ['note', 'x'.repeat(501)],
      ['logSkippedAt', 'now'],
      ['clipId', ''],
      ['monitorLostAt', null],
      ['importedAt', 0.5],
      ['deletedAt', {}],
      ['aiSuggestion', aiSuggestion],
    ],
  });

  async function createSessionWithSuggestion() {
    const { owner, uid } = createCallers();
    const session = buildSession({ aiSuggestion });
    const path = getRecordPath(uid, 'sessions', session.id);
    await writeAsServer(path, session);
    return changes => pushRecord(owner, uid, path, { ...session, ...changes });
  }

  it('allows an edit that preserves aiSuggestion', async () => {
    const pushChanges = await createSessionWithSuggestion();
    await expect(
      pushChanges({ note: 'Settled quickly' }),
    ).resolves.toBeUndefined();
  });

  it('denies an edit of aiSuggestion', async () => {
    const pushChanges = await createSessionWithSuggestion();
    await expect(
      pushChanges({ aiSuggestion: { ...aiSuggestion, outcome: 'calm' } }),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('denies a query across accounts', async () => {
    await expect(
      getDocs(collectionGroup(createCallers().owner, 'sessions')),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});

describe('revision counter', () => {
  it.each([
    [{ revision: 5 }],
    [{ revision: 4 }],
    [{ revision: 7 }],
    [{ revision: 6, unknownField: true }],
  ])('denies %j when the revision is 5', async data => {
    const { owner, uid } = createCallers();
    await writeAsServer(getRevisionCounterPath(uid), { revision: 5 });
    await expect(
      setDoc(doc(owner, getRevisionCounterPath(uid)), data),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(['otherUser', 'signedOut'])(
    'denies access by %s',
    async callerName => {
      const { [callerName]: caller, uid } = createCallers();
      const counter = doc(caller, getRevisionCounterPath(uid));
      await expect(getDoc(counter)).rejects.toMatchObject(PERMISSION_DENIED);
      await expect(setDoc(counter, { revision: 1 })).rejects.toMatchObject(
        PERMISSION_DENIED,
      );
    },
  );
});
