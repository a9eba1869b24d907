const NUMBER_WORDS: Record<string, number> = {
  'a couple of': 2,
  'a couple': 2,
  'couple of': 2,
  'a few': 3,
  'forty five': 45,
  'twenty five': 25,
  an: 1,
  a: 1,
  one: 1,
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fifteen: 15,
  twenty: 20,
  thirty: 30,
  forty: 40,
  fifty: 50,
  sixty: 60,
  ninety: 90,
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
