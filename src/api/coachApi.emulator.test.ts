import { randomUUID } from 'node:crypto';
import {
  computeInsights,
  computePlan,
  parseCoachMessage,
  SUGGESTED_QUESTIONS,
  toLocalDate,
} from '@doorstep/core';
import { createTestAccount } from '../../dev/server/testAccount';

const currentDate = toLocalDate(Date.now());

describe.each(['steady', 'rescue'])('with the %s login', loginId => {
  let account;
  let progress;

  async function readRecords(collectionName) {
    const changes = await account.backend.sync.readChanges(
      account.uid,
      collectionName,
      0,
    );
    return changes.map(({ record }) => record);
  }

  function requestReply(message) {
    return account.backend.coach.requestReply({
      requestId: randomUUID(),
      dogId: progress.dog.id,
      message,
      currentDate,
      timeZone: 'UTC',
    });
  }

  beforeAll(async () => {
    account = await createTestAccount(loginId);
    const [dog] = await readRecords('dogs');
    const sessions = await readRecords('sessions');
    progress = {
      dog,
      plan: computePlan(dog, sessions),
      insights: computeInsights(dog, sessions, currentDate),
    };
  });

  afterAll(() => account.closeClients());

  it.each(Object.keys(SUGGESTED_QUESTIONS))(
    'answers the suggested %s question on that topic',
    async topic => {
      const { reply } = await requestReply(
        SUGGESTED_QUESTIONS[topic](progress),
      );
      expect(reply.topics).toEqual([topic]);
    },
  );

  it('reads the page before createdBefore, newest first', async () => {
    const { question, reply } = await requestReply('Hello');
    const laterResponse = await requestReply('Thanks');
    const documents = await account.backend.coach.readMessages({
      uid: account.uid,
      dogId: progress.dog.id,
      maxCount: 2,
      createdBefore: laterResponse.question.createdAt,
    });
    expect(documents.map(parseCoachMessage)).toEqual(
      [reply, question].map(parseCoachMessage),
    );
  });
});
