import { MIN_PREDEPARTURE_LEVEL } from '../model/limits';
import type { Session } from '../model/records';
import { getCue } from './cues';

/** What a session trains: an absence of `plannedSec`, or a pre-departure level. */
export type SessionTarget = Pick<
  Session,
  'type' | 'plannedSec' | 'predepartureLevel'
>;

/**
 * An absence has one warm-up for each limit that `plannedSec` does not exceed.
 * The last limit is 30 minutes less the longest warm-up and the shortest rest.
 */
const WARM_UP_LIMITS_SEC = [60, 120, 300, 600, 900, 1200, 1695];

export function getRepetitionCount(target: SessionTarget): number {
  if (target.type === 'predeparture') {
    return getCue(target.predepartureLevel ?? MIN_PREDEPARTURE_LEVEL)
      .repetitionCount;
  }
  const warmUpCount = WARM_UP_LIMITS_SEC.filter(
    limitSec => target.plannedSec <= limitSec,
  ).length;
  return warmUpCount + 1;
}
