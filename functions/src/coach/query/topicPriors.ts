import { needsVetReferral } from '@doorstep/core';
import type { CoachContext } from '../context';
import { GUIDANCE } from '../guidance';
import type { TopicPriors } from '../routing';
import type { Continuity } from './continuity';
import { matchesWords } from './text';

/** For a kind of dog that neither the profile nor the message names. */
const PROFILE_MISMATCH_FACTOR = 0.1;
const PROFILE_MATCH_FACTOR = 2;
const RELATED_TOPIC_FACTOR = 1.5;
const ACTIVE_TOPIC_FACTOR = 3;
/** Each of these multiplies `ACTIVE_TOPIC_FACTOR`. */
const BACK_REFERENCE_FACTOR = 13;
const MATCHING_ANSWER_FACTOR = 8;
const REPEATED_WORD_FACTOR = 2;
const FRAGMENT_FACTOR = 2;

function computeProfilePriors(
  context: CoachContext,
  normalizedText: string,
): TopicPriors {
  const { dog, plan } = context;
  const getMismatchFactor = (mention: RegExp): number =>
    matchesWords(mention, normalizedText) ? 1 : PROFILE_MISMATCH_FACTOR;
  const doorFactor =
    plan.nextSessionType === 'predeparture' ? PROFILE_MATCH_FACTOR : 1;
  return {
    puppy:
      dog.ageBand === 'puppy'
        ? PROFILE_MATCH_FACTOR
        : getMismatchFactor(/pup|(week|month)s? old/),
    senior:
      dog.ageBand === 'senior'
        ? PROFILE_MATCH_FACTOR
        : getMismatchFactor(/senior|elderly|older|old (dog|age)|years? old/),
    'new-rescue': dog.isRescue
      ? PROFILE_MATCH_FACTOR
      : getMismatchFactor(/rescue|adopt|shelter/),
    'departure-cues': doorFactor,
    'plan-reason': doorFactor,
    'professional-help': needsVetReferral(context) ? PROFILE_MATCH_FACTOR : 1,
    forecast: dog.goalDate ? PROFILE_MATCH_FACTOR : 1,
  };
}

function computeActiveTopicFactor(continuity: Continuity): number {
  return (
    ACTIVE_TOPIC_FACTOR *
    (continuity.hasBackReference ? BACK_REFERENCE_FACTOR : 1) *
    (continuity.matchesAnswer ? MATCHING_ANSWER_FACTOR : 1) *
    (continuity.repeatsWord ? REPEATED_WORD_FACTOR : 1) *
    (continuity.isFragment ? FRAGMENT_FACTOR : 1)
  );
}

/** Weighs topics by the dog’s profile and by the subject of the previous reply. */
export function computeTopicPriors(
  context: CoachContext,
  normalizedText: string,
  continuity?: Continuity,
): TopicPriors {
  const priors = computeProfilePriors(context, normalizedText);
  if (continuity) {
    for (const topic of GUIDANCE[continuity.query.topic].relatedTopics) {
      priors[topic] = (priors[topic] ?? 1) * RELATED_TOPIC_FACTOR;
    }
    priors[continuity.query.topic] = computeActiveTopicFactor(continuity);
  }
  return priors;
}
