import type { ChartPoint, LocalDate } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { durations } from '../../theme';
import { Column, FadeIn, Row } from '../ui';
import { DateLabels, ValueLabels } from './chart/ChartAxes';
import { ChartCursor } from './chart/ChartCursor';
import { findNearestMarker, type DateRange } from './chart/chartGeometry';
import { ChartLegend } from './chart/ChartLegend';
import { ChartPlot } from './chart/ChartPlot';
import { describeChart } from './chart/chartText';
import { useChartGeometry } from './chart/useChartGeometry';

const PLOT_HEIGHT = 184;
/** Below Android's 8 dp scroll threshold, so the direction is decided before the list scrolls. */
const DRAG_THRESHOLD = 7;
const LONG_PRESS_MS = 300;

interface Props {
  points: readonly ChartPoint[];
  dateRange: DateRange;
  currentDate: LocalDate;
  selectedSessionId?: string;
  onSelect(sessionId: string): void;
}

export function ProgressChart({
  points,
  dateRange,
  currentDate,
  selectedSessionId,
  onSelect,
}: Props): ReactElement {
  const { geometry, handleLayout } = useChartGeometry(
    points,
    dateRange,
    PLOT_HEIGHT,
  );
  const { markers } = geometry;
  // Without a line, a single marker is easy to miss.
  const cursorSessionId =
    points.length === 1 ? points[0]?.sessionId : selectedSessionId;

  function selectNearestPoint({ x }: { x: number }): void {
    const marker = findNearestMarker(markers, x);
    if (marker && marker.point.sessionId !== selectedSessionId) {
      onSelect(marker.point.sessionId);
    }
  }

  // A vertical drag fails every gesture, which leaves it to the enclosing list.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(selectNearestPoint)
      .onUpdate(selectNearestPoint),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(selectNearestPoint)
      .withTestId('chart-tap'),
  );

  return (
    <Column gap="md">
      <Row align="stretch">
        <ValueLabels ticks={geometry.ticks} />
        <Column isFlexible>
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              accessible
              role="img"
              aria-label={describeChart(points)}
              onLayout={handleLayout}
              style={styles.plot}
            >
              {geometry.width > 0 && (
                <FadeIn
                  key={dateRange.firstDate}
                  durationMs={durations.longMs}
                  style={StyleSheet.absoluteFill}
                >
                  <ChartPlot geometry={geometry} />
                  <ChartCursor
                    geometry={geometry}
                    sessionId={cursorSessionId}
                  />
                </FadeIn>
              )}
            </View>
          </GestureDetector>
          <DateLabels dateRange={dateRange} currentDate={currentDate} />
        </Column>
      </Row>
      <ChartLegend
        hasBaselineMarkers={markers.some(marker => marker.isOnBaseline)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT },
});
