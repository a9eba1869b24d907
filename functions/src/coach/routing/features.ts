import { tokenizeText } from '@doorstep/core';
import { CONCEPTS } from './concepts';

/** Maps a feature’s name to its weight before TF-IDF scaling. */
export type Features = Map<string, number>;

const WORD_WEIGHT = 1;
const WORD_PAIR_WEIGHT = 0.6;
const FRAGMENT_WEIGHT = 0.3;
const CONCEPT_WEIGHT = 2.5;

const FRAGMENT_LENGTH = 4;
const MAX_PHRASE_LENGTH = 4;

const NUMBER =
  /^(\d.*|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(thir|four|fif|six)teen|twenty|thirty|forty|fifty|ninety)$/;
const SENIOR_AGE =
  /\b(8|9|1\d|eight|nine|ten|eleven|twelve|(thir|four|fif|six)teen)[ -]?((years?|yrs?)[ -]old|yo|y\/o)\b/gi;

/** Removes a regular inflection: "crates", "crated" and "crating" become "crat". */
function stemWord(word: string): string {
  return word
    .replace(/(?<=..[^s])s$/, '')
    .replace(/(?<=...)(ing|ed)$/, '')
    .replace(/(?<=...)e$/, '')
    .replace(/(?<=..)([^aeiou])\1$/, '$1');
}

export function splitWords(text: string): string[] {
  return tokenizeText(text.replace(SENIOR_AGE, 'senior'))
    .filter(token => /\w/.test(token))
    .map(word => (NUMBER.test(word) ? '0' : word));
}

function indexConcepts(): Map<string, string[]> {
  const conceptsByPhrase = new Map<string, string[]>();
  for (const [concept, phrases] of Object.entries(CONCEPTS)) {
    for (const phrase of phrases.split(',')) {
      const key = splitWords(phrase).map(stemWord).join(' ');
      conceptsByPhrase.set(key, [
        ...(conceptsByPhrase.get(key) ?? []),
        concept,
      ]);
    }
  }
  return conceptsByPhrase;
}

const CONCEPTS_BY_PHRASE = indexConcepts();

export function extractFeatures(words: readonly string[]): Features {
  const features: Features = new Map();
  const stems = words.map(stemWord);
  stems.forEach((stem, index) => {
    features.set(`word:${stem}`, WORD_WEIGHT);
    features.set(`pair:${stems[index - 1] ?? ''} ${stem}`, WORD_PAIR_WEIGHT);
    const paddedWord = ` ${words[index]} `;
    for (
      let start = 0;
      start + FRAGMENT_LENGTH <= paddedWord.length;
      start += 1
    ) {
      features.set(
        `fragment:${paddedWord.slice(start, start + FRAGMENT_LENGTH)}`,
        FRAGMENT_WEIGHT,
      );
    }
    for (let length = 1; length <= MAX_PHRASE_LENGTH; length += 1) {
      CONCEPTS_BY_PHRASE.get(
        stems.slice(index, index + length).join(' '),
      )?.forEach(concept => features.set(`concept:${concept}`, CONCEPT_WEIGHT));
    }
  });
  return features;
}
