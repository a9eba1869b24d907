import {
  MAX_PREDEPARTURE_LEVEL,
  MIN_PREDEPARTURE_LEVEL,
} from '../model/limits';
import type { LoggedSession } from '../model/records';
import type { Progression } from './types';

export const CALM_RESULTS_PER_LEVEL = 2;

interface PredepartureContext {
  isPaused: boolean;
  wasLastAbsenceDistressed: boolean;
}

function applyCalmResult(
  repeat: Progression,
  { wasLastAbsenceDistressed }: PredepartureContext,
): Progression {
  if (repeat.predepartureLevel === MAX_PREDEPARTURE_LEVEL) {
    return {
      ...repeat,
      levelCalmCount: 0,
      nextSessionType: 'absence',
      reasonCode: wasLastAbsenceDistressed
        ? 'absencesResumed'
        : 'levelsCompleted',
    };
  }
  const levelCalmCount = repeat.levelCalmCount + 1;
  if (levelCalmCount < CALM_RESULTS_PER_LEVEL) {
    return { ...repeat, levelCalmCount, reasonCode: 'levelFirstCalm' };
  }
  return {
    ...repeat,
    predepartureLevel: repeat.predepartureLevel + 1,
    levelCalmCount: 0,
    reasonCode: 'levelIncrease',
  };
}

function applyDistressedResult(repeat: Progression): Progression {
  if (repeat.predepartureLevel === MIN_PREDEPARTURE_LEVEL) {
    return { ...repeat, levelCalmCount: 0, reasonCode: 'levelAtMinimum' };
  }
  return {
    ...repeat,
    predepartureLevel: repeat.predepartureLevel - 1,
    levelCalmCount: 0,
    reasonCode: 'levelDecrease',
  };
}

export function applyPredeparture(
  progression: Progression,
  session: LoggedSession,
  context: PredepartureContext,
): Progression {
  const predepartureLevel =
    session.predepartureLevel ?? progression.predepartureLevel;
  const isSameLevel = predepartureLevel === progression.predepartureLevel;
  const repeat: Progression = {
    ...progression,
    predepartureLevel,
    levelCalmCount: isSameLevel ? progression.levelCalmCount : 0,
    nextSessionType: 'predeparture',
    reasonCode: 'levelMildRepeat',
  };
  switch (session.outcome) {
    case 'calm':
      return context.isPaused
        ? { ...repeat, reasonCode: 'calmDuringPause' }
        : applyCalmResult(repeat, context);
    case 'mild':
      return predepartureLevel === MIN_PREDEPARTURE_LEVEL
        ? { ...repeat, reasonCode: 'levelMildAtMinimum' }
        : repeat;
    case 'distressed':
      return applyDistressedResult(repeat);
  }
}
