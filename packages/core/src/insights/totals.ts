import type { Outcome } from '../model/enums';

export interface Totals {
  sessionCount: number;
  calmCount: number;
  mildCount: number;
  distressedCount: number;
  /** A whole number from 0 to 100; 0 when there are no sessions. */
  calmPercent: number;
}

/** Accepts counted sessions or chart points. */
export function computeTotals(
  results: readonly { outcome: Outcome }[],
): Totals {
  const counts: Record<Outcome, number> = { calm: 0, mild: 0, distressed: 0 };
  for (const { outcome } of results) {
    counts[outcome] += 1;
  }
  return {
    sessionCount: results.length,
    calmCount: counts.calm,
    mildCount: counts.mild,
    distressedCount: counts.distressed,
    calmPercent: Math.round((counts.calm * 100) / Math.max(1, results.length)),
  };
}
