import { correctSpelling } from './spelling';
import { CLAUSE_BREAK, SENTENCE_BREAK, tokenizeText } from './tokenize';
import type { IndexedText, Span, Terms } from './types';

const CLAUSE_BOUNDARIES = new Set([
  SENTENCE_BREAK,
  CLAUSE_BREAK,
  'and',
  'but',
  'then',
  'though',
  'although',
]);
const INFLECTED_WORD = /^(.{2,}?)(s|es|ed|ings?)$/;

// Terms are parsed on first use, which keeps the work out of app start-up.
const phraseCache = new Map<Terms, string[][]>();

/** Returns the term words that `token` matches: "biting" matches `biting` and `bite*`. */
function listTermWords(token: string): string[] {
  if (/^\d/.test(token)) {
    return ['#'];
  }
  const word = correctSpelling(token);
  const [, root, suffix] = INFLECTED_WORD.exec(word) ?? [];
  const bases = [word];
  if (root) {
    if (suffix !== 'es' || /(s|sh|ch|x|o)$/.test(root)) {
      bases.push(root);
    }
    if (suffix !== 's') {
      bases.push(/(.)\1$/.test(root) ? root.slice(0, -1) : `${root}e`);
    }
  }
  return [word, ...bases.map(base => `${base}*`)];
}

function getPhrases(terms: Terms): string[][] {
  let phrases = phraseCache.get(terms);
  if (!phrases) {
    phrases = terms.split(',').map(phrase => phrase.trim().split(' '));
    phraseCache.set(terms, phrases);
  }
  return phrases;
}

export function indexText(text: string, dogName: string = ''): IndexedText {
  const [nameToken] = tokenizeText(dogName);
  const termWordCache = new Map<string, string[]>();
  if (nameToken) {
    // The name keeps its own meaning too, so that it cannot hide a keyword.
    termWordCache.set(nameToken, [...listTermWords(nameToken), 'him']);
  }
  const indexedText: IndexedText = {
    sourceTokens: tokenizeText(text),
    tokens: [],
    termWords: [],
    boundaryCounts: [0],
    indexesByTermWord: new Map(),
    spanCache: new Map(),
  };
  let boundaryCount = 0;
  indexedText.sourceTokens.forEach((token, index) => {
    const termWords = termWordCache.get(token) ?? listTermWords(token);
    termWordCache.set(token, termWords);
    boundaryCount += CLAUSE_BOUNDARIES.has(token) ? 1 : 0;
    indexedText.tokens.push(termWords[0] ?? token);
    indexedText.termWords.push(termWords);
    indexedText.boundaryCounts.push(boundaryCount);
    termWords.forEach(termWord => {
      const indexes = indexedText.indexesByTermWord.get(termWord) ?? [];
      indexes.push(index);
      indexedText.indexesByTermWord.set(termWord, indexes);
    });
  });
  return indexedText;
}

/** Returns the occurrences of `terms` by ascending `start`. */
export function findTerms(text: IndexedText, terms: Terms): Span[] {
  const cachedSpans = text.spanCache.get(terms);
  if (cachedSpans) {
    return cachedSpans;
  }
  const spans: Span[] = [];
  getPhrases(terms).forEach(words => {
    text.indexesByTermWord.get(words[0] ?? '')?.forEach(start => {
      if (
        words.every((word, offset) =>
          text.termWords[start + offset]?.includes(word),
        )
      ) {
        spans.push({ start, end: start + words.length });
      }
    });
  });
  spans.sort((first, second) => first.start - second.start);
  text.spanCache.set(terms, spans);
  return spans;
}
