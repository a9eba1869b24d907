import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import { Row } from './Stack';

const PALETTES = {
  page: {
    done: colors.primary,
    current: colors.primary,
    upcoming: colors.controlBorder,
  },
  hero: {
    done: colors.heroProgress,
    current: colors.accent,
    upcoming: colors.heroFill,
  },
};

interface Props {
  stepCount: number;
  stepIndex: number;
  background?: keyof typeof PALETTES;
}

/** Decorative: the screen states the position in text. */
export function StepBar({
  stepCount,
  stepIndex,
  background = 'page',
}: Props): ReactElement {
  const palette = PALETTES[background];

  function getSegmentColor(index: number): string {
    if (index === stepIndex) {
      return palette.current;
    }
    return index < stepIndex ? palette.done : palette.upcoming;
  }

  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: getSegmentColor(index) }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 5, borderRadius: radii.round },
});
