import { findDurationTrend } from '../matching/durationTrend';
import { findTerms } from '../matching/findTerms';
import { listPassages } from '../matching/passages';
import type { IndexedText, Span, Terms } from '../matching/types';
import { SIGNS } from './worsening';

const UNITS = 'second*, sec*, minute*, min*, hour*, hr*, # s, # m, # h';
const COMPARISONS = `now, these days, this week, this month, lately, anymore,
  down to, down from, gone from, went from, dropped from, fallen from,
  slid from, slipped from, became, then #, used to`;
/** Before the first unit, these show that the duration is not time alone. */
const OTHER_MEASURES = `${SIGNS}, cried, whimper*, panic, panicked, settle*,
  take*, took, recover*, recovery, greet*, walk*, commute, work*, rest*, wait*,
  need*`;
/** Anywhere in the passage, these show a range, or a chosen or welcome decrease. */
const BENIGN_CONTEXTS = `warm up*, warmup*, rep*, planned, on purpose, should i,
  can i, i dropped, easy day, up from, at the start, to settle, to calm,
  to lie down, of barking, of howling, of whining, of crying, of pacing, kong,
  between`;

function findFirstIndex(
  text: IndexedText,
  terms: Terms,
  passage: Span,
): number {
  const span = findTerms(text, terms).find(
    ({ start, end }) => start >= passage.start && end <= passage.end,
  );
  return span?.start ?? Infinity;
}

/** True when an earlier time alone is followed by a much shorter one: "we had 50 minutes, now 3". */
export function reportsLostDuration(text: IndexedText): boolean {
  return listPassages(text.tokens).some(
    passage =>
      findFirstIndex(text, COMPARISONS, passage) < passage.end &&
      findFirstIndex(text, BENIGN_CONTEXTS, passage) === Infinity &&
      findFirstIndex(text, UNITS, passage) <
        findFirstIndex(text, OTHER_MEASURES, passage) &&
      findDurationTrend(text.sourceTokens.slice(passage.start, passage.end)) ===
        'falling',
  );
}
