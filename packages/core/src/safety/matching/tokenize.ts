export const SENTENCE_BREAK = '.';
export const CLAUSE_BREAK = ',';

const APOSTROPHES_AND_ACCENTS = /['‘’`ʼ\u0300-\u036f]/g;
const TOKEN = /[a-z]+|\d+(?:\.\d+)?|[.!?;\n]|[,:()–—]| - |&/g;

function normalizeToken(token: string): string {
  if (token === '&') {
    return 'and';
  }
  if ('.!?;\n'.includes(token)) {
    return SENTENCE_BREAK;
  }
  return ',:()–— - '.includes(token) ? CLAUSE_BREAK : token;
}

/**
 * Splits `text` into lowercase words without apostrophes ("won’t" becomes
 * "wont"), numbers, SENTENCE_BREAK and CLAUSE_BREAK.
 */
export function tokenizeText(text: string): string[] {
  const tokens = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(APOSTROPHES_AND_ACCENTS, '')
    .match(TOKEN);
  return tokens ? tokens.map(normalizeToken) : [];
}
