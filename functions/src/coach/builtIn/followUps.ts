import type { CoachTopic } from '@doorstep/core';
import type { Facts } from '../facts';
import { GUIDANCE } from '../guidance';
import type { StoredReply } from '../types';
import type { Section } from './answerQuery';
import { renderTemplates } from './templates';

const FOLLOW_UP_COUNT = 3;
const DEFAULT_TOPICS: readonly CoachTopic[] = [
  'next-session',
  'progress-summary',
  'reading-signs',
  'must-leave',
  'forecast',
  'session-frequency',
];

export function listTopicQuestions(
  topics: readonly CoachTopic[],
  facts: Facts,
): string[] {
  return topics.flatMap(topic =>
    renderTemplates(GUIDANCE[topic].question, facts).slice(0, 1),
  );
}

/** Offers one more question on the topic, then related topics, omitting what was answered today. */
export function selectFollowUps(
  sections: readonly [Section, ...Section[]],
  sameDayReplies: readonly StoredReply[],
): string[] {
  const [{ query, facts }] = sections;
  const { answers, relatedTopics } = GUIDANCE[query.topic];
  const usedAnswerIds = [
    ...sections.map(section => section.answerId),
    ...sameDayReplies.flatMap(reply => reply.state.answerIds),
  ];
  const usedTopics = [
    ...sections.map(section => section.query.topic),
    ...sameDayReplies.flatMap(reply => reply.topics),
  ];
  const answerQuestions = Object.entries(answers)
    .filter(([key]) => !usedAnswerIds.includes(`${query.topic}.${key}`))
    .flatMap(([, answer]) => renderTemplates(answer.question, facts));
  const topics = new Set<CoachTopic>([
    ...(facts.needsVet ? (['professional-help'] as const) : []),
    ...relatedTopics,
    ...DEFAULT_TOPICS,
  ]);
  return [
    ...answerQuestions.slice(0, 1),
    ...listTopicQuestions(
      [...topics].filter(topic => !usedTopics.includes(topic)),
      facts,
    ),
  ].slice(0, FOLLOW_UP_COUNT);
}
