import { findTerms } from './findTerms';
import { CLAUSE_BREAK, SENTENCE_BREAK } from './tokenize';
import {
  NEARBY,
  type IndexedText,
  type Match,
  type Pattern,
  type Span,
} from './types';

const CLAUSE_BOUNDARIES = new Set([
  SENTENCE_BREAK,
  CLAUSE_BREAK,
  'and',
  'but',
  'then',
  'though',
  'although',
]);

function canExtendMatch(
  text: IndexedText,
  match: Match,
  span: Span,
  maxGap: number,
): boolean {
  if (span.start < match.end || span.start > match.end + maxGap) {
    return false;
  }
  return (
    maxGap === NEARBY ||
    !text.tokens
      .slice(match.end, span.start)
      .some(token => CLAUSE_BOUNDARIES.has(token))
  );
}

/** Returns at most one match for each span of the last terms, which bounds the work. */
export function findMatches(
  text: IndexedText,
  [firstTerms, ...steps]: Pattern,
): Match[] {
  let matches = findTerms(text, firstTerms).map(span => ({
    ...span,
    termSpans: [span],
  }));
  let maxGap = 0;
  for (const step of steps) {
    if (matches.length === 0) {
      break;
    }
    if (typeof step === 'number') {
      maxGap = step;
      continue;
    }
    const latestFirst = matches.sort((first, second) => second.end - first.end);
    matches = findTerms(text, step).flatMap(span => {
      const match = latestFirst.find(candidate =>
        canExtendMatch(text, candidate, span, maxGap),
      );
      return match
        ? [
            {
              start: match.start,
              end: span.end,
              termSpans: [...match.termSpans, span],
            },
          ]
        : [];
    });
    maxGap = 0;
  }
  return matches;
}
