import type { ChartPoint } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { ChartCursor } from './chart/ChartCursor';
import type { DateRange } from './chart/chartGeometry';
import { ChartPlot } from './chart/ChartPlot';
import { describeChart } from './chart/chartText';
import { useChartGeometry } from './chart/useChartGeometry';

const PLOT_HEIGHT = 92;

interface Props {
  /** Oldest first. */
  points: readonly ChartPoint[];
  selectedSessionId?: string;
}

function CompactPlot({
  points,
  selectedSessionId,
  dateRange,
}: Props & { dateRange: DateRange }): ReactElement {
  const { geometry, handleLayout } = useChartGeometry(
    points,
    dateRange,
    PLOT_HEIGHT,
  );
  return (
    <View onLayout={handleLayout} style={styles.plot}>
      {geometry.width > 0 && (
        <>
          <ChartPlot geometry={geometry} isCompact />
          <ChartCursor geometry={geometry} sessionId={selectedSessionId} />
        </>
      )}
    </View>
  );
}

/** The progress chart without axes or gestures. It fills its parent's width. */
export function CompactChart({
  points,
  selectedSessionId,
}: Props): ReactElement | null {
  const firstDate = points[0]?.date;
  const lastDate = points[points.length - 1]?.date;
  if (!firstDate || !lastDate) {
    return null;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(points)}
      style={styles.frame}
    >
      <CompactPlot
        points={points}
        selectedSessionId={selectedSessionId}
        dateRange={{ firstDate, lastDate }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'stretch',
    minWidth: 180,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  plot: { height: PLOT_HEIGHT },
});
