import { getObservedCalmSec } from '../plan/countedSessions';
import { scaleDuration } from '../plan/targets';
import type { PaceContext, PaceSuggestion } from './types';

/** Percent of the observed calm time, by reason. */
const DECREASE_PERCENTS = {
  earlySigns: 85,
  mildSigns: 85,
  repeatedMild: 80,
  recentSetback: 70,
};
/** Without `firstSignSec`, signs are assumed to begin at this percent of the absence. */
const ASSUMED_ONSET_PERCENT = 90;
const MIN_MILD_PERCENT = 40;

export const LONG_BREAK_DAY_COUNT = 7;
const LONG_BREAK_PERCENT = 80;
const EXTENDED_BREAK_DAY_COUNT = 21;
const EXTENDED_BREAK_PERCENT = 50;

function getDecreaseReason({
  absences,
  lastAbsence,
}: PaceContext): keyof typeof DECREASE_PERCENTS {
  if (lastAbsence?.outcome === 'distressed') {
    return 'recentSetback';
  }
  if (absences[absences.length - 2]?.outcome === 'mild') {
    return 'repeatedMild';
  }
  return lastAbsence?.firstSignSec === undefined ? 'mildSigns' : 'earlySigns';
}

export function decreaseAfterSigns(
  context: PaceContext,
): PaceSuggestion | undefined {
  const { lastAbsence } = context;
  if (!lastAbsence || lastAbsence.outcome === 'calm') {
    return undefined;
  }
  const observedCalmSec = getObservedCalmSec(lastAbsence);
  const onsetSec =
    lastAbsence.firstSignSec === undefined
      ? scaleDuration(observedCalmSec, ASSUMED_ONSET_PERCENT)
      : observedCalmSec;
  const reasonCode = getDecreaseReason(context);
  // A session that ended after a short warm-up does not show when its mild signs began.
  const minTargetSec =
    lastAbsence.outcome === 'mild' && lastAbsence.firstSignSec === undefined
      ? scaleDuration(lastAbsence.plannedSec, MIN_MILD_PERCENT)
      : 0;
  return {
    targetSec: Math.max(
      minTargetSec,
      scaleDuration(onsetSec, DECREASE_PERCENTS[reasonCode]),
    ),
    reasonCode,
  };
}

export function decreaseAfterBreak({
  plan,
  breakDayCount,
}: PaceContext): PaceSuggestion | undefined {
  if (breakDayCount < LONG_BREAK_DAY_COUNT) {
    return undefined;
  }
  return {
    targetSec: scaleDuration(
      Math.min(plan.lastCalmAbsenceSec, plan.currentAbsenceSec),
      breakDayCount < EXTENDED_BREAK_DAY_COUNT
        ? LONG_BREAK_PERCENT
        : EXTENDED_BREAK_PERCENT,
    ),
    reasonCode: 'longBreak',
  };
}
