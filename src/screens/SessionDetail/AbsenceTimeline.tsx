import type { Outcome, Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARKER_COLORS } from '../../components/Progress/chart/OutcomeMarker';
import { colors, radii } from '../../theme';

/** Shows the time away against the target: calm until the first sign, then in the outcome's color. */
export function AbsenceTimeline({
  session: { plannedSec, actualSec, firstSignSec = 0 },
  outcome,
}: {
  session: Session;
  outcome: Outcome;
}): ReactElement {
  const calmSec = Math.min(firstSignSec, actualSec);
  return (
    <View aria-hidden style={styles.track}>
      <View style={{ flexGrow: calmSec, backgroundColor: colors.calm }} />
      <View
        style={{
          flexGrow: actualSec - calmSec,
          backgroundColor: MARKER_COLORS[outcome],
        }}
      />
      <View style={{ flexGrow: Math.max(0, plannedSec - actualSec) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.controlFill,
    overflow: 'hidden',
  },
});
