import type { CoachContext } from '../context';
import { buildFacts } from '../facts';
import { findAskedSession } from '../facts/sessionFacts';
import { UNCLEAR_TEXTS } from '../guidance/commonText';
import {
  hasSafetyConcern,
  type Interpretation,
} from '../query/interpretMessage';
import { toSingleDay } from '../query/periods';
import type { Query } from '../query/types';
import type { ReplyContent } from '../types';
import { answerQuery, type Section } from './answerQuery';
import { selectAttachments } from './attachments';
import { listTopicQuestions, selectFollowUps } from './followUps';
import { formatReplyText } from './replyText';
import { renderTemplates } from './templates';
import { selectRecordedVetAdvice, selectReportedVetAdvice } from './vetAdvice';

function answerQueries(
  context: CoachContext,
  { queries, safety }: Interpretation,
): Section[] {
  const sections: Section[] = [];
  let previousText = context.sameDayReplies.map(reply => reply.text).join(' ');
  for (const query of queries) {
    const section = answerQuery(
      query,
      buildFacts(context, query, safety),
      previousText,
    );
    if (section.answerId !== sections[0]?.answerId) {
      sections.push(section);
      previousText = [previousText, section.lead, section.detail].join(' ');
    }
  }
  return sections;
}

/** Records which day a session answer covered, so that "and the day before?" can follow it. */
function setAnsweredPeriod(context: CoachContext, query: Query): Query {
  const session =
    query.topic === 'last-session'
      ? findAskedSession(context, query)
      : undefined;
  return session ? { ...query, period: toSingleDay(session.date) } : query;
}

function composeClarification(
  context: CoachContext,
  { safety, nearestTopics }: Interpretation,
): ReplyContent {
  const facts = buildFacts(context, { topic: 'off-topic', text: '' }, safety);
  const texts = renderTemplates(UNCLEAR_TEXTS, facts);
  const unclearCount = context.sameDayReplies.filter(
    ({ topics }) => topics.length === 0,
  ).length;
  return {
    text: texts[unclearCount % texts.length] ?? '',
    topics: [],
    followUps: listTopicQuestions(nearestTopics, facts),
    attachments: [],
    state: { date: context.currentDate, answerIds: [] },
  };
}

function composeAnswer(
  context: CoachContext,
  sections: readonly [Section, ...Section[]],
): ReplyContent {
  const [{ facts }] = sections;
  // Nothing may distract from an emergency or crisis answer.
  const { isUrgent } = facts;
  const { query } = (isUrgent ? undefined : sections[1]) ?? sections[0];
  return {
    text: formatReplyText(sections),
    topics: sections.map(section => section.query.topic),
    followUps: isUrgent
      ? []
      : selectFollowUps(sections, context.sameDayReplies),
    attachments: isUrgent ? [] : selectAttachments(context, sections),
    state: {
      date: context.currentDate,
      answerIds: sections.map(section => section.answerId),
      query: setAnsweredPeriod(context, query),
    },
  };
}

/** Writes the built-in reply from the guidance and the dog's facts. */
export function composeReply(
  context: CoachContext,
  interpretation: Interpretation,
): ReplyContent {
  const { safety } = interpretation;
  const [firstSection, ...otherSections] = answerQueries(
    context,
    interpretation,
  );
  const reply = firstSection
    ? composeAnswer(context, [firstSection, ...otherSections])
    : composeClarification(context, interpretation);
  return {
    ...reply,
    state: {
      ...reply.state,
      safety: hasSafetyConcern(safety) ? safety : undefined,
    },
    vetAdvice:
      selectReportedVetAdvice(context, interpretation) ??
      selectRecordedVetAdvice(context, interpretation),
  };
}
