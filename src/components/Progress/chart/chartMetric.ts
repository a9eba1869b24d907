import type { ChartPoint } from '@doorstep/core';

export type ChartMetric = 'calmTime' | 'level';

export function getChartMetric(points: readonly ChartPoint[]): ChartMetric {
  const isPredepartureOnly =
    points.length > 0 && points.every(({ type }) => type === 'predeparture');
  return isPredepartureOnly ? 'level' : 'calmTime';
}

/** Returns the points that the line joins. Door practice among absences is left out. */
export function getLinePoints(points: readonly ChartPoint[]): ChartPoint[] {
  const isLevelChart = getChartMetric(points) === 'level';
  return points.filter(({ type }) => isLevelChart || type === 'absence');
}
