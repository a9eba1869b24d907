import { COACH_TOPICS, type CoachTopic } from '@doorstep/core';
import { applySoftmax, type ClassMatch } from './classifier';
import { GENERIC_CLASS_INDEX, getTopicModel } from './topicModel';
import type { TopicPriors } from './types';
import type { Feature } from './vocabulary';

export interface TextScores {
  keywords: Feature[];
  /** One per class. */
  matches: ClassMatch[];
}

interface TopicRanking {
  /** Every topic, by descending probability. */
  topics: CoachTopic[];
  /** The probability of the first topic. */
  probability: number;
  /** True when a text has a keyword of the first topic, or nearly repeats one of its phrasings. */
  hasEvidence: boolean;
}

const MIN_PARAPHRASE_SIMILARITY = 0.5;
/** A keyword counts for a topic that has this fraction of the phrasings containing it. */
const MIN_KEYWORD_SHARE = 0.2;
/** Favors a near repeat of a generic phrasing, since such follow-ups are more frequent than any one topic. */
const GENERIC_SIMILARITY_SCALE = 3;

export function scoreText(text: string): TextScores {
  const { analyzeText, matchClasses } = getTopicModel();
  const { features, keywords } = analyzeText(text);
  return { keywords, matches: matchClasses(features) };
}

function computeMeanLogit(
  scores: readonly TextScores[],
  classIndex: number,
): number {
  return (
    scores.reduce(
      (sum, { matches }) => sum + (matches[classIndex]?.logit ?? 0),
      0,
    ) / scores.length
  );
}

/** True when the texts are closer to `GENERIC_PHRASINGS` than to any topic. */
export function isGenericText(scores: readonly TextScores[]): boolean {
  const similarity = Math.min(
    ...scores.map(
      ({ matches }) => matches[GENERIC_CLASS_INDEX]?.exampleSimilarity ?? 0,
    ),
  );
  const genericLogit =
    computeMeanLogit(scores, GENERIC_CLASS_INDEX) +
    GENERIC_SIMILARITY_SCALE * similarity;
  return COACH_TOPICS.every(
    (_, index) => computeMeanLogit(scores, index) < genericLogit,
  );
}

function hasEvidence(
  { keywords, matches }: TextScores,
  classIndex: number,
): boolean {
  const { computeClassShare } = getTopicModel();
  return (
    (matches[classIndex]?.exampleSimilarity ?? 0) >=
      MIN_PARAPHRASE_SIMILARITY ||
    keywords.some(
      keyword => computeClassShare(keyword, classIndex) >= MIN_KEYWORD_SHARE,
    )
  );
}

/** Ranks the topics by their logits, averaged over `scores`, and by `priors`. */
export function rankTopics(
  scores: readonly TextScores[],
  priors: TopicPriors,
): TopicRanking {
  const probabilities = Float64Array.from(
    COACH_TOPICS,
    (topic, index) =>
      computeMeanLogit(scores, index) + Math.log(priors[topic] ?? 1),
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
    hasEvidence: scores.some(textScores => hasEvidence(textScores, bestIndex)),
  };
}
