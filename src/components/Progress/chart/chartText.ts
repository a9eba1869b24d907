import {
  computeTotals,
  formatCount,
  formatDuration,
  type ChartPoint,
} from '@doorstep/core';
import { formatDate } from '../../../format/dates';
import { getChartMetric, getLinePoints, type ChartMetric } from './chartMetric';

export const METRIC_LABELS: Record<ChartMetric, string> = {
  calmTime: 'Calm time alone',
  level: 'Door practice',
};

export function formatPointValue(point: ChartPoint): string {
  return point.type === 'absence'
    ? formatDuration(point.valueSec)
    : `Level ${point.level}`;
}

function describePoint(point: ChartPoint): string {
  return `${formatPointValue(point).toLowerCase()} on ${formatDate(point.date, 'short')}`;
}

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeChart(points: readonly ChartPoint[]): string {
  const linePoints = getLinePoints(points);
  const first = linePoints[0];
  const last = linePoints[linePoints.length - 1];
  const title = `${METRIC_LABELS[getChartMetric(points)]} chart`;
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
