import { MAX_PREDEPARTURE_LEVEL } from '../model/limits';
import type { LoggedSession } from '../model/records';
import { getObservedCalmSec } from './countedSessions';
import { clampTarget, decreaseTarget, increaseTarget } from './targets';
import type { Progression } from './types';

interface AbsenceContext {
  isPaused: boolean;
  wasPreviousDistressed: boolean;
}

function applyCalmAbsence(
  repeat: Progression,
  session: LoggedSession,
  { isPaused }: AbsenceContext,
): Progression {
  if (session.actualSec < session.plannedSec) {
    return { ...repeat, reasonCode: 'calmEarlyReturn' };
  }
  const plannedSec = repeat.currentAbsenceSec;
  if (isPaused) {
    return {
      ...repeat,
      lastCalmAbsenceSec: plannedSec,
      reasonCode: 'calmDuringPause',
    };
  }
  const currentAbsenceSec = increaseTarget(plannedSec);
  return {
    ...repeat,
    currentAbsenceSec,
    lastCalmAbsenceSec: plannedSec,
    reasonCode:
      currentAbsenceSec > plannedSec ? 'calmIncrease' : 'calmAtCeiling',
  };
}

function applyDistressedAbsence(
  repeat: Progression,
  session: LoggedSession,
  { wasPreviousDistressed }: AbsenceContext,
): Progression {
  const plannedSec = repeat.currentAbsenceSec;
  // A stale lastCalmAbsenceSec would yield the failed target again indefinitely.
  const isLastCalmStale =
    decreaseTarget(repeat.lastCalmAbsenceSec) >= plannedSec;
  const lastCalmAbsenceSec = isLastCalmStale
    ? getObservedCalmSec(session)
    : repeat.lastCalmAbsenceSec;
  const currentAbsenceSec = decreaseTarget(lastCalmAbsenceSec);
  const decrease = { ...repeat, currentAbsenceSec, lastCalmAbsenceSec };
  if (wasPreviousDistressed) {
    return {
      ...decrease,
      nextSessionType: 'predeparture',
      reasonCode: 'distressedTwice',
    };
  }
  return {
    ...decrease,
    reasonCode:
      currentAbsenceSec < plannedSec
        ? 'distressedDecrease'
        : 'distressedAtMinimum',
  };
}

export function applyAbsence(
  progression: Progression,
  session: LoggedSession,
  context: AbsenceContext,
): Progression {
  const repeat: Progression = {
    currentAbsenceSec: clampTarget(session.plannedSec),
    lastCalmAbsenceSec: progression.lastCalmAbsenceSec,
    predepartureLevel: MAX_PREDEPARTURE_LEVEL,
    levelCalmCount: 0,
    nextSessionType: 'absence',
    reasonCode: 'mildRepeat',
  };
  switch (session.outcome) {
    case 'calm':
      return applyCalmAbsence(repeat, session, context);
    case 'mild':
      return repeat;
    case 'distressed':
      return applyDistressedAbsence(repeat, session, context);
  }
}
