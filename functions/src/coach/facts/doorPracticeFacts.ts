import {
  CALM_RESULTS_PER_LEVEL,
  formatCount,
  getCue,
  MAX_PREDEPARTURE_LEVEL,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import { getRecommendedTarget } from './planFacts';
import { findFinalDoorSession } from './progressStatus';
import type { Facts } from './types';
import { formatDay } from './formatters';

/** An upper bound: two calm sessions for each level below the last, and one for the last. */
function countRemainingSessions(level: number): number {
  return CALM_RESULTS_PER_LEVEL * (MAX_PREDEPARTURE_LEVEL - level) + 1;
}

export function buildDoorPracticeFacts(context: CoachContext): Facts {
  const { plan, countedSessions, currentDate } = context;
  const isDoorPractice = plan.nextSessionType === 'predeparture';
  const targetLevel = getRecommendedTarget(context).predepartureLevel;
  const cue = targetLevel === undefined ? undefined : getCue(targetLevel);
  const finalSession = findFinalDoorSession(context);
  return {
    isDoorPractice,
    level: isDoorPractice && String(plan.predepartureLevel),
    remainingDoorSessions:
      isDoorPractice &&
      formatCount(
        countRemainingSessions(plan.predepartureLevel),
        'calm session',
      ),
    cue: cue?.title.toLowerCase(),
    cueInstruction: cue?.instruction,
    levelsFinishedDay:
      finalSession && formatDay(finalSession.date, currentDate),
    hasAbsences: countedSessions.some(({ type }) => type === 'absence'),
  };
}
