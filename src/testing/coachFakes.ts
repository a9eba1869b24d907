import {
  toTimestamp,
  type CoachReply,
  type CoachRequest,
  type CoachResponse,
} from '@doorstep/core';

const FIRST_MESSAGE_AT = toTimestamp('2026-04-01', '09:00');
const TURN_INTERVAL_MS = 1_000;

export function buildCoachResponse(
  {
    requestId = 'question-1',
    dogId = 'dog-1',
    message = 'How are we doing?',
  }: Partial<CoachRequest> = {},
  { createdAt = FIRST_MESSAGE_AT, ...replyOverrides }: Partial<CoachReply> = {},
): CoachResponse {
  return {
    question: { id: requestId, dogId, role: 'user', text: message, createdAt },
    reply: {
      id: `reply-${requestId}`,
      dogId,
      role: 'coach',
      questionId: requestId,
      text: `Reply to: ${message}`,
      topics: [],
      followUps: [],
      attachments: [],
      createdAt: createdAt + 1,
      ...replyOverrides,
    },
  };
}

/** A server that answers every question with "Reply to: …" and has no stored messages. */
export function createCoachFakes() {
  let createdAt = FIRST_MESSAGE_AT;
  return {
    services: {},
    backend: {
      coach: {
        requestReply: jest.fn(async (request: CoachRequest) => {
          createdAt += TURN_INTERVAL_MS;
          return buildCoachResponse(request, { createdAt });
        }),
        readMessages: jest.fn(async () => []),
      },
    },
  };
}
