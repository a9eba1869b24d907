import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, durations, radii } from '../../theme';

interface Props {
  height: number;
  width?: DimensionValue;
  radius?: keyof typeof radii;
}

export function Skeleton({
  height,
  width,
  radius = 'card',
}: Props): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: durations.longMs }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        {
          height,
          width,
          borderRadius: radii[radius],
          backgroundColor: colors.cardBorder,
        },
        pulseStyle,
      ]}
    />
  );
}
