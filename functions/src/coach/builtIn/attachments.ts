import {
  buildChartPoints,
  type CoachAttachment,
  type GuideId,
  type Session,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { findAskedSession } from '../facts/sessionFacts';
import { GUIDANCE } from '../guidance';
import type { AttachmentSource } from '../guidance/types';
import type { Section } from './answerQuery';

const MIN_CHART_POINT_COUNT = 3;
/** A chart, guide or easier target is not attached again within this many replies. */
const ATTACHMENT_INTERVAL = 3;

function linkSession(session?: Session): CoachAttachment | undefined {
  return (
    session && { kind: 'session', sessionId: session.id, date: session.date }
  );
}

function buildAttachment(
  source: AttachmentSource,
  context: CoachContext,
  { query }: Section,
): CoachAttachment | undefined {
  const { dog, countedSessions, recentSessions, plan, paceSuggestion } =
    context;
  switch (source) {
    case 'chart':
      return recentSessions.length < MIN_CHART_POINT_COUNT
        ? undefined
        : {
            kind: 'chart',
            points: buildChartPoints(dog, countedSessions).slice(
              -recentSessions.length,
            ),
          };
    case 'askedSession':
      return linkSession(findAskedSession(context, query));
    case 'bestSession':
      return linkSession(context.insights.bestTime?.session);
    case 'easierTarget':
      return paceSuggestion && !context.openSession
        ? {
            kind: 'easierTarget',
            targetSec: paceSuggestion.targetSec,
            plannedSec: plan.currentAbsenceSec,
          }
        : undefined;
  }
}

function selectGuideId({ query, facts }: Section): GuideId | undefined {
  if (
    query.topic === 'new-rescue' &&
    (facts.isInFirstDays || facts.isInFirstWeeks)
  ) {
    return facts.isInFirstDays ? 'rescueFirstDays' : 'rescueFirstWeeks';
  }
  return GUIDANCE[query.topic].guideId;
}

function getAttachmentKey(attachment: CoachAttachment): string {
  switch (attachment.kind) {
    case 'chart':
      return `chart ${attachment.points.at(-1)?.sessionId}`;
    case 'session':
      return `session ${attachment.sessionId}`;
    case 'guide':
      return `guide ${attachment.guideId}`;
    case 'easierTarget':
      return `easierTarget ${attachment.targetSec}`;
  }
}

export function selectAttachments(
  context: CoachContext,
  sections: readonly Section[],
): CoachAttachment[] {
  const candidates = sections.flatMap((section): CoachAttachment[] => {
    const guideId = selectGuideId(section);
    return [
      ...(section.attachments ?? []).flatMap(
        source => buildAttachment(source, context, section) ?? [],
      ),
      ...(guideId ? [{ kind: 'guide' as const, guideId }] : []),
    ];
  });
  const attachmentsByKey = new Map(
    candidates.map(attachment => [getAttachmentKey(attachment), attachment]),
  );
  context.sameDayReplies
    .slice(-ATTACHMENT_INTERVAL)
    .flatMap(reply => reply.attachments)
    .filter(({ kind }) => kind !== 'session')
    .forEach(attachment =>
      attachmentsByKey.delete(getAttachmentKey(attachment)),
    );
  return [...attachmentsByKey.values()];
}
