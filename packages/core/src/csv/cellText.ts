const MAX_QUOTED_LENGTH = 40;
/** Bounds the regular expression work per cell. Only notes are longer. */
const MAX_VALUE_LENGTH = 200;
const NON_ASCII_PATTERN = /[^ -~]/;

/**
 * Matches text that the export prefixes with an apostrophe: a formula, text with
 * outer whitespace, and text that would otherwise read as already escaped.
 * Papa Parse's default pattern misses multi-line formulas.
 */
export const ESCAPED_TEXT_PATTERN = /^'*[=+\-@\s]|\s$/;

/** Excludes one row from the import. `message` is text for the owner. */
export class RowError extends Error {}

/** Reverses the export's escaping, and trims text that was not escaped. */
export function unescapeText(text: string): string {
  return text.startsWith("'") && ESCAPED_TEXT_PATTERN.test(text.slice(1))
    ? text.slice(1)
    : text.trim();
}

/** Folds case, Unicode forms and whitespace. Returns '' above `MAX_VALUE_LENGTH`. */
export function normalizeValue(text: string): string {
  if (text.length > MAX_VALUE_LENGTH) {
    return '';
  }
  // `normalize` is a native platform call in Hermes, so ASCII text skips it.
  return (NON_ASCII_PATTERN.test(text) ? text.normalize('NFKC') : text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'/, '');
}

/** Like `normalizeValue`, with punctuation as word separators: "Aced_it!" becomes "aced it". */
export function normalizeWords(text: string): string {
  return normalizeValue(text)
    .replace(/[ _\-.,:;!?()[\]/"]+/g, ' ')
    .trim();
}

/** Also splits camel case: "actualSec" becomes "actual sec". */
export function normalizeHeader(header: string): string {
  return normalizeWords(header.replace(/([a-z])([A-Z])/g, '$1 $2'));
}

/** Quotes a cell for a message, shortened to `MAX_QUOTED_LENGTH` code points. */
export function quoteValue(text: string): string {
  const excerpt = Array.from(text.slice(0, 2 * MAX_QUOTED_LENGTH))
    .slice(0, MAX_QUOTED_LENGTH)
    .join('');
  return `“${excerpt}${excerpt === text ? '' : '…'}”`;
}

/** Returns the first of `keys` whose pattern matches the words of `text`. */
export function findMatchingKey<Key extends string>(
  keys: readonly Key[],
  patterns: Record<Key, RegExp>,
  text: string,
): Key | undefined {
  const words = normalizeWords(text);
  return keys.find(key => patterns[key].test(words));
}
