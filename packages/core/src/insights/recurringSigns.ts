import { SIGNS, type Sign } from '../model/enums';
import type { LoggedSession } from '../model/records';

const SIGN_WINDOW_SIZE = 30;
const MIN_OCCURRENCE_COUNT = 3;
const RECENT_SESSION_COUNT = 5;

export interface RecurringSign {
  sign: Sign;
  /** The sign was logged in this many of the last `sessionCount` sessions. */
  occurrenceCount: number;
  sessionCount: number;
  /** True when the sign was logged in the last `RECENT_SESSION_COUNT` sessions. */
  isRecent: boolean;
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
    isRecent: sessions
      .slice(-RECENT_SESSION_COUNT)
      .some(({ signs }) => signs.includes(sign)),
  }))
    .filter(({ occurrenceCount }) => occurrenceCount >= MIN_OCCURRENCE_COUNT)
    .sort((first, second) => second.occurrenceCount - first.occurrenceCount);
}
