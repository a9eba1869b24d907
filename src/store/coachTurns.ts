import {
  toLocalDate,
  type CoachMessage,
  type CoachReply,
} from '@doorstep/core';
import type { AccountStore } from './accountStore';
import { getCoachMessages } from './coachMessages';
import { getCoachOutbox, type OutboxQuestion } from './coachOutbox';
import { createId } from './createId';

export interface CoachTurn {
  question: OutboxQuestion;
  /** Absent while the question is pending or failed. */
  reply?: CoachReply;
}

export type QuestionInput = Pick<
  OutboxQuestion,
  'dogId' | 'text' | 'sessionId' | 'askedOn'
>;

export function isPendingTurn({ question, reply }: CoachTurn): boolean {
  return reply === undefined && question.errorCode === undefined;
}

/** Pending turns come first, because the server will store them after every other. */
function compareNewestFirst(first: CoachTurn, second: CoachTurn): number {
  return (
    Number(isPendingTurn(second)) - Number(isPendingTurn(first)) ||
    second.question.createdAt - first.question.createdAt
  );
}

/** Pairs each question with its reply, newest first. */
export function buildTurns(
  messages: ReadonlyMap<string, CoachMessage>,
  outboxQuestions: readonly OutboxQuestion[],
): CoachTurn[] {
  const turns = new Map<string, CoachTurn>(
    outboxQuestions.map(question => [question.id, { question }]),
  );
  const replies = [...messages.values()].filter(
    message => message.role === 'coach',
  );
  for (const reply of replies) {
    const question = messages.get(reply.questionId);
    if (question?.role === 'user') {
      turns.set(question.id, { question, reply });
    }
  }
  return [...turns.values()].sort(compareNewestFirst);
}

/** Stores `input` as the newest, pending turn. An identical unanswered question keeps its id. */
export function enqueueQuestion(
  store: AccountStore,
  { dogId, text, sessionId, askedOn }: QuestionInput,
  now: number,
): OutboxQuestion {
  const outbox = getCoachOutbox(store);
  const unanswered = outbox.getAllRows().filter(row => row.dogId === dogId);
  const duplicate = unanswered.find(
    row => row.text === text && row.sessionId === sessionId,
  );
  const earlierMessages = [
    ...getCoachMessages(store, dogId).getAllRows(),
    ...unanswered,
  ];
  const question: OutboxQuestion = {
    id: duplicate?.id ?? createId(),
    dogId,
    role: 'user',
    text,
    sessionId,
    askedOn: askedOn ?? toLocalDate(now),
    // This device's clock can be behind the server's.
    createdAt: Math.max(
      now,
      ...earlierMessages.map(({ createdAt }) => createdAt + 1),
    ),
  };
  outbox.putRows([question]);
  return question;
}
