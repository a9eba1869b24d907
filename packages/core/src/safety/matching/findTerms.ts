import { correctSpelling } from './spelling';
import { tokenizeText } from './tokenize';
import type { IndexedText, Span, Terms } from './types';

/** Maps the first word of each phrase to the accepted forms of its other words. */
type PhraseIndex = Map<string, string[][][]>;

// Terms are parsed on first use, which keeps the work out of app start-up.
const phraseIndexCache = new Map<Terms, PhraseIndex>();

function appendValue<Value>(
  map: Map<string, Value[]>,
  key: string,
  value: Value,
): void {
  const values = map.get(key);
  if (values) {
    values.push(value);
  } else {
    map.set(key, [value]);
  }
}

function listWordForms(word: string): string[] {
  if (!word.endsWith('*')) {
    return [word];
  }
  const base = word.slice(0, -1);
  const roots = [
    base,
    base.endsWith('e') ? base.slice(0, -1) : base + base.slice(-1),
  ];
  return [
    base,
    /(s|sh|ch|x|o)$/.test(base) ? `${base}es` : `${base}s`,
    ...roots.flatMap(root => [`${root}ed`, `${root}ing`, `${root}ings`]),
  ];
}

function getPhraseIndex(terms: Terms): PhraseIndex {
  const cachedIndex = phraseIndexCache.get(terms);
  if (cachedIndex) {
    return cachedIndex;
  }
  const phraseIndex: PhraseIndex = new Map();
  for (const phrase of terms.split(',')) {
    const [firstForms = [], ...otherWords] = phrase
      .trim()
      .split(/\s+/)
      .map(listWordForms);
    firstForms.forEach(form => appendValue(phraseIndex, form, otherWords));
  }
  phraseIndexCache.set(terms, phraseIndex);
  return phraseIndex;
}

export function indexText(text: string): IndexedText {
  const tokens = tokenizeText(text).map(token =>
    /^\d/.test(token) ? '#' : correctSpelling(token),
  );
  const indexesByToken = new Map<string, number[]>();
  tokens.forEach((token, index) => appendValue(indexesByToken, token, index));
  return { tokens, indexesByToken, spanCache: new Map() };
}

export function findTerms(text: IndexedText, terms: Terms): Span[] {
  const cachedSpans = text.spanCache.get(terms);
  if (cachedSpans) {
    return cachedSpans;
  }
  const spans: Span[] = [];
  getPhraseIndex(terms).forEach((phrases, firstWord) => {
    text.indexesByToken.get(firstWord)?.forEach(start => {
      for (const otherWords of phrases) {
        if (
          otherWords.every((forms, offset) =>
            forms.includes(text.tokens[start + 1 + offset] ?? ''),
          )
        ) {
          spans.push({ start, end: start + 1 + otherWords.length });
        }
      }
    });
  });
  text.spanCache.set(terms, spans);
  return spans;
}
