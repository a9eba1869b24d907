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

export function findExclusions(text: IndexedText, rule: Rule): Match[] {
  return Object.values(rule.exclusions)
    .flat()
    .flatMap(pattern => findMatches(text, pattern));
}

export function matchesRule(text: IndexedText, rule: Rule): boolean {
  let exclusions: Match[] | undefined;
  const isExcluded = (match: Match): boolean => {
    exclusions ??= findExclusions(text, rule);
    return exclusions.some(exclusion => hasTermInside(match, exclusion));
  };
  return Object.values(rule.patterns)
    .flat()
    .some(pattern =>
      findMatches(text, pattern).some(
        match => meetsRequirement(text, match, rule) && !isExcluded(match),
      ),
    );
}
