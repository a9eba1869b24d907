import { findMatches } from './findMatches';
import { isHypothetical, isNegated } from './scope';
import type { IndexedText, Match, Rule, Span } from './types';

function meetsRequirement(
  { tokens }: IndexedText,
  match: Match,
  { requires }: Rule,
): boolean {
  switch (requires) {
    case 'mention':
      return true;
    case 'possibility':
      return !isNegated(tokens, match);
    case 'fact':
      return !isNegated(tokens, match) && !isHypothetical(tokens, match);
  }
}

function hasTermInside({ termSpans }: Match, { start, end }: Span): boolean {
  return termSpans.some(span => span.start < end && span.end > start);
}

export function matchesRule(text: IndexedText, rule: Rule): boolean {
  const matches = rule.patterns.flatMap(pattern => findMatches(text, pattern));
  if (matches.length === 0) {
    return false;
  }
  const exclusions = rule.exclusions.flatMap(pattern =>
    findMatches(text, pattern),
  );
  return matches.some(
    match =>
      !exclusions.some(exclusion => hasTermInside(match, exclusion)) &&
      meetsRequirement(text, match, rule),
  );
}
