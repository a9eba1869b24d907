import type { CoachTopic } from '@doorstep/core';
import { matchesWords } from './text';
import type { Query } from './types';

interface TopicOverride {
  topic: CoachTopic;
  pattern: RegExp;
  /** The reference that the question must contain. */
  reference: 'sessionId' | 'period' | 'deadline' | 'durationSec';
  /** The confidently routed topics that it replaces. Omitted, it replaces any. */
  replaces?: readonly CoachTopic[];
}

/** Topics about the log, which share most of their vocabulary. */
const HISTORY_TOPICS: readonly CoachTopic[] = [
  'progress-summary',
  'next-session',
  'last-session',
  'pattern',
  'regression',
  'session-frequency',
];

/** What a session, date or duration in the question implies. */
const REFERENCE_OVERRIDES: readonly TopicOverride[] = [
  {
    topic: 'last-session',
    reference: 'sessionId',
    pattern: /this session|what happened/,
  },
  {
    topic: 'last-session',
    reference: 'sessionId',
    pattern: /what|how|when|tell/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'forecast',
    reference: 'deadline',
    pattern: /by /,
    replaces: ['max-time-alone', 'go-faster'],
  },
  {
    topic: 'forecast',
    reference: 'durationSec',
    pattern: /when (can|could|will|might|would)|how long (until|till|before)/,
    replaces: ['must-leave', 'max-time-alone', 'go-faster', 'best-duration'],
  },
  {
    topic: 'must-leave',
    reference: 'durationSec',
    pattern:
      /(can|could|ok(ay)? (to|if)) (i |we )?(leave|go out|pop out|run out)|(can|could) s?he (handle|manage|cope)|is s?he ready for|is \d+ \w+ (ok|alright|fine) (today|tomorrow|tonight)/,
    replaces: ['max-time-alone', 'go-faster', 'best-duration', 'next-session'],
  },
  {
    topic: 'last-session',
    reference: 'period',
    pattern: /what (happened|went wrong)|how (did|was|were)|what did/,
    replaces: [
      'progress-summary',
      'regression',
      'pattern',
      'small-talk',
      'next-session',
      'missed-days',
      'forecast',
    ],
  },
];

const SESSION_LOG_PATTERN =
  /session|result|log|note|train|practi|absence|how|what|when|did|was/;
const SMALL_TALK_QUESTION_PATTERN =
  /you|u\b|this|there|who|hello|hey|hi\b|person|human|bot|ok/;

export function findTopicOverride(
  query: Query,
  isConfident: boolean,
): CoachTopic | undefined {
  return REFERENCE_OVERRIDES.find(
    ({ pattern, reference, replaces }) =>
      query[reference] !== undefined &&
      (!replaces || !isConfident || replaces.includes(query.topic)) &&
      matchesWords(pattern, query.text),
  )?.topic;
}

/** False when only an aside, such as "last time" or "morning", selected the topic. */
export function isTopicPlausible({
  topic,
  text,
  period,
  sessionId,
}: Query): boolean {
  switch (topic) {
    case 'last-session':
      return (
        Boolean(period ?? sessionId) || matchesWords(SESSION_LOG_PATTERN, text)
      );
    case 'small-talk':
      return (
        !text.includes('?') || matchesWords(SMALL_TALK_QUESTION_PATTERN, text)
      );
    default:
      return true;
  }
}
