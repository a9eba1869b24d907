import type { CoachRequest, CoachResponse } from '@doorstep/core';
import { HttpsError, type CallableFunction } from 'firebase-functions/v2/https';
import { assertPaidAccess } from '../billing/paidAccess';
import { createCallable } from '../callable/createCallable';
import type { RateLimit } from '../callable/rateLimit';
import type { Dependencies } from '../dependencies';
import { buildCoachContext } from './context';
import { coachRequestSchema } from './requestSchema';
import { readAccountHistory } from './storage/accountHistory';
import {
  buildTurn,
  readRecentMessages,
  saveTurn,
} from './storage/conversation';
import {
  createSessionCache,
  createSessionFetcher,
} from './storage/sessionCache';
import { writeReply } from './writeReply';

export const COACH_RATE_LIMIT: RateLimit = {
  name: 'coachReply',
  maxCallCount: 60,
  windowSec: 10 * 60,
};

export function createCoachReply(
  dependencies: Dependencies,
): CallableFunction<unknown, Promise<CoachResponse>> {
  const { firestore, getNow, languageModel } = dependencies;
  const sessionCache = createSessionCache(createSessionFetcher(firestore));

  async function handleRequest(
    request: CoachRequest,
    uid: string,
  ): Promise<CoachResponse> {
    const [history, recentMessages] = await Promise.all([
      readAccountHistory(firestore, sessionCache, uid, request.dogId),
      readRecentMessages(firestore, uid, request.dogId),
      assertPaidAccess(dependencies, uid),
    ]);
    const context = buildCoachContext({
      ...history,
      recentMessages,
      currentDate: request.currentDate,
      timeZone: request.timeZone,
    });
    const content = await writeReply(context, request, { languageModel });
    // Server clocks can differ, and the conversation is ordered by `createdAt`.
    const createdAt = Math.max(
      getNow(),
      (recentMessages.at(-1)?.createdAt ?? 0) + 1,
    );
    const turn = await saveTurn(
      firestore,
      uid,
      buildTurn(request, content, createdAt),
    );
    if (
      turn.question.dogId !== request.dogId ||
      turn.question.text !== request.message
    ) {
      throw new HttpsError(
        'invalid-argument',
        `requestId ${request.requestId} was used for a different message`,
      );
    }
    // The callable protocol would encode each undefined field as null.
    return JSON.parse(JSON.stringify(turn));
  }

  return createCallable(dependencies, {
    schema: coachRequestSchema,
    rateLimit: COACH_RATE_LIMIT,
    options: { memory: '512MiB' },
    handleRequest,
  });
}
