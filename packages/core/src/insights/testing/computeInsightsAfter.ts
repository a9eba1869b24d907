import { buildDog, buildHistory, FIRST_DATE } from '../../testing';
import { addDays } from '../../time/localDate';
import { computeInsights } from '../computeInsights';

/** A numeric entry is a calm absence of that many seconds. */
export function computeInsightsAfter(
  entries,
  { restDayCount = 0, ...dogOverrides } = {},
) {
  return computeInsights(
    buildDog(dogOverrides),
    buildHistory(
      entries.map(entry =>
        typeof entry === 'number' ? { plannedSec: entry } : entry,
      ),
    ),
    addDays(FIRST_DATE, entries.length - 1 + restDayCount),
  );
}

export const DOOR_ENTRIES = [1, 1, 2, 2, 3].map(predepartureLevel => ({
  predepartureLevel,
}));
