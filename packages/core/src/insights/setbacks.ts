import type { LocalDate, LoggedSession } from '../model/records';
import { countDaysBetween } from '../time/localDate';
import { isCalmAbsence } from './calmTime';

/** Starts at a distressed absence and lasts until a calm absence matches `previousBestSec`. */
export interface Setback {
  sessionId: string;
  date: LocalDate;
  previousBestSec: number;
}

export interface Recovery extends Setback {
  recoveredOn: LocalDate;
  dayCount: number;
}

export interface SetbackHistory {
  /** Oldest first. */
  recoveries: Recovery[];
  currentSetback?: Setback;
}

export function findSetbacks(
  countedSessions: readonly LoggedSession[],
): SetbackHistory {
  const recoveries: Recovery[] = [];
  let currentSetback: Setback | undefined;
  let bestSec = 0;
  for (const session of countedSessions) {
    const { id, date, type, outcome, actualSec } = session;
    if (type === 'absence' && outcome === 'distressed' && bestSec > 0) {
      currentSetback ??= { sessionId: id, date, previousBestSec: bestSec };
    } else if (isCalmAbsence(session) && actualSec >= bestSec) {
      if (currentSetback) {
        recoveries.push({
          ...currentSetback,
          recoveredOn: date,
          dayCount: countDaysBetween(currentSetback.date, date),
        });
      }
      currentSetback = undefined;
      bestSec = actualSec;
    }
  }
  return { recoveries, currentSetback };
}
