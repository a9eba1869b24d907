import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../../theme';

interface Props {
  accessibilityLabel: string;
  /** Between 0 and 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  color = 'info',
}: Props): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radii.round,
    backgroundColor: colors.controlFill,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.round },
});
