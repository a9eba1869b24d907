import { isTypoOf } from '@doorstep/core';

const MIN_WORD_LENGTH = 4;

const ABBREVIATIONS = new Map(
  Object.entries({
    u: 'you',
    r: 'are',
    ur: 'your',
    y: 'why',
    hr: 'hour',
    hrs: 'hours',
    h: 'hours',
    min: 'minute',
    mins: 'minutes',
    sec: 'second',
    secs: 'seconds',
    s: 'seconds',
    tmrw: 'tomorrow',
    tmr: 'tomorrow',
    yday: 'yesterday',
    sesh: 'session',
    wk: 'week',
    wks: 'weeks',
    wat: 'what',
    wen: 'when',
    shud: 'should',
    pls: 'please',
    plz: 'please',
    teh: 'the',
  }),
);

/**
 * Returns a function that replaces a word that `knownWords` lacks with the most
 * frequent known word that it could be a typo of.
 */
export function createSpellChecker(
  knownWords: readonly string[],
): (word: string) => string {
  const wordCounts = new Map<string, number>();
  knownWords.forEach(word =>
    wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1),
  );
  const candidates = [...wordCounts]
    .sort((first, second) => second[1] - first[1])
    .map(([word]) => word);
  return word => {
    if (
      word.length < MIN_WORD_LENGTH ||
      wordCounts.has(word) ||
      ABBREVIATIONS.has(word)
    ) {
      return ABBREVIATIONS.get(word) ?? word;
    }
    return candidates.find(candidate => isTypoOf(word, candidate)) ?? word;
  };
}
