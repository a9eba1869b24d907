import type { CoachTopic } from '@doorstep/core';
import { matchesWords } from './text';
import type { Query } from './types';

interface TopicOverride {
  topic: CoachTopic;
  pattern: RegExp;
  /** The reference that the question must contain. */
  reference?: 'sessionId' | 'period' | 'deadline' | 'durationSec';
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

/** Phrases whose meaning differs from that of their separate words, which is all that routing weighs. */
const PHRASE_OVERRIDES: readonly TopicOverride[] = [
  {
    topic: 'how-it-works',
    pattern: /why does s?he (bark|howl|cry|whine) when (i|we) (leave|go)/,
  },
  {
    topic: 'app-help',
    pattern: /(send|share|email) .{0,20}(to|with) (my|the|our) (vet|trainer)/,
  },
  {
    topic: 'best-duration',
    pattern: /new (record|best)|milestone/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'departure-cues',
    pattern:
      /what are the (six |6 )?levels|fine with (the |my )?(keys|shoes|handle)/,
  },
  {
    topic: 'distress-during-session',
    pattern:
      /(the second|the moment|as soon as) i (shut|close) the (front )?door/,
  },
  {
    topic: 'forecast',
    pattern:
      /(reach|hit|make|meet|on track for) (our|my|the) goal|how many more (days|sessions|weeks)/,
  },
  {
    topic: 'max-time-alone',
    pattern:
      /(what|how long) can (s?he (handle|manage|be left|be alone)|i leave (him|her|he))( for| alone)? (right now|now|at the moment|today)/,
  },
  { topic: 'must-leave', pattern: /plan cover/ },
  {
    topic: 'next-session',
    pattern: /how long (does|is) (a|each|the) session/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'pattern',
    pattern: /my notes|last (bark|howl|whine|pace|pant|drool)/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'plan-reason',
    pattern:
      /^why (do you suggest (level )?\d|is this the plan|is (today|tomorrow) (longer|shorter))|unpause/,
  },
  {
    topic: 'plateau',
    pattern: /(am i|are we) doing (something |it |this |anything )?wrong/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'professional-help',
    pattern: /afford (a|the) (vet|behaviou?rist|trainer)/,
  },
  {
    topic: 'professional-help',
    pattern:
      /(could|might|is) (it|s?he) (be )?(in pain|pain|ill|sick|medical|(his|her) (hips?|teeth|back|joints|stomach))/,
    replaces: [...HISTORY_TOPICS, 'is-it-separation-anxiety'],
  },
  {
    topic: 'progress-summary',
    pattern: /normal (speed|pace|progress)|are we (slow|behind)/,
  },
  {
    topic: 'progress-summary',
    pattern:
      /better or worse|worse or better|(is s?he|are we) doing (ok|well|alright)|whats going on with|our streak|how many (sessions have|bad|hard|calm|good)/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'regression',
    pattern: /how (long|quickly|fast) did .{0,20}(bounce back|recover)/,
  },
  {
    topic: 'reading-signs',
    pattern:
      /(what|how) (do|should) i (log|rate|score)(?! (in|out|on|a|an)\b)|is \w+ing always bad/,
  },
  { topic: 'regression', pattern: /when did .{0,30}(wrong|downhill|struggl)/ },
  {
    topic: 'regression',
    pattern:
      /(ruin|undo)\w* (everything|it all|all)|going backward|set us back/,
    replaces: HISTORY_TOPICS,
  },
  {
    topic: 'session-frequency',
    pattern: /(today|tomorrow|day) off|rest day|skip (today|tomorrow|tonight)/,
    replaces: HISTORY_TOPICS,
  },
];

/** What a session, date or duration in the question implies. */
const REFERENCE_OVERRIDES: readonly TopicOverride[] = [
  { topic: 'last-session', reference: 'sessionId', pattern: /this session/ },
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
  return [...PHRASE_OVERRIDES, ...REFERENCE_OVERRIDES].find(
    ({ pattern, reference, replaces }) =>
      (!reference || query[reference] !== undefined) &&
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
