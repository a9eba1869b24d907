import { isDepartureStep, type SessionStep } from '@doorstep/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CUE_ICONS } from '../../components/Session/cueIcons';
import { Icon, Row } from '../../components/ui';
import { colors } from '../../theme';

const MIN_BAR_HEIGHT = 8;
const MAX_BAR_HEIGHT = 44;

/** One bar per departure. Heights follow the square root, so short warm-ups stay distinct. */
export function DepartureBars({
  steps,
}: {
  steps: readonly SessionStep[];
}): ReactElement {
  const departures = steps.filter(isDepartureStep);
  const longestSec = Math.max(
    ...departures.map(departure => departure.durationSec),
  );
  return (
    <Row aria-hidden align="flex-end" style={styles.row}>
      {departures.map(({ kind, repetition, durationSec }) => (
        <View
          key={repetition}
          style={[
            styles.bar,
            kind === 'target' && styles.highlighted,
            {
              height: Math.max(
                MIN_BAR_HEIGHT,
                MAX_BAR_HEIGHT * Math.sqrt(durationSec / longestSec),
              ),
            },
          ]}
        />
      ))}
    </Row>
  );
}

/** One tile per pre-departure level, with `level` highlighted. */
export function LevelTiles({ level }: { level: number }): ReactElement {
  return (
    <Row aria-hidden style={styles.row}>
      {CUE_ICONS.map((icon, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.tile,
            index + 1 === level && styles.highlighted,
            index + 1 > level && styles.upcoming,
          ]}
        >
          <Icon
            icon={icon}
            color={index + 1 === level ? 'primary' : 'onHero'}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  bar: { flex: 1, borderRadius: 6, backgroundColor: colors.heroBorder },
  tile: {
    height: MAX_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  highlighted: { backgroundColor: colors.accent },
  upcoming: { opacity: 0.35 },
});
