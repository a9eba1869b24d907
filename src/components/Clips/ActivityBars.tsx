import {
  ACTIVITY_BAR_COUNT,
  formatTimer,
  type ActivityBar,
} from '@doorstep/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../theme';

const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 32;
/** A bar with a sign also differs in height, and not only in color. */
const MIN_SIGN_LEVEL = 0.6;
const ACCESSIBILITY_STEP_SEC = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const UNREAD_BARS = Array.from(
  { length: ACTIVITY_BAR_COUNT },
  (): ActivityBar => ({ level: 0, sign: null }),
);

interface Props {
  /** Empty while the clip has no reading. */
  bars: readonly ActivityBar[];
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

function getBarHeight({ level, sign }: ActivityBar): number {
  const shownLevel = sign ? Math.max(level, MIN_SIGN_LEVEL) : level;
  return MIN_BAR_HEIGHT + shownLevel * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT);
}

function getBarColor({ sign }: ActivityBar, isPlayed: boolean): string {
  if (sign) {
    return isPlayed ? colors.mild : colors.mildMarker;
  }
  return isPlayed ? colors.info : colors.controlBorder;
}

/** The player's seek bar. */
export function ActivityBars({
  bars,
  positionSec,
  durationSec,
  onSeek,
}: Props): ReactElement {
  const [width, setWidth] = useState(1);
  const shownBars = bars.length > 0 ? bars : UNREAD_BARS;
  const barDurationSec = durationSec / shownBars.length;

  function seekWithinClip(targetSec: number): void {
    onSeek(Math.min(durationSec, Math.max(0, targetSec)));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label="Position in the clip"
      aria-valuetext={`${formatTimer(Math.floor(positionSec))} of ${formatTimer(durationSec)}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
        seekWithinClip(positionSec + direction * ACCESSIBILITY_STEP_SEC);
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent }) =>
        seekWithinClip((nativeEvent.locationX / width) * durationSec)
      }
      style={styles.bars}
    >
      {shownBars.map((bar, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: getBarHeight(bar),
              backgroundColor: getBarColor(
                bar,
                index * barDurationSec < positionSec,
              ),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 2,
    // `locationX` is relative to the touched view, which therefore must not be a bar.
    pointerEvents: 'box-only',
  },
  bar: { flex: 1, borderRadius: radii.round },
});
