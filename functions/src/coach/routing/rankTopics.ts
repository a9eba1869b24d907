import { COACH_TOPICS, type CoachTopic } from '@doorstep/core';
import { trainClassifier } from './classifier';
import { CONCEPTS } from './concepts';
import { extractFeatures, splitWords } from './features';
import { PHRASINGS } from './phrasings';
import { createSpellChecker } from './spelling';

export interface TopicScore {
  topic: CoachTopic;
  probability: number;
}

type TextClassifier = (text: string) => number[];

let cachedClassifier: TextClassifier | undefined;

function trainTextClassifier(): TextClassifier {
  const phrasings = COACH_TOPICS.flatMap((topic, labelIndex) =>
    PHRASINGS[topic].map(phrasing => ({
      words: splitWords(phrasing),
      labelIndex,
    })),
  );
  const correctWord = createSpellChecker([
    ...phrasings.flatMap(({ words }) => words),
    ...Object.values(CONCEPTS).flatMap(splitWords),
  ]);
  const classifyFeatures = trainClassifier(
    phrasings.map(({ words, labelIndex }) => ({
      features: extractFeatures(words.map(correctWord)),
      labelIndex,
    })),
    COACH_TOPICS.length,
  );
  return text =>
    classifyFeatures(extractFeatures(splitWords(text).map(correctWord)));
}

/** Returns every topic by descending probability, averaged over `texts`. */
export function rankTopics(texts: readonly string[]): TopicScore[] {
  // Training on first use spares the other functions in the bundle its cost.
  cachedClassifier ??= trainTextClassifier();
  const distributions = texts.map(cachedClassifier);
  return COACH_TOPICS.map((topic, index) => ({
    topic,
    probability:
      distributions.reduce(
        (sum, distribution) => sum + (distribution[index] ?? 0),
        0,
      ) / texts.length,
  })).sort((first, second) => second.probability - first.probability);
}
