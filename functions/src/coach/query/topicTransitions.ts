import type { CoachTopic } from '@doorstep/core';
import { matchesWords } from './text';
import type { Query } from './types';

interface TopicTransition {
  previousTopics: readonly CoachTopic[];
  pattern: RegExp;
  topic: CoachTopic;
}

const PLAN_TOPICS: readonly CoachTopic[] = ['next-session', 'plan-reason'];

/** Phrases that select a topic only after certain others. */
const TOPIC_TRANSITIONS: readonly TopicTransition[] = [
  {
    previousTopics: ['medication', 'calming-products'],
    pattern:
      /(double|halve|increase|stop|mix|combine) (it|them|that|up)\b|give \w+ (more|less|another|half|two|extra)|how (much|many)\b(\W*$|.* give)|wean|side effect/,
    topic: 'medication',
  },
  {
    previousTopics: ['medication'],
    pattern:
      /sleep|dopey|drowsy|groggy|wobbly|every day|daily|before (a |the )?session/,
    topic: 'medication',
  },
  {
    previousTopics: PLAN_TOPICS,
    pattern:
      /which (one|should|do)|if i (pick|choose)|(that|it|seem|feel|sound)s? (\w+ ){0,2}(too (much|long|hard|big)|a lot|big (jump|step))|why (so|only) /,
    topic: 'plan-reason',
  },
  {
    previousTopics: PLAN_TOPICS,
    pattern:
      /boring|too (easy|short|little)|(obviously|clearly) fine|is that (all|it)\b/,
    topic: 'go-faster',
  },
  {
    previousTopics: ['departure-cues'],
    pattern: /how (many times|often) .*\b(it|that|this)\b/,
    topic: 'departure-cues',
  },
  {
    previousTopics: ['sitters-and-daycare'],
    pattern:
      /(find|choose|pick|afford) (\w+ ){0,2}(one|that|it)\b|(that|it) make (him|her)/,
    topic: 'sitters-and-daycare',
  },
  {
    previousTopics: ['forecast'],
    pattern: /the gap|in the meantime|(until|till?) then/,
    topic: 'must-leave',
  },
  {
    previousTopics: ['last-session', 'progress-summary', 'pattern'],
    pattern:
      /should i (worry|be (worried|concerned))( about (that|it|this))?\W*$|is that (bad|normal)\W*$/,
    topic: 'regression',
  },
  {
    previousTopics: ['professional-help', 'senior'],
    pattern:
      /in the meantime|(until|till?) then|while (i|we) wait|(we|weve|s?he|s?hes) .{0,12}appointment|what (should|do) (i|we) (take|bring)/,
    topic: 'professional-help',
  },
  {
    previousTopics: ['neighbours'],
    pattern: /what (do|should|can) i (write|say|put)\W*$/,
    topic: 'neighbours',
  },
  {
    previousTopics: ['best-duration', 'regression', 'progress-summary'],
    pattern: /(get|be|go) back (to|there)|bounce back/,
    topic: 'forecast',
  },
];

export function findTransitionTopic(
  { text }: Query,
  previous?: Query,
): CoachTopic | undefined {
  return TOPIC_TRANSITIONS.find(
    ({ previousTopics, pattern }) =>
      previous &&
      previousTopics.includes(previous.topic) &&
      matchesWords(pattern, text),
  )?.topic;
}
