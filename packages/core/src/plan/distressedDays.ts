import type { LoggedSession } from '../model/records';
import { countDaysBetween } from '../time/localDate';

export const DISTRESSED_DAYS_TO_PAUSE = 3;

/**
 * Counts the consecutive distressed dates that end at `session`.
 * `previousCount` is the result for `previous`, the counted session before it.
 */
export function countDistressedDays(
  session: LoggedSession,
  previous: LoggedSession | undefined,
  previousCount: number,
): number {
  if (session.outcome !== 'distressed') {
    return 0;
  }
  return previous && countDaysBetween(previous.date, session.date) === 1
    ? previousCount + 1
    : 1;
}
