import type { CoachTopic } from '@doorstep/core';
import type { CoachContext } from '../context';
import { GUIDANCE } from '../guidance';
import type { TopicPriors } from '../routing';
import { matchesWords } from './text';

/** For a kind of dog that neither the profile nor the message names. */
const PROFILE_MISMATCH_FACTOR = 0.1;
const PROFILE_MATCH_FACTOR = 2;
const RELATED_TOPIC_FACTOR = 1.5;
const ACTIVE_TOPIC_FACTOR = 3;
const REFERENCED_TOPIC_FACTOR = 40;

const BACK_REFERENCES = [
  // Later in a message, a pronoun usually refers to the message itself.
  /^(\w+ ){0,3}(that|thats|those|they|them)\b/,
  /^((and|so|ok) )?(is|does|will|would|wont|could) it\b( \w+){1,2}\W*$/,
  /^(but|even|still) /,
  / (though|tho|instead)\W*$/,
];

/** True for a message such as "would that help?", whose subject is in the previous turn. */
export function hasBackReference(normalizedText: string): boolean {
  return BACK_REFERENCES.some(pattern => pattern.test(normalizedText));
}

function computeProfilePriors(
  { dog, plan, insights }: CoachContext,
  normalizedText: string,
): TopicPriors {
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
    'professional-help':
      plan.isPaused || insights.sustainedDecline ? PROFILE_MATCH_FACTOR : 1,
    forecast: dog.goalDate ? PROFILE_MATCH_FACTOR : 1,
  };
}

/** Weighs topics by the dog’s profile and by `activeTopic`, the subject of the previous reply. */
export function computeTopicPriors(
  context: CoachContext,
  normalizedText: string,
  activeTopic?: CoachTopic,
): TopicPriors {
  const priors = computeProfilePriors(context, normalizedText);
  if (activeTopic) {
    for (const topic of GUIDANCE[activeTopic].relatedTopics) {
      priors[topic] = (priors[topic] ?? 1) * RELATED_TOPIC_FACTOR;
    }
    priors[activeTopic] = hasBackReference(normalizedText)
      ? REFERENCED_TOPIC_FACTOR
      : ACTIVE_TOPIC_FACTOR;
  }
  return priors;
}
