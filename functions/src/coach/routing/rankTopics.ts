import { COACH_TOPICS, type CoachTopic } from '@doorstep/core';
import { trainClassifier } from './classifier';
import { CONCEPTS } from './concepts';
import { createFeatureExtractor } from './features';
import { PHRASINGS } from './phrasings';
import { createSpellChecker, splitWords } from './words';

export interface TopicScore {
  topic: CoachTopic;
  probability: number;
}

type TextClassifier = (text: string) => number[];

/** Scales similarities so that probabilities approximate the measured accuracy. */
const SOFTMAX_SCALE = 70;

let cachedClassifier: TextClassifier | undefined;

function trainTextClassifier(): TextClassifier {
  const phrasingsByTopic = COACH_TOPICS.map(topic =>
    PHRASINGS[topic].map(splitWords),
  );
  const knownWords = new Set([
    ...phrasingsByTopic.flat(2),
    ...Object.values(CONCEPTS).flatMap(splitWords),
  ]);
  const correctWord = createSpellChecker(knownWords);
  const extractFeatures = createFeatureExtractor(knownWords);
  const classifyFeatures = trainClassifier(
    phrasingsByTopic.map(phrasings => phrasings.map(extractFeatures)),
  );
  return text =>
    classifyFeatures(extractFeatures(splitWords(text).map(correctWord)));
}

/** Returns every topic by descending probability. Similarities are averaged over `texts`. */
export function rankTopics(texts: readonly string[]): TopicScore[] {
  // Training on first use spares the other functions in the bundle its cost.
  cachedClassifier ??= trainTextClassifier();
  const similaritiesByText = texts.map(cachedClassifier);
  const scores = COACH_TOPICS.map((topic, index) => {
    const total = similaritiesByText.reduce(
      (sum, similarities) => sum + (similarities[index] ?? 0),
      0,
    );
    return { topic, weight: Math.exp((SOFTMAX_SCALE * total) / texts.length) };
  });
  const totalWeight = scores.reduce((sum, { weight }) => sum + weight, 0);
  return scores
    .map(({ topic, weight }) => ({ topic, probability: weight / totalWeight }))
    .sort((first, second) => second.probability - first.probability);
}
