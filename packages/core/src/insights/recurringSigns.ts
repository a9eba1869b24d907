import { SIGNS, type Sign } from '../model/enums';
import type { LoggedSession } from '../model/records';

const SIGN_WINDOW_SIZE = 30;
const MIN_OCCURRENCE_COUNT = 3;

export interface RecurringSign {
  sign: Sign;
  /** The sign was logged in this many of the last `sessionCount` sessions. */
  occurrenceCount: number;
  sessionCount: number;
}

/** Returns the most frequent sign first. */
export function findRecurringSigns(
  countedSessions: readonly LoggedSession[],
): RecurringSign[] {
  const sessions = countedSessions.slice(-SIGN_WINDOW_SIZE);
  return SIGNS.map(sign => ({
    sign,
    occurrenceCount: sessions.filter(({ signs }) => signs.includes(sign))
      .length,
    sessionCount: sessions.length,
  }))
    .filter(({ occurrenceCount }) => occurrenceCount >= MIN_OCCURRENCE_COUNT)
    .sort((first, second) => second.occurrenceCount - first.occurrenceCount);
}
