import { formatDuration, type LocalDate } from '@doorstep/core';
import { formatDate } from '../../format/dates';

/** Returns "3 h" or "3 h by Jan 30, 2027". */
export function formatGoal(
  goalSec: number,
  goalDate: LocalDate | undefined,
): string {
  const duration = formatDuration(goalSec);
  return goalDate
    ? `${duration} by ${formatDate(goalDate, 'withYear')}`
    : duration;
}
