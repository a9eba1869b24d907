import { isTypoOf, tokenizeText } from '@doorstep/core';
import { isFunctionWord } from './grammar';

const WORD = /\w/;
const NUMBER =
  /^(\d.*|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six)teen|twenty|thirty|forty|fifty|ninety)$/;
const SENIOR_AGE =
  /\b(8|9|1\d|eight|nine|ten|eleven|twelve|(thir|four|fif|six)teen)[ -]?((years?|yrs?)[ -]old|yo|y\/o)\b(?! (son|daughter|child|kid))/gi;

const CANONICAL_WORDS = new Map(
  Object.entries({
    she: 'he',
    shes: 'hes',
    her: 'he',
    him: 'he',
    his: 'he',
    herself: 'himself',
    shell: 'hell',
    u: 'you',
    r: 'are',
    ur: 'youre',
    gonna: 'going',
    wanna: 'want',
    til: 'until',
    till: 'until',
    k: 'ok',
    okay: 'ok',
    tho: 'though',
    y: 'why',
    h: 'hours',
    hr: 'hour',
    hrs: 'hours',
    min: 'minutes',
    mins: 'minutes',
    s: 'seconds',
    sec: 'seconds',
    secs: 'seconds',
    wk: 'week',
    wks: 'weeks',
    tmr: 'tomorrow',
    tmrw: 'tomorrow',
    yday: 'yesterday',
    sesh: 'session',
    wat: 'what',
    wen: 'when',
    shud: 'should',
    teh: 'the',
    em: 'them',
    w: 'with',
    pls: 'please',
    plz: 'please',
    thru: 'through',
    cuz: 'because',
    bc: 'because',
    smth: 'something',
    rn: 'now',
  }),
);

const MIN_CORRECTED_LENGTH = 4;

/** Returns the words of `text`, with one form for pronouns and abbreviations, and "0" for numbers. */
export function splitWords(text: string): string[] {
  const words: string[] = [];
  for (const token of tokenizeText(text.replace(SENIOR_AGE, 'senior'))) {
    if (WORD.test(token)) {
      words.push(
        NUMBER.test(token) ? '0' : (CANONICAL_WORDS.get(token) ?? token),
      );
    }
  }
  return words;
}

/** Removes a regular inflection: "crates", "crated" and "crating" become "crat". */
export function stemWord(word: string): string {
  return word
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(ing|ed)$/, '')
    .replace(/(?<=...)e$/, '')
    .replace(/(?<=..)([^aeiou])\1$/, '$1');
}

export function listContentStems(text: string): string[] {
  return splitWords(text)
    .filter(word => !isFunctionWord(word))
    .map(stemWord);
}

/** Returns a function that replaces a typo of one of `knownWords` with that word. */
export function createSpellChecker(
  knownWords: ReadonlySet<string>,
): (word: string) => string {
  // Longest first, because a dropped letter is the most common typo.
  const candidates = [...knownWords].sort(
    (first, second) => second.length - first.length,
  );
  return word =>
    word.length < MIN_CORRECTED_LENGTH || knownWords.has(word)
      ? word
      : (candidates.find(candidate => isTypoOf(word, candidate)) ?? word);
}
