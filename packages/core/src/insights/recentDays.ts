import type { LocalDate } from '../model/records';
import { addDays } from '../time/localDate';

/** Keeps the sessions or chart points of the last `dayCount` days, `currentDate` included. */
export function filterRecentDays<Item extends { date: LocalDate }>(
  items: readonly Item[],
  currentDate: LocalDate,
  dayCount: number,
): Item[] {
  const firstDate = addDays(currentDate, 1 - dayCount);
  return items.filter(item => item.date >= firstDate);
}
