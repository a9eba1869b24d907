import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { colors } from '../../../theme';
import { PLOT_INSET, type ChartGeometry } from './chartGeometry';
import { MARKER_COLORS, OutcomeMarker } from './OutcomeMarker';

const RING_RADIUS = PLOT_INSET - 1;
const SELECTED_MARKER_RADIUS = 4.5;

export function ChartCursor({
  geometry: { width, height, markers },
  sessionId,
}: {
  geometry: ChartGeometry;
  sessionId: string | undefined;
}): ReactElement | null {
  const marker = markers.find(({ point }) => point.sessionId === sessionId);
  if (!marker) {
    return null;
  }
  const { point, x, y, isOnBaseline } = marker;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Line
        x1={x}
        x2={x}
        y2={height - PLOT_INSET}
        stroke={colors.textSecondary}
        strokeDasharray="3 3"
      />
      <Circle
        cx={x}
        cy={y}
        r={RING_RADIUS}
        fill={colors.card}
        stroke={MARKER_COLORS[point.outcome]}
        strokeWidth={1.5}
      />
      <OutcomeMarker
        outcome={point.outcome}
        x={x}
        y={y}
        radius={SELECTED_MARKER_RADIUS}
        isHollow={isOnBaseline}
      />
    </Svg>
  );
}
