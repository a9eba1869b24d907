import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { durations, spacing } from '../../theme';

interface Props {
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Animates on mount; change `key` to replay. Reanimated skips it under reduced motion. */
export function FadeIn({
  durationMs = durations.shortMs,
  style,
  children,
}: Props): ReactElement {
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * spacing.sm }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: durationMs }));
  }, [progress, durationMs]);

  return <Animated.View style={[style, entryStyle]}>{children}</Animated.View>;
}
