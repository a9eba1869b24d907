import type { LocalDate, Session } from '../model/records';
import { getDayNumber } from '../time/localDate';
import { isCompletedSession } from './countedSessions';

export const MAX_REST_DAYS = 2;

/** Counts the training days since the last gap of more than `MAX_REST_DAYS`. */
export function computeStreak(
  sessions: readonly Session[],
  currentDate: LocalDate,
): number {
  const dayNumbers = new Set(
    sessions
      .filter(isCompletedSession)
      .map(session => getDayNumber(session.date)),
  );
  let streakDayCount = 0;
  let laterDayNumber = getDayNumber(currentDate);
  for (const dayNumber of [...dayNumbers].sort(
    (first, second) => second - first,
  )) {
    const restDayCount = laterDayNumber - dayNumber - 1;
    if (restDayCount > MAX_REST_DAYS) {
      break;
    }
    streakDayCount += 1;
    laterDayNumber = dayNumber;
  }
  return streakDayCount;
}
