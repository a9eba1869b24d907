import type { TrendDirection } from '@doorstep/core';
import { matchesWords } from './text';

const YES_NO_QUESTION =
  /(?:^|[.,?!:] ?|\b(?:so|but|and|honestly|like) |\b(?<!(?:how|why|where|what|when|long|much) )(?=are we |is s?he |can i ))((?:is|are|am|has|have|did|do|does|was|can|could|will|would|should|any) [^.?!]*)/g;

const DIRECTION_PATTERNS: readonly [TrendDirection, RegExp][] = [
  [
    'improving',
    /improv|better|(?<!(lost|losing|undone|ruined) (all )?(our |the |his |her )?)progress|working|helping|on track|getting (any|some)where|(doing|going) (ok|well|good|alright|all right)|pa(id|ying) off|headway/,
  ],
  [
    'declining',
    /backward|worse|regress|backslid|slipping|los(t|ing) |declin|square one|undo|ruin|set us back|worry|be worried/,
  ],
  ['flat', /stuck|plateau|stall/],
];

const BARE_DECLINE_QUESTION =
  /^((so|but|and|honestly),? )?((is|are|has|have) (s?he|it|we|they|things)|do you think (s?hes|s?he is|its|were)) ((getting|gotten|got|going) )?(any )?(worse|backwards?|downhill|regressing|declining)\W*$/;

/** True when the whole message asks about a decline and so reports none. */
export function isBareDeclineQuestion(normalizedText: string): boolean {
  return BARE_DECLINE_QUESTION.test(normalizedText);
}

export function extractYesNoQuestions(normalizedText: string): string {
  return [...normalizedText.matchAll(YES_NO_QUESTION)]
    .map(match => match[1])
    .join(' ');
}

/** Returns the direction that a yes/no question proposes; absent for "better or worse?" and negations. */
export function detectPolarity(
  normalizedText: string,
): TrendDirection | undefined {
  const question = extractYesNoQuestions(normalizedText);
  const matches = DIRECTION_PATTERNS.filter(([, pattern]) =>
    matchesWords(pattern, question),
  );
  return matches.length === 1 && !/\b(not|no|stopped)\b/.test(question)
    ? matches[0]?.[0]
    : undefined;
}
