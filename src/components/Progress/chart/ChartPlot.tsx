import { OUTCOMES } from '@doorstep/core';
import { memo, useId, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../theme';
import type { ChartGeometry } from './chartGeometry';
import { OutcomeMarker } from './OutcomeMarker';

const LINE_PROPS = {
  fill: 'none',
  stroke: colors.info,
  strokeWidth: 2.25,
  strokeLinecap: 'round',
} as const;

interface Props {
  geometry: ChartGeometry;
  /** Omits the grid, and every calm marker on the line except the last. */
  isCompact?: boolean;
}

function UnmemoizedChartPlot({
  geometry,
  isCompact = false,
}: Props): ReactElement {
  const gradientId = useId();
  const { width, height, markers } = geometry;
  const gridTicks = isCompact ? [] : geometry.ticks;
  const visibleMarkers = isCompact
    ? markers.filter(
        ({ point, isOnBaseline }, index) =>
          point.outcome !== 'calm' ||
          isOnBaseline ||
          index === markers.length - 1,
      )
    : markers;
  // Worse outcomes are drawn last, so that they stay visible where markers overlap.
  const orderedMarkers = OUTCOMES.flatMap(outcome =>
    visibleMarkers.filter(({ point }) => point.outcome === outcome),
  );

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.info} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.info} stopOpacity={0.01} />
        </LinearGradient>
      </Defs>
      {gridTicks.map(({ label, y }) => (
        <Line key={label} x2={width} y1={y} y2={y} stroke={colors.cardBorder} />
      ))}
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      <Path {...LINE_PROPS} d={geometry.solidPath} />
      <Path
        {...LINE_PROPS}
        d={geometry.dashedPath}
        strokeDasharray="1 5"
        strokeOpacity={0.7}
      />
      {orderedMarkers.map(({ point, x, y, isOnBaseline }) => (
        <OutcomeMarker
          key={point.sessionId}
          testID="chart-point"
          outcome={point.outcome}
          x={x}
          y={y}
          radius={geometry.markerRadius}
          isHollow={isOnBaseline}
        />
      ))}
    </Svg>
  );
}

/** Memoized, so that moving the selection does not redraw every marker. */
export const ChartPlot = memo(UnmemoizedChartPlot);
