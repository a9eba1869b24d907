import type { CoachTopic } from '@doorstep/core';
import { matchesWords } from './text';
import type { Query } from './types';

interface TopicOverride {
  topic: CoachTopic;
  pattern: RegExp;
  /** The reference that the question must contain. */
  reference?: 'sessionId' | 'period' | 'durationSec';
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

/** Routing weighs words only. These rules add what a parsed reference or an exact phrase implies. */
const TOPIC_OVERRIDES: readonly TopicOverride[] = [
  { topic: 'last-session', reference: 'sessionId', pattern: /this session/ },
  {
    topic: 'plan-reason',
    pattern: /^why (do you suggest (level )?\d|is this the plan)/,
  },
  {
    topic: 'forecast',
    pattern: /(reach|hit|make|meet|on track for) (our|my|the) goal/,
  },
  { topic: 'must-leave', pattern: /plan cover/ },
  { topic: 'departure-cues', pattern: /what are the (six |6 )?levels/ },
  {
    topic: 'progress-summary',
    pattern:
      /better or worse|worse or better|(is s?he|are we) doing (ok|well|alright)|our streak|how many sessions have/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'best-duration',
    pattern: /new (record|best)/,
    replaces: HISTORY_TOPICS,
  },
  { topic: 'pattern', pattern: /my notes/, replaces: HISTORY_TOPICS },
  {
    topic: 'regression',
    pattern: /(ruin|undo)\w* (everything|it all|all)|going backward/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'session-frequency',
    pattern: /(today|tomorrow|day) off|rest day|skip (today|tomorrow|tonight)/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'max-time-alone',
    pattern:
      /(what|how long) can (s?he (handle|manage|be left|be alone)|i leave (him|her|he))( for| alone)? (right now|now|at the moment|today)/,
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
      /(can|could|ok(ay)? (to|if)) (i |we )?(leave|go out|pop out|run out)|(can|could) s?he (handle|manage|cope)|is s?he ready for/,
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

export function findTopicOverride(
  query: Query,
  isConfident: boolean,
): CoachTopic | undefined {
  return TOPIC_OVERRIDES.find(
    ({ pattern, reference, replaces }) =>
      (!reference || query[reference] !== undefined) &&
      (!replaces || !isConfident || replaces.includes(query.topic)) &&
      matchesWords(pattern, query.text),
  )?.topic;
}

/** False when only an aside, such as "last time", routed a message to the session log. */
export function isTopicPlausible({
  topic,
  text,
  period,
  sessionId,
}: Query): boolean {
  return (
    topic !== 'last-session' ||
    Boolean(period ?? sessionId) ||
    matchesWords(SESSION_LOG_PATTERN, text)
  );
}
