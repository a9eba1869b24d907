import {
  countDaysBetween,
  MAX_REST_DAYS,
  type ChartPoint,
  type LocalDate,
} from '@doorstep/core';
import { getChartMetric, getLinePoints } from './chartMetric';
import { buildDurationAxis, LEVEL_AXIS } from './valueAxis';

/** Keeps a selected marker at the edge of the plot inside the viewport. */
export const PLOT_INSET = 11;
/** Points further apart than this, which also ends a streak, are joined by a dashed line. */
const MAX_SOLID_DAY_COUNT = MAX_REST_DAYS + 1;
const MIN_MARKER_RADIUS = 2;
const MAX_MARKER_RADIUS = 5;

/** Both dates are inclusive. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

export interface ChartSize {
  width: number;
  height: number;
}

export interface Marker {
  point: ChartPoint;
  x: number;
  y: number;
  dayIndex: number;
  /** True for door practice among absences. */
  isOnBaseline: boolean;
}

export interface ChartGeometry extends ChartSize {
  ticks: { label: string; y: number }[];
  markers: Marker[];
  markerRadius: number;
  solidPath: string;
  dashedPath: string;
  areaPath: string;
}

function formatPosition({ x, y }: { x: number; y: number }): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildLinePaths(
  markers: readonly Marker[],
): Pick<ChartGeometry, 'solidPath' | 'dashedPath'> {
  const paths = { solidPath: '', dashedPath: '' };
  markers.forEach((marker, index) => {
    const previous = markers[index - 1];
    if (previous) {
      const isGap = marker.dayIndex - previous.dayIndex > MAX_SOLID_DAY_COUNT;
      paths[isGap ? 'dashedPath' : 'solidPath'] +=
        `M${formatPosition(previous)}L${formatPosition(marker)}`;
    }
  });
  return paths;
}

function buildAreaPath(markers: readonly Marker[], baselineY: number): string {
  const [first] = markers;
  return first
    ? `M${formatPosition({ x: first.x, y: baselineY })}L${markers.map(formatPosition).join('L')}V${baselineY}Z`
    : '';
}

/** `points` are oldest first and lie within the date range. */
export function computeChartGeometry(
  points: readonly ChartPoint[],
  { firstDate, lastDate }: DateRange,
  { width, height }: ChartSize,
): ChartGeometry {
  const isLevelChart = getChartMetric(points) === 'level';
  const linePoints = getLinePoints(points);
  const axis = isLevelChart
    ? LEVEL_AXIS
    : buildDurationAxis(points.map(point => point.valueSec));
  const baselineY = height - PLOT_INSET;
  const lastDayIndex = countDaysBetween(firstDate, lastDate);
  const dayWidth = (width - 2 * PLOT_INSET) / Math.max(1, lastDayIndex);

  function getY(value: number): number {
    return baselineY - axis.getFraction(value) * (baselineY - PLOT_INSET);
  }

  const markers = points.map((point): Marker => {
    const dayIndex = countDaysBetween(firstDate, point.date);
    return {
      point,
      dayIndex,
      x: lastDayIndex === 0 ? width / 2 : PLOT_INSET + dayIndex * dayWidth,
      y: getY(isLevelChart ? point.level : point.valueSec),
      isOnBaseline: !isLevelChart && point.type === 'predeparture',
    };
  });
  const lineMarkers = markers.filter(({ point }) => linePoints.includes(point));

  return {
    width,
    height,
    ticks: axis.ticks.map(({ value, label }) => ({ label, y: getY(value) })),
    markers,
    markerRadius: Math.min(
      MAX_MARKER_RADIUS,
      Math.max(MIN_MARKER_RADIUS, dayWidth * 0.36),
    ),
    ...buildLinePaths(lineMarkers),
    areaPath: buildAreaPath(lineMarkers, baselineY),
  };
}

export function findNearestMarker(
  markers: readonly Marker[],
  x: number,
): Marker | undefined {
  let nearest: Marker | undefined;
  for (const marker of markers) {
    if (!nearest || Math.abs(marker.x - x) < Math.abs(nearest.x - x)) {
      nearest = marker;
    }
  }
  return nearest;
}
