import type { CoachTopic } from '@doorstep/core';
import {
  isGenericText,
  rankTopics,
  scoreText,
  type TextScores,
} from './rankTopics';
import { replaceDogName } from './replaceDogName';
import type { Question } from './splitQuestions';
import type { RoutedQuestion, RouteOptions, TopicPriors } from './types';
import { splitWords } from './words';

export interface ScoredQuestion {
  question: RoutedQuestion;
  probability: number;
}

const MIN_CONFIDENT_PROBABILITY = 0.5;
/** One word can decide the topic of a short message, so it needs a higher probability. */
const MIN_SHORT_MESSAGE_PROBABILITY = 0.7;
const MAX_SHORT_MESSAGE_WORD_COUNT = 8;
const NEAREST_TOPIC_COUNT = 3;

/** Topics that make no sense as a question to tap. */
const UNSUGGESTED_TOPICS: readonly CoachTopic[] = ['small-talk', 'off-topic'];

function scoreQuestion(
  text: string,
  scores: readonly TextScores[],
  priors: TopicPriors,
): ScoredQuestion {
  const { topics, probability, hasEvidence } = rankTopics(scores, priors);
  const [topic = 'off-topic'] = topics;
  const nearestTopics = topics
    .filter(candidate => !UNSUGGESTED_TOPICS.includes(candidate))
    .slice(0, NEAREST_TOPIC_COUNT);
  const minProbability =
    splitWords(text).length <= MAX_SHORT_MESSAGE_WORD_COUNT
      ? MIN_SHORT_MESSAGE_PROBABILITY
      : MIN_CONFIDENT_PROBABILITY;
  return {
    question: {
      text,
      topic,
      isConfident: hasEvidence && probability >= minProbability,
      isGeneric: isGenericText(scores),
      nearestTopics,
    },
    probability,
  };
}

export function classifyQuestion(
  { text, focus }: Question,
  { dogName = '', otherDogNames = [], priors = {} }: RouteOptions,
): ScoredQuestion {
  const scorePart = (part: string): TextScores =>
    scoreText([dogName, ...otherDogNames].reduce(replaceDogName, part));
  const focusScores = focus === text ? [] : [scorePart(focus)];
  // A generic question, such as "What can I do?", leaves the topic to the statements around it.
  const scores = [
    scorePart(text),
    ...focusScores.filter(part => !isGenericText([part])),
  ];
  const unweighted = scoreQuestion(text, scores, {});
  const { topic, isConfident } = unweighted.question;
  // No prior may outweigh a report that the dog is unwell.
  return topic === 'urgent-safety' && isConfident
    ? unweighted
    : scoreQuestion(text, scores, priors);
}
