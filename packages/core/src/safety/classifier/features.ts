import {
  findDurationTrend,
  type DurationTrend,
} from '../matching/durationTrend';
import { listPassages } from '../matching/passages';
import { CLAUSE_BREAK, SENTENCE_BREAK } from '../matching/tokenize';
import type { IndexedText } from '../matching/types';
import { FEATURE_ID_COUNT, type FeatureIds } from './linearModel';
import { annotateWords, type Word } from './words';

interface HashedWord {
  stemHash: number;
  conceptHashes: number[];
}

const IGNORED_TOKENS = new Set([
  'a',
  'an',
  'the',
  CLAUSE_BREAK,
  SENTENCE_BREAK,
]);
const MAX_PAIR_DISTANCE = 3;

const FNV_PRIME = 16_777_619;
const GOLDEN_RATIO_MULTIPLIER = 0x9e3779b1;
/** Separates the id of an unordered pair from that of the same pair in order. */
const UNORDERED_PAIR_SALT = 1;

/** Returns a 32-bit hash that depends on the order of its arguments. */
function combineHashes(first: number, second: number): number {
  return Math.imul(
    Math.imul(first, FNV_PRIME) + second,
    GOLDEN_RATIO_MULTIPLIER,
  );
}

function hashName(name: string): number {
  let hash = 1;
  for (let index = 0; index < name.length; index += 1) {
    hash = combineHashes(hash, name.charCodeAt(index));
  }
  return hash;
}

function hashWord({ stem, concepts, isNegated }: Word): HashedWord | undefined {
  if (IGNORED_TOKENS.has(stem) && concepts.size === 0) {
    return undefined;
  }
  const prefix = isNegated ? '!' : '';
  return {
    stemHash: hashName(prefix + stem),
    conceptHashes: [...concepts].map(concept =>
      hashName(`${prefix}@${concept}`),
    ),
  };
}

function listFeatureIds(
  words: HashedWord[],
  durationTrend: DurationTrend | undefined,
): FeatureIds {
  const featureIds = new Set<number>();
  const addFeature = (hash: number): void => {
    featureIds.add(Math.abs(hash % FEATURE_ID_COUNT));
  };
  const addPair = (first: number, second: number): void =>
    addFeature(combineHashes(first, second));

  words.forEach(({ stemHash, conceptHashes }, index) => {
    addFeature(stemHash);
    addPair(words[index - 1]?.stemHash ?? hashName(''), stemHash);
    words
      .slice(index + 1, index + 1 + MAX_PAIR_DISTANCE)
      .forEach(laterWord =>
        conceptHashes.forEach(first =>
          laterWord.conceptHashes.forEach(second => addPair(first, second)),
        ),
      );
  });

  const passageHashes = new Set(words.flatMap(word => word.conceptHashes));
  if (durationTrend) {
    passageHashes.add(hashName(`@${durationTrend}`));
  }
  const sortedHashes = [...passageHashes].sort(
    (first, second) => first - second,
  );
  sortedHashes.forEach((first, index) => {
    addFeature(first);
    sortedHashes
      .slice(index + 1)
      .forEach(second => addPair(first + UNORDERED_PAIR_SALT, second));
  });
  return [...featureIds];
}

/**
 * Returns the features of each passage of `text`: stems, adjacent stems,
 * concepts, nearby concepts in order, and every unordered pair of concepts.
 */
export function extractPassageFeatures(text: IndexedText): FeatureIds[] {
  const words = annotateWords(text).map(hashWord);
  return listPassages(text.tokens).map(({ start, end }) =>
    listFeatureIds(
      words.slice(start, end).filter(word => word !== undefined),
      findDurationTrend(text.sourceTokens.slice(start, end)),
    ),
  );
}
