import { isCalmAbsence } from '../insights/calmTime';
import type { LoggedSession } from '../model/records';
import { scaleDuration } from '../plan/targets';
import type { PaceContext, PaceSuggestion } from './types';

/** Percent added to the last calm target, by reason. */
const STEP_PERCENTS = {
  firstAbsences: 2,
  frequentSetbacks: 4,
  longAbsence: 4,
  sustainableRate: 5,
  rebuilding: 6,
};
const MAX_STEP_PERCENT = 10;
const FIRST_ABSENCE_COUNT = 10;
const LONG_ABSENCE_SEC = 30 * 60;
const SETBACK_WINDOW_SIZE = 45;
const FREQUENT_SETBACK_COUNT = 3;
/** Past this many consecutive calm absences, each `CALM_COUNT_PER_PERCENT` add 1% to the step. */
const ACCELERATION_CALM_COUNT = 30;
const CALM_COUNT_PER_PERCENT = 10;
const PLAN_RATE_WINDOW_SIZE = 8;
const RECOVERY_WINDOW_SIZE = 20;
const RECOVERY_MAX_PERCENT = 60;

function countConsecutiveCalm(absences: readonly LoggedSession[]): number {
  return absences.reduce(
    (count, { outcome }) => (outcome === 'calm' ? count + 1 : 0),
    0,
  );
}

/** Consecutive non-calm absences count as one setback. */
function countRecentSetbacks(absences: readonly LoggedSession[]): number {
  const recentAbsences = absences.slice(-SETBACK_WINDOW_SIZE);
  return recentAbsences.filter(
    ({ outcome }, index) =>
      outcome !== 'calm' && recentAbsences[index - 1]?.outcome === 'calm',
  ).length;
}

/** True when the target doubled within an all-calm window, which no suggested step achieves. */
function hasSustainedPlanRate(
  absences: readonly LoggedSession[],
  lastSec: number,
): boolean {
  const firstAbsence = absences[absences.length - PLAN_RATE_WINDOW_SIZE];
  return (
    firstAbsence !== undefined &&
    countConsecutiveCalm(absences) >= PLAN_RATE_WINDOW_SIZE &&
    lastSec >= 2 * firstAbsence.plannedSec
  );
}

/** True when mild results alone took the target far below a recent calm one. Small steps would keep it there. */
function isFarBelowRecentCalm(
  absences: readonly LoggedSession[],
  lastSec: number,
): boolean {
  const recentAbsences = absences.slice(-RECOVERY_WINDOW_SIZE);
  return (
    recentAbsences.every(({ outcome }) => outcome !== 'distressed') &&
    recentAbsences.some(
      absence =>
        isCalmAbsence(absence) &&
        lastSec < scaleDuration(absence.actualSec, RECOVERY_MAX_PERCENT),
    )
  );
}

function getStepReason(
  { absences, bestSec }: PaceContext,
  lastAbsence: LoggedSession,
): keyof typeof STEP_PERCENTS {
  if (absences.length < FIRST_ABSENCE_COUNT && absences.every(isCalmAbsence)) {
    return 'firstAbsences';
  }
  if (countRecentSetbacks(absences) >= FREQUENT_SETBACK_COUNT) {
    return 'frequentSetbacks';
  }
  if (lastAbsence.plannedSec > LONG_ABSENCE_SEC) {
    return 'longAbsence';
  }
  return lastAbsence.actualSec < bestSec ? 'rebuilding' : 'sustainableRate';
}

export function limitStepRate(
  context: PaceContext,
): PaceSuggestion | undefined {
  const { absences, lastAbsence } = context;
  if (
    lastAbsence?.outcome !== 'calm' ||
    hasSustainedPlanRate(absences, lastAbsence.plannedSec) ||
    isFarBelowRecentCalm(absences, lastAbsence.plannedSec)
  ) {
    return undefined;
  }
  const reasonCode = getStepReason(context, lastAbsence);
  const extraPercent = Math.floor(
    Math.max(0, countConsecutiveCalm(absences) - ACCELERATION_CALM_COUNT) /
      CALM_COUNT_PER_PERCENT,
  );
  const stepPercent = Math.min(
    MAX_STEP_PERCENT,
    STEP_PERCENTS[reasonCode] + extraPercent,
  );
  const { plannedSec } = lastAbsence;
  return {
    targetSec: plannedSec + Math.max(1, scaleDuration(plannedSec, stepPercent)),
    reasonCode,
  };
}

/** Repeats a calm target that came with a sign, or directly after signs at that length. */
export function repeatMarginalTarget({
  absences,
  lastAbsence,
}: PaceContext): PaceSuggestion | undefined {
  if (lastAbsence?.outcome !== 'calm') {
    return undefined;
  }
  const { plannedSec, firstSignSec = Infinity } = lastAbsence;
  if (firstSignSec <= plannedSec) {
    return { targetSec: plannedSec, reasonCode: 'signWhileCalm' };
  }
  const previous = absences[absences.length - 2];
  return previous?.plannedSec === plannedSec && previous.outcome !== 'calm'
    ? { targetSec: plannedSec, reasonCode: 'secondAttempt' }
    : undefined;
}
