import type { PaceContext, PaceSuggestion } from './types';

export const MAX_PUPPY_TARGET_SEC = 2 * 60 * 60;
const MAX_STEP_SEC = 5 * 60;
const EXTENDED_ABSENCE_SEC = 90 * 60;
const MAX_EXTENDED_STEP_SEC = 15 * 60;

export function limitPuppyTarget({
  dog,
}: PaceContext): PaceSuggestion | undefined {
  return dog.ageBand === 'puppy'
    ? { targetSec: MAX_PUPPY_TARGET_SEC, reasonCode: 'puppyLimit' }
    : undefined;
}

export function limitToReachedGoal({
  dog,
  bestSec,
}: PaceContext): PaceSuggestion | undefined {
  return dog.goalSec && bestSec >= dog.goalSec
    ? { targetSec: dog.goalSec, reasonCode: 'goalReached' }
    : undefined;
}

export function limitStepDuration({
  lastAbsence,
}: PaceContext): PaceSuggestion | undefined {
  if (!lastAbsence) {
    return undefined;
  }
  const { plannedSec } = lastAbsence;
  const stepSec =
    plannedSec > EXTENDED_ABSENCE_SEC ? MAX_EXTENDED_STEP_SEC : MAX_STEP_SEC;
  return { targetSec: plannedSec + stepSec, reasonCode: 'largeStep' };
}
