import {
  computeTotals,
  formatCount,
  formatDuration,
  type ChartPoint,
} from '@doorstep/core';
import { formatDate } from '../../../format/dates';
import { getChartMetric, type ChartMetric } from './valueAxis';

export const METRIC_LABELS: Record<ChartMetric, string> = {
  calmTime: 'Calm time alone',
  level: 'Door practice',
};

/** The value of an absence that was not calm is an estimate of the calm part. */
export function formatPointValue(point: ChartPoint): string {
  if (point.type === 'predeparture') {
    return `Level ${point.level}`;
  }
  const duration = formatDuration(point.valueSec);
  return point.outcome === 'calm' ? duration : `About ${duration}`;
}

function describePoint(point: ChartPoint): string {
  return `${formatPointValue(point).toLowerCase()} on ${formatDate(point.date, 'short')}`;
}

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeChart(points: readonly ChartPoint[]): string {
  const metric = getChartMetric(points);
  const linePoints = points.filter(
    ({ type }) => metric === 'level' || type === 'absence',
  );
  const first = linePoints[0];
  const last = linePoints[linePoints.length - 1];
  const title = `${METRIC_LABELS[metric]} chart`;
  if (!first || !last) {
    return `${title}: no sessions.`;
  }
  const values =
    first === last
      ? describePoint(last)
      : `from ${describePoint(first)} to ${describePoint(last)}`;
  const { sessionCount, calmCount, mildCount, distressedCount } =
    computeTotals(points);
  return `${title}: ${values}. ${formatCount(sessionCount, 'session')}: ${calmCount} calm, ${mildCount} with mild signs, ${distressedCount} distressed.`;
}
