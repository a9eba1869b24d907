import { MIN_PREDEPARTURE_LEVEL } from '../model/limits';
import type { Dog, Session } from '../model/records';
import { computePlan } from '../plan/computePlan';
import { getCountedSessions } from '../plan/countedSessions';

const MILD_RESULT_COUNT = 3;

/** Returns the level below the plan's after three consecutive mild results at that level. */
export function suggestPredepartureLevel(
  dog: Dog,
  sessions: readonly Session[],
): number | null {
  const mildSessions = getCountedSessions(sessions)
    .slice(-MILD_RESULT_COUNT)
    .filter(
      ({ type, outcome }) => type === 'predeparture' && outcome === 'mild',
    );
  if (mildSessions.length < MILD_RESULT_COUNT) {
    return null;
  }
  const level = computePlan(dog, sessions).predepartureLevel;
  const isSameLevel = mildSessions.every(
    ({ predepartureLevel = level }) => predepartureLevel === level,
  );
  return isSameLevel && level > MIN_PREDEPARTURE_LEVEL ? level - 1 : null;
}
