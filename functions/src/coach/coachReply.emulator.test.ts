import { randomUUID } from 'node:crypto';
import {
  addDays,
  formatDuration,
  getCollectionPath,
  getTombstonePath,
  MAX_COACH_MESSAGE_LENGTH,
  toLocalDate,
} from '@doorstep/core';
import { buildSession } from '@doorstep/core/testing';
import {
  getEmulatorAdmin,
  writeRecords,
} from '../../../dev/server/emulatorAdmin';
import { createTestAccount } from '../../../dev/server/testAccount';
import { callFunction } from '../../../src/api/functionsApi';
import { COACH_RATE_LIMIT } from './coachReply';
import { saveTurn } from './storage/conversation';

const { firestore } = getEmulatorAdmin();
const currentDate = toLocalDate(Date.now());
const accounts = [];

async function readCollection(uid, collectionName) {
  const { docs } = await firestore
    .collection(getCollectionPath(uid, collectionName))
    .orderBy('createdAt')
    .get();
  return docs.map(snapshot => snapshot.data());
}

async function createOwner(loginId = 'steady') {
  const account = await createTestAccount(loginId);
  accounts.push(account);
  const [dog] = await readCollection(account.uid, 'dogs');
  const askCoach = (overrides = {}) =>
    callFunction(account.clients.functions, 'coachReply', {
      requestId: randomUUID(),
      dogId: dog.id,
      message: 'How are we doing overall?',
      currentDate,
      timeZone: 'UTC',
      ...overrides,
    });
  const readMessages = () => readCollection(account.uid, 'coachMessages');
  return { ...account, dog, askCoach, readMessages };
}

afterAll(async () => {
  await Promise.all(accounts.map(account => account.closeClients()));
  await firestore.terminate();
});

describe('coachReply', () => {
  it('answers the owner with the name of the dog', async () => {
    const { askCoach } = await createOwner();
    const { reply } = await askCoach();
    expect(reply.text).toContain('Maple');
  });

  it('recognizes the name of the owner’s other dog', async () => {
    const { uid, dog, askCoach } = await createOwner();
    await writeRecords(uid, { dogs: [{ ...dog, id: 'dog-2', name: 'Luna' }] });
    const { reply } = await askCoach({ message: 'How is Luna doing?' });
    expect(reply.text).toContain('choose Luna');
  });

  it('resolves "today" to askedOn', async () => {
    const { askCoach } = await createOwner();
    const askedOn = addDays(currentDate, -1);
    const { reply } = await askCoach({ message: 'How did today go?', askedOn });
    expect(reply.attachments).toMatchObject([{ date: askedOn }]);
  });

  it('stores the question before the reply', async () => {
    const { askCoach, readMessages } = await createOwner();
    const { question, reply } = await askCoach();
    expect(reply.createdAt).toBeGreaterThan(question.createdAt);
    expect(await readMessages()).toEqual([question, reply]);
  });

  it('reads a session logged after an earlier reply', async () => {
    const { uid, dog, askCoach } = await createOwner();
    await askCoach();
    await writeRecords(uid, {
      sessions: [
        buildSession({ dogId: dog.id, date: currentDate, plannedSec: 777 }),
      ],
    });
    const { reply } = await askCoach({ message: 'What is our record?' });
    expect(reply.text).toContain(formatDuration(777));
  });

  it('returns the stored turn for a retry', async () => {
    const { askCoach, readMessages } = await createOwner();
    const response = await askCoach({ requestId: 'request-1' });
    expect(await askCoach({ requestId: 'request-1' })).toEqual(response);
    expect(await readMessages()).toHaveLength(2);
  });

  it('stores one turn for two concurrent attempts', async () => {
    const { askCoach, readMessages } = await createOwner();
    const [firstResponse, secondResponse] = await Promise.all([
      askCoach({ requestId: 'request-1' }),
      askCoach({ requestId: 'request-1' }),
    ]);
    expect(secondResponse).toEqual(firstResponse);
    expect(await readMessages()).toHaveLength(2);
  });

  it('rejects a requestId that was used for a different message', async () => {
    const { askCoach } = await createOwner();
    await askCoach({ requestId: 'request-1' });
    await expect(
      askCoach({ requestId: 'request-1', message: 'Should I use a crate?' }),
    ).rejects.toMatchObject({ code: 'invalidRequest' });
  });

  it("rejects another owner's dog", async () => {
    const [owner, otherOwner] = await Promise.all([
      createOwner(),
      createOwner('puppy'),
    ]);
    await expect(
      otherOwner.askCoach({ dogId: owner.dog.id }),
    ).rejects.toMatchObject({ code: 'notFound' });
    expect(await otherOwner.readMessages()).toEqual([]);
  });

  it('rejects a deleted dog', async () => {
    const { uid, dog, askCoach } = await createOwner();
    await writeRecords(uid, { dogs: [{ ...dog, deletedAt: Date.now() }] });
    await expect(askCoach()).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects a signed-out caller', async () => {
    const { clients, askCoach } = await createOwner();
    await clients.auth.signOut();
    await expect(askCoach()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('rejects an expired subscription', async () => {
    const { askCoach } = await createOwner('lapsed');
    await expect(askCoach()).rejects.toMatchObject({
      code: 'subscriptionRequired',
    });
  });

  it.each([
    [
      'an oversized message',
      { message: 'a'.repeat(MAX_COACH_MESSAGE_LENGTH + 1) },
    ],
    ['a blank message', { message: ' \n' }],
    ['an unknown timeZone', { timeZone: 'Mars/Olympus' }],
  ])('rejects %s', async (_, overrides) => {
    const { askCoach } = await createOwner('puppy');
    await expect(askCoach(overrides)).rejects.toMatchObject({
      code: 'invalidRequest',
    });
  });

  it('rejects the first call over the rate limit', async () => {
    const { uid, askCoach } = await createOwner();
    await firestore
      .collection(getCollectionPath(uid, 'rateLimits'))
      .doc(COACH_RATE_LIMIT.name)
      .set({
        callCount: COACH_RATE_LIMIT.maxCallCount - 1,
        windowEndsAt: Date.now() + COACH_RATE_LIMIT.windowSec * 1000,
      });
    await askCoach();
    await expect(askCoach()).rejects.toMatchObject({ code: 'rateLimited' });
  });
});

describe('saveTurn', () => {
  it('writes nothing once the tombstone exists', async () => {
    const { uid, readMessages } = await createOwner();
    await firestore.doc(getTombstonePath(uid)).set({ deletedAt: Date.now() });
    await expect(
      saveTurn(firestore, uid, {
        question: { id: 'question-1', createdAt: 1 },
        reply: { id: 'reply-1', createdAt: 2 },
      }),
    ).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await readMessages()).toEqual([]);
  });
});
