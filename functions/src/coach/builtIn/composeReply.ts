import {
  buildChartPoints,
  describeEmergency,
  describePlanReason,
  describePlanTarget,
  describeRedFlag,
  describeWeeklySummary,
  type CoachAttachment,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { routeMessage } from '../routing';
import type { OwnerMessage, ReplyContent } from '../types';

export function composeReply(
  { dog, plan, insights, recentSessions }: CoachContext,
  { message }: OwnerMessage,
): ReplyContent {
  const { safety, questions } = routeMessage(message, { dogName: dog.name });
  const [redFlag] = safety.redFlags;
  const reason = safety.isEmergency
    ? describeEmergency(dog.name)
    : redFlag && describeRedFlag(redFlag, dog.name);
  const attachments: CoachAttachment[] = [{ kind: 'guide', guideId: 'method' }];
  if (insights.latestSession) {
    const { id, date } = insights.latestSession;
    attachments.unshift(
      { kind: 'chart', points: buildChartPoints(dog, recentSessions) },
      { kind: 'session', sessionId: id, date },
    );
  }
  return {
    text: `${describeWeeklySummary(insights.weeklySummary, dog.name)}\n\nNext up is ${describePlanTarget(plan)}. ${describePlanReason(plan.reasonCode, dog.name)}`,
    topics: questions.map(({ topic }) => topic),
    ...(reason && { vetAdvice: { reason, isEmergency: safety.isEmergency } }),
    followUps: ['What’s the next session?', 'Which signs should I watch for?'],
    attachments,
    state: { answerIds: [] },
  };
}
