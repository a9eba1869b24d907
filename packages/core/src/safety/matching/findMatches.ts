import { findTerms } from './findTerms';
import {
  NEARBY,
  type IndexedText,
  type Match,
  type Pattern,
  type Span,
} from './types';

/** Appends each span to the nearest match before it, so the match count never exceeds the span count. */
function extendMatches(
  { boundaryCounts }: IndexedText,
  matches: Match[],
  spans: Span[],
  maxGap: number,
): Match[] {
  const matchesByEnd = new Map<number, Match>();
  matches.forEach(match =>
    matchesByEnd.set(match.end, matchesByEnd.get(match.end) ?? match),
  );
  const extendedMatches: Match[] = [];
  spans.forEach(span => {
    let match: Match | undefined;
    for (let gap = 0; gap <= maxGap && !match; gap += 1) {
      match = matchesByEnd.get(span.start - gap);
    }
    if (
      match &&
      (maxGap === NEARBY ||
        boundaryCounts[match.end] === boundaryCounts[span.start])
    ) {
      extendedMatches.push({
        start: match.start,
        end: span.end,
        termSpans: match.termSpans.concat(span),
      });
    }
  });
  return extendedMatches;
}

export function findMatches(text: IndexedText, pattern: Pattern): Match[] {
  if (
    pattern.some(
      step => typeof step === 'string' && findTerms(text, step).length === 0,
    )
  ) {
    return [];
  }
  let matches = findTerms(text, pattern[0]).map(span => ({
    start: span.start,
    end: span.end,
    termSpans: [span],
  }));
  let maxGap = 0;
  for (const step of pattern.slice(1)) {
    if (typeof step === 'number') {
      maxGap = step;
    } else {
      matches = extendMatches(text, matches, findTerms(text, step), maxGap);
      maxGap = 0;
    }
  }
  return matches;
}
