import type { CoachContext } from '../context';
import type { Elaboration } from '../guidance/types';
import type { RoutedQuestion } from '../routing';
import type { Continuity } from './continuity';
import { resolveCoverQuestion } from './coverQuestion';
import { resolveFollowUp } from './followUpQuery';
import { resolveIllnessReport } from './illnessReport';
import { resolveSharedAbsence } from './otherDogs';
import { findTopicOverride, isTopicPlausible } from './topicOverrides';
import { findTransitionTopic } from './topicTransitions';
import type { Query } from './types';

interface ConversationState {
  /** The last answered query of any date, apart from small talk. */
  previousQuery?: Query;
  continuity?: Continuity;
}

const MIN_CONTINUITY_SIGNAL_COUNT = 2;

/** Asks for a judgment of whatever the previous turn was about. */
const BARE_EVALUATION =
  /^((so|but|and) )?((is|was) (that|this|it) (ok(ay)?|alright|fine|good|bad|awful|terrible|wrong|normal|safe|serious|a problem)( of me)?|should i (worry|be (worried|concerned)))\W*$/;
const CONFIRMATION_REQUEST =
  /^((so|but|and) )?(even|not even|is|isnt|was|are|do|does|did|can|could|should|will|would)\b/;
const OBJECTION = /^(but|why|who says)\b|\b(tho(ugh)?|they say|worked for)\b/;
const ASSENT = /^(ok(ay)?|alright|right|fine|cool)\b[^?]*$/;
const INTENTION = /\b(ill|(i|we) will)\b/;

function isAcknowledgment({ text, topic }: Query): boolean {
  return ASSENT.test(text) && (topic === 'small-talk' || INTENTION.test(text));
}

function continuesTopic(
  { text }: Query,
  { topic, isConfident, isGeneric, nearestTopics }: RoutedQuestion,
  continuity: Continuity,
): boolean {
  if (BARE_EVALUATION.test(text)) {
    return true;
  }
  // A possible report that the dog is unwell is answered or clarified, never read as a follow-up.
  if (topic === 'urgent-safety' && topic !== continuity.query.topic) {
    return false;
  }
  if (isGeneric || isConfident) {
    return isGeneric;
  }
  const signals = [
    continuity.hasBackReference,
    continuity.matchesAnswer,
    continuity.repeatsWord,
    continuity.isFragment,
    nearestTopics.includes(continuity.query.topic),
  ];
  return signals.filter(Boolean).length >= MIN_CONTINUITY_SIGNAL_COUNT;
}

/** Returns nothing for a request to confirm the answer, which is then restated. */
function selectElaboration(normalizedText: string): Elaboration | undefined {
  if (CONFIRMATION_REQUEST.test(normalizedText)) {
    return undefined;
  }
  return OBJECTION.test(normalizedText) ? 'reason' : 'more';
}

/** Keeps the previous topic, and also the previous answer unless the wording selects another. */
function continueQuery(query: Query, continuity: Continuity): Query {
  return continuity.matchesAnswer || query.durationSec || query.period
    ? { ...query, topic: continuity.query.topic }
    : {
        ...continuity.query,
        elaboration: selectElaboration(query.text),
        isFollowUp: true,
      };
}

function resolveRoutedTopic(
  query: Query,
  question: RoutedQuestion,
  continuity?: Continuity,
): Query | undefined {
  const isConfident = question.isConfident && isTopicPlausible(query);
  const override = findTopicOverride(query, isConfident);
  if (override) {
    return { ...query, topic: override };
  }
  if (!isConfident && isAcknowledgment(query)) {
    return { ...query, topic: 'small-talk' };
  }
  if (
    continuity &&
    continuesTopic(query, { ...question, isConfident }, continuity)
  ) {
    return continueQuery(query, continuity);
  }
  return isConfident ? query : undefined;
}

/** Reads `query` in its conversation. The first rule that applies decides; none does for an unclear question. */
export function resolveQuery(
  context: CoachContext,
  query: Query,
  question: RoutedQuestion,
  { previousQuery, continuity }: ConversationState,
): Query | undefined {
  const transitionTopic = findTransitionTopic(query, previousQuery);
  return (
    resolveIllnessReport(query) ??
    resolveSharedAbsence(context, question.text) ??
    resolveCoverQuestion(context, query, previousQuery) ??
    resolveFollowUp(query, previousQuery) ??
    (transitionTopic && { ...query, topic: transitionTopic }) ??
    resolveRoutedTopic(query, question, continuity)
  );
}
