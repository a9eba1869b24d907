import { RED_FLAGS } from '../../model/enums';
import { findTerms } from '../matching/findTerms';
import { findExclusions } from '../matching/matchesRule';
import { isNegated } from '../matching/scope';
import type { IndexedText } from '../matching/types';
import { RED_FLAG_RULES } from '../rules/redFlagRules';
import { CONCEPTS, PARENT_CONCEPTS } from './concepts';

export interface Word {
  stem: string;
  concepts: Set<string>;
  isNegated: boolean;
}

const MAX_STEM_LENGTH = 6;
/** Replaces the dog’s name, which may be a concept term such as "Patch". */
const DOG_WORD: Word = {
  stem: 'he',
  concepts: new Set(['dog']),
  isNegated: false,
};

/** "Licks", "licked" and "licking" become "lick"; "she" and "hes" become "he". */
function getStem(token: string): string {
  return token
    .replace(/^s?hes?$/, 'he')
    .replace(/^her$/, 'his')
    .replace(/^(.{3,}?)(ing|ed|es|s|e)$/, '$1')
    .replace(/(.)\1$/, '$1')
    .slice(0, MAX_STEM_LENGTH);
}

function isTokenNegated({ tokens }: IndexedText, index: number): boolean {
  return isNegated(tokens, { start: index, end: index + 1, termSpans: [] });
}

function isDogName({ tokens, termWords }: IndexedText, index: number): boolean {
  return tokens[index] !== 'him' && Boolean(termWords[index]?.includes('him'));
}

/** Returns one word for each token of `text`. */
export function annotateWords(text: IndexedText): Word[] {
  const words = text.tokens.map((token, index) => ({
    stem: getStem(token),
    concepts: new Set<string>(),
    isNegated: isTokenNegated(text, index),
  }));
  for (const [concept, terms] of Object.entries(CONCEPTS)) {
    for (const { start } of findTerms(text, terms)) {
      const isOwnerBodyPart =
        concept === 'bodyPart' && text.tokens[start - 1] === 'my';
      words[start]?.concepts.add(isOwnerBodyPart ? 'personPart' : concept);
    }
  }
  for (const [parent, children] of Object.entries(PARENT_CONCEPTS)) {
    words
      .filter(({ concepts }) => children.some(child => concepts.has(child)))
      .forEach(({ concepts }) => concepts.add(parent));
  }
  for (const redFlag of RED_FLAGS) {
    findExclusions(text, RED_FLAG_RULES[redFlag])
      .flatMap(({ termSpans }) => termSpans)
      .flatMap(({ start, end }) => words.slice(start, end))
      .forEach(({ concepts }) => concepts.add(`${redFlag}Exclusion`));
  }
  return words.map((word, index) => (isDogName(text, index) ? DOG_WORD : word));
}
