import { parseCoachMessage, toLocalDate } from '@doorstep/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  ApiError,
  describeApiError,
  type ApiErrorCode,
} from '../../api/ApiError';
import { useServices } from '../../services/Services';
import { saveCoachMessages } from '../../store/coachMessages';
import {
  getCoachOutbox,
  markQuestionFailed,
  type OutboxQuestion,
} from '../../store/coachOutbox';
import { enqueueQuestion, type QuestionInput } from '../../store/coachTurns';
import { usePaidAccess } from '../billing/usePaidAccess';
import { useAccount } from '../useAccount';
import { useApiMutation } from '../useApiMutation';
import { useAuthSession } from '../useAuthSession';

const MUTATION_KEY = ['coachReply'];
/** A sync without valid credentials fails with `permissionDenied`. */
const ACCESS_ERROR_CODES: readonly ApiErrorCode[] = [
  'unauthenticated',
  'permissionDenied',
  'subscriptionRequired',
];

export type SendQuestion = (input: QuestionInput) => void;

/** True after a restart interrupted `question`, or once access is restored. Other failures need a retry. */
function shouldResume(
  { errorCode }: OutboxQuestion,
  hasAccess: boolean,
): boolean {
  return (
    errorCode === undefined ||
    (hasAccess && ACCESS_ERROR_CODES.includes(errorCode))
  );
}

/**
 * Returns the function that sends or retries a question. The result is written
 * to the store, so it does not depend on the caller staying mounted.
 */
export function useSendQuestion(): SendQuestion {
  const { backend, clock } = useServices();
  const { store, sync } = useAccount();
  const { isSignInRequired } = useAuthSession();
  const hasPaidAccess = usePaidAccess();
  const queryClient = useQueryClient();
  const outbox = getCoachOutbox(store);

  async function requestReply({
    id,
    dogId,
    text,
    sessionId,
    askedOn,
  }: OutboxQuestion): Promise<void> {
    if (isSignInRequired) {
      throw new ApiError('unauthenticated', 'Firebase has no signed-in user');
    }
    if (!hasPaidAccess) {
      throw new ApiError('subscriptionRequired', 'no subscription is active');
    }
    await sync.syncNow();
    // The sync can outlast the timeout, after which the owner can withdraw the question.
    if (!outbox.getRow(id)) {
      return;
    }
    const { question, reply } = await backend.coach.requestReply({
      requestId: id,
      dogId,
      message: text,
      sessionId,
      askedOn,
      currentDate: toLocalDate(clock.getNow()),
      timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    });
    saveCoachMessages(store, dogId, [question, reply].map(parseCoachMessage));
    AccessibilityInfo.announceForAccessibility('Your coach has replied.');
  }

  const { mutate } = useApiMutation(requestReply, {
    mutationKey: MUTATION_KEY,
    onError(error, { id }) {
      markQuestionFailed(store, id, error.code);
      AccessibilityInfo.announceForAccessibility(describeApiError(error));
    },
  });

  function startRequest(question: OutboxQuestion): void {
    const activeRequestCount = queryClient.isMutating({
      mutationKey: MUTATION_KEY,
      predicate: ({ state }) =>
        (state.variables as OutboxQuestion).id === question.id,
    });
    if (activeRequestCount === 0) {
      mutate(question);
    }
  }

  function sendQuestion(input: QuestionInput): void {
    startRequest(enqueueQuestion(store, input, clock.getNow()));
  }

  const hasAccess = hasPaidAccess && !isSignInRequired;
  const resumeQuestions = useEffectEvent(() =>
    outbox
      .getAllRows()
      .filter(question => shouldResume(question, hasAccess))
      .sort((first, second) => first.createdAt - second.createdAt)
      .forEach(sendQuestion),
  );
  useEffect(() => resumeQuestions(), [hasAccess]);

  return sendQuestion;
}
