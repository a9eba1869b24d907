import type { ChartPoint } from '@doorstep/core';

export type ChartMetric = 'calmTime' | 'level';

export function getChartMetric(points: readonly ChartPoint[]): ChartMetric {
  const isPredepartureOnly =
    points.length > 0 && points.every(({ type }) => type === 'predeparture');
  return isPredepartureOnly ? 'level' : 'calmTime';
}

/** Returns the points that the line joins. Among other absences it skips door practice and early returns. */
export function getLinePoints(points: readonly ChartPoint[]): ChartPoint[] {
  if (getChartMetric(points) === 'level') {
    return [...points];
  }
  const absences = points.filter(({ type }) => type === 'absence');
  const measuredAbsences = absences.filter(point => !point.isEarlyReturn);
  return measuredAbsences.length > 0 ? measuredAbsences : absences;
}
