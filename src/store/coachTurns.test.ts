import { createMemoryKeyValueStore } from '../../dev/fakes/memoryKeyValueStore';
import { buildCoachResponse } from '../testing/coachFakes';
import { openAccountStore } from './accountStore';
import {
  evictEarlierMessages,
  getCoachMessages,
  MESSAGE_PAGE_SIZE,
  saveMessagePage,
} from './coachMessages';
import { getCoachOutbox, markQuestionFailed } from './coachOutbox';
import { buildTurns, enqueueQuestion } from './coachTurns';

const DOG_ID = 'dog-1';
const INPUT = { dogId: DOG_ID, text: 'unanswered' };

let store;
beforeEach(() => {
  store = openAccountStore(createMemoryKeyValueStore(), 'user-1');
});

function saveTurn(requestId, createdAt) {
  const response = buildCoachResponse(
    { requestId, message: requestId },
    { createdAt },
  );
  saveMessagePage(store, DOG_ID, Object.values(response));
}

function getQuestionTexts() {
  return buildTurns(
    getCoachMessages(store, DOG_ID).rows.getState(),
    getCoachOutbox(store).getAllRows(),
  ).map(({ question }) => question.text);
}

it('orders a pending question as the newest', () => {
  enqueueQuestion(store, INPUT, 100);
  saveTurn('answered', 200);
  expect(getQuestionTexts()).toEqual(['unanswered', 'answered']);
});

it('keeps a failed question in order when the device clock is behind', () => {
  saveTurn('earlier', 500);
  const { id } = enqueueQuestion(store, INPUT, 100);
  markQuestionFailed(store, id, 'connection');
  saveTurn('later', 600);
  expect(getQuestionTexts()).toEqual(['later', 'unanswered', 'earlier']);
});

it.each([{ dogId: 'dog-2' }, { sessionId: 'session-1' }])(
  'gives the same text a new id for %j',
  difference => {
    const { id } = enqueueQuestion(store, INPUT, 100);
    expect(
      enqueueQuestion(store, { ...INPUT, ...difference }, 100).id,
    ).not.toBe(id);
  },
);

it('ignores a failure that follows the reply', () => {
  const { id } = enqueueQuestion(store, INPUT, 100);
  saveTurn(id, 200);
  markQuestionFailed(store, id, 'connection');
  expect(getCoachOutbox(store).getAllRows()).toEqual([]);
});

it('skips an invalid document in a page', () => {
  const { question, reply } = buildCoachResponse({ message: 'valid' });
  saveMessagePage(store, DOG_ID, [{ id: 'invalid' }, reply, question]);
  expect(getQuestionTexts()).toEqual(['valid']);
});

it('evicts the messages before the latest page', () => {
  for (let index = 0; index <= MESSAGE_PAGE_SIZE / 2; index++) {
    saveTurn(`question-${index}`, index * 10);
  }
  evictEarlierMessages(store, DOG_ID);
  expect(getQuestionTexts().at(-1)).toBe('question-1');
});
