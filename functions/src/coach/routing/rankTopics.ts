import { COACH_TOPICS, type CoachTopic } from '@doorstep/core';
import { applySoftmax, trainClassifier, type Classifier } from './classifier';
import { CONCEPTS } from './concepts';
import { createFeatureExtractor } from './features';
import { isFunctionWord } from './grammar';
import { PHRASINGS } from './phrasings';
import type { TopicPriors } from './types';
import { Vocabulary, type Feature } from './vocabulary';
import { createSpellChecker, splitWords } from './words';

export interface TopicRanking {
  /** Every topic, by descending probability. */
  topics: CoachTopic[];
  /** The probability of the first topic. */
  probability: number;
  /** True when a text has a keyword of the first topic, or nearly repeats one of its phrasings. */
  hasEvidence: boolean;
}

interface TextAnalysis {
  features: Feature[];
  keywords: Feature[];
}

interface TopicModel extends Classifier {
  analyzeText: (text: string) => TextAnalysis;
}

const MIN_PARAPHRASE_SIMILARITY = 0.6;
/** A keyword counts for a topic that has this fraction of the phrasings containing it. */
const MIN_KEYWORD_SHARE = 0.2;

let cachedModel: TopicModel | undefined;

function trainTopicModel(): TopicModel {
  const phrasingsByTopic = COACH_TOPICS.map(topic =>
    PHRASINGS[topic].map(splitWords),
  );
  const knownWords = new Set(Object.values(CONCEPTS).flatMap(splitWords));
  phrasingsByTopic
    .flat()
    .forEach(words => words.forEach(word => knownWords.add(word)));
  const correctWord = createSpellChecker(knownWords);
  const vocabulary = new Vocabulary();
  const extractFeatures = createFeatureExtractor(knownWords, vocabulary);
  const examplesByTopic = phrasingsByTopic.map(phrasings =>
    phrasings.map(extractFeatures),
  );
  vocabulary.sealFeatures();

  function analyzeText(text: string): TextAnalysis {
    const words = splitWords(text).map(correctWord);
    const features = extractFeatures(words);
    // A concept can consist of function words, such as "did I do".
    const keywords = words.every(isFunctionWord)
      ? []
      : features.filter(feature => feature.kind.isKeyword);
    return { features, keywords };
  }

  return {
    ...trainClassifier(examplesByTopic, vocabulary.featureCount),
    analyzeText,
  };
}

/** Ranks the topics by their logits, averaged over `texts`, and by `priors`. */
export function rankTopics(
  texts: readonly string[],
  priors: TopicPriors,
): TopicRanking {
  // Training on first use spares the other functions in the bundle its cost.
  cachedModel ??= trainTopicModel();
  const { analyzeText, matchClasses, computeClassShare } = cachedModel;
  const analyses = texts.map(analyzeText).map(({ features, keywords }) => ({
    keywords,
    matches: matchClasses(features),
  }));
  const probabilities = Float64Array.from(
    COACH_TOPICS.map((topic, index) => {
      const totalLogit = analyses.reduce(
        (sum, { matches }) => sum + (matches[index]?.logit ?? 0),
        0,
      );
      return totalLogit / texts.length + Math.log(priors[topic] ?? 1);
    }),
  );
  applySoftmax(probabilities);
  const getProbability = (topic: CoachTopic): number =>
    probabilities[COACH_TOPICS.indexOf(topic)] ?? 0;
  const probability = Math.max(...probabilities);
  const bestIndex = probabilities.indexOf(probability);
  return {
    topics: [...COACH_TOPICS].sort(
      (first, second) => getProbability(second) - getProbability(first),
    ),
    probability,
    hasEvidence: analyses.some(
      ({ keywords, matches }) =>
        (matches[bestIndex]?.exampleSimilarity ?? 0) >=
          MIN_PARAPHRASE_SIMILARITY ||
        keywords.some(
          keyword => computeClassShare(keyword, bestIndex) >= MIN_KEYWORD_SHARE,
        ),
    ),
  };
}
