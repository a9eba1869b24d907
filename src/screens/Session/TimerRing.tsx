import {
  formatDuration,
  formatTimer,
  getStepElapsedSec,
  type SessionRun,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/ui';
import { useClockValue } from '../../hooks/useClockValue';
import { colors, type ColorName } from '../../theme';

const MAX_DIAMETER = 276;
const MIN_DIAMETER_FOR_LARGE_DIGITS = 250;
const STROKE_WIDTH = 13;
const MAX_LABEL_FONT_SCALE = 1.3;

interface Props {
  label: string;
  run: SessionRun;
  durationSec: number;
  color: ColorName;
}

/** The only component that re-renders on a timer tick. */
export function TimerRing({
  label,
  run,
  durationSec,
  color,
}: Props): ReactElement {
  const window = useWindowDimensions();
  const remainingSec =
    durationSec - useClockValue(now => getStepElapsedSec(run, now));
  const isOvertime = remainingSec < 0;
  const digits = `${isOvertime ? '+' : ''}${formatTimer(Math.abs(remainingSec))}`;
  const caption = `${isOvertime ? 'past' : 'left of'} ${formatDuration(durationSec)}`;

  const diameter = Math.min(MAX_DIAMETER, window.height * 0.33);
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const hasRoomForLargeDigits =
    diameter >= MIN_DIAMETER_FOR_LARGE_DIGITS && digits.length <= 5;

  return (
    <View
      accessible
      role="timer"
      aria-label={`${label}: ${formatDuration(Math.abs(remainingSec))} ${caption}`}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={diameter} height={diameter}>
          <Circle
            {...circle}
            stroke={remainingSec > 0 ? colors.heroFill : colors.heroPositive}
          />
          {remainingSec > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[
                (circumference * remainingSec) / durationSec,
                circumference,
              ]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant="label"
        color="onHeroSecondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {label}
      </Text>
      <Text
        variant={hasRoomForLargeDigits ? 'timer' : 'display'}
        color="onHero"
        maxFontSizeMultiplier={1}
      >
        {digits}
      </Text>
      <Text
        color="onHeroSecondary"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
