import { findBestTime } from '../insights/calmTime';
import type { Dog, LocalDate, LoggedSession, Session } from '../model/records';
import { computePlan } from '../plan/computePlan';
import { getCountedSessions } from '../plan/countedSessions';
import { clampTarget, scaleDuration } from '../plan/targets';
import { countDaysBetween } from '../time/localDate';
import {
  decreaseAfterBreak,
  decreaseAfterSigns,
  LONG_BREAK_DAY_COUNT,
} from './decreaseRules';
import { limitStepRate, repeatMarginalTarget } from './increaseRules';
import {
  limitPuppyTarget,
  limitStepDuration,
  limitToReachedGoal,
} from './limits';
import type { PaceContext, PaceRule, PaceSuggestion } from './types';

const INITIAL_RESULT_COUNT = 3;
const MAX_INITIAL_TARGET_SEC = 5 * 60;
const MIN_DIFFERENCE_SEC = 3;
const MIN_DIFFERENCE_PERCENT = 4;

/** These apply however small the difference from the plan. */
const LIMIT_RULES: readonly PaceRule[] = [
  limitToReachedGoal,
  limitPuppyTarget,
  limitStepDuration,
];
const ADJUSTMENT_RULES: readonly PaceRule[] = [
  decreaseAfterBreak,
  decreaseAfterSigns,
  repeatMarginalTarget,
  limitStepRate,
];

function isCalmStart(countedSessions: readonly LoggedSession[]): boolean {
  return (
    countedSessions.length > 0 &&
    countedSessions.length <= INITIAL_RESULT_COUNT &&
    countedSessions.every(
      ({ outcome, plannedSec }) =>
        outcome === 'calm' && plannedSec < MAX_INITIAL_TARGET_SEC,
    )
  );
}

function applyRules(
  rules: readonly PaceRule[],
  context: PaceContext,
  minDifferenceSec: number,
): PaceSuggestion[] {
  return rules
    .flatMap(applyRule => applyRule(context) ?? [])
    .map(({ targetSec, reasonCode }) => ({
      targetSec: clampTarget(targetSec),
      reasonCode,
    }))
    .filter(
      ({ targetSec }) =>
        context.plan.currentAbsenceSec - targetSec >= minDifferenceSec,
    );
}

/**
 * Returns a target shorter than the plan's for an absence on `currentDate`, or
 * `null` when the plan's target stands. The rule with the shortest target decides,
 * but after a long break `reasonCode` is always `longBreak`.
 */
export function suggestTargetDuration(
  dog: Dog,
  sessions: readonly Session[],
  currentDate: LocalDate,
): PaceSuggestion | null {
  const countedSessions = getCountedSessions(sessions);
  const plan = computePlan(dog, countedSessions);
  const lastDate = countedSessions[countedSessions.length - 1]?.date;
  const breakDayCount = countDaysBetween(lastDate ?? currentDate, currentDate);
  const isAfterLongBreak = breakDayCount >= LONG_BREAK_DAY_COUNT;
  if (
    plan.nextSessionType !== 'absence' ||
    (isCalmStart(countedSessions) && !isAfterLongBreak)
  ) {
    return null;
  }

  const absences = countedSessions.filter(({ type }) => type === 'absence');
  const context: PaceContext = {
    dog,
    plan,
    absences,
    lastAbsence: absences[absences.length - 1],
    bestSec: findBestTime(absences)?.durationSec ?? 0,
    breakDayCount,
  };
  const minDifferenceSec = Math.max(
    MIN_DIFFERENCE_SEC,
    scaleDuration(plan.currentAbsenceSec, MIN_DIFFERENCE_PERCENT),
  );
  const [shortestSuggestion] = [
    ...applyRules(LIMIT_RULES, context, 1),
    ...applyRules(ADJUSTMENT_RULES, context, minDifferenceSec),
  ].sort((first, second) => first.targetSec - second.targetSec);
  if (!shortestSuggestion) {
    return null;
  }
  return isAfterLongBreak
    ? { ...shortestSuggestion, reasonCode: 'longBreak' }
    : shortestSuggestion;
}
