import { NUMBERS_BY_WORD } from '@doorstep/core';

const NUMBER_WORDS: Record<string, number> = {
  'a couple of': 2,
  'a couple': 2,
  'couple of': 2,
  'a few': 3,
  'forty five': 45,
  'twenty five': 25,
  an: 1,
  a: 1,
  ...NUMBERS_BY_WORD,
};

/** Matches digits, or a number word that a space follows. */
export const NUMBER_SOURCE = `\\d{1,4}(?:\\.\\d+)?|(?:${Object.keys(NUMBER_WORDS).join('|')})(?= )`;

export function parseNumber(text: string): number {
  return NUMBER_WORDS[text] ?? Number(text);
}

/** Lowercases `text`, removes apostrophes, and replaces hyphens and whitespace with one space. */
export function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .replace(/['‘’]/g, '')
    .replace(/[\s-]+/g, ' ')
    .trim();
}

/** Tests `pattern` at the start of each word, so `/escap/` matches "escaped" and `/pen/` does not match "open". */
export function matchesWords(pattern: RegExp, normalizedText: string): boolean {
  return new RegExp(`\\b(?:${pattern.source})`).test(normalizedText);
}
