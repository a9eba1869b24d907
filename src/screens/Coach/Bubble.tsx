import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';

const BUBBLE_RADIUS = radii.card + spacing.xs;

interface Props extends ViewProps {
  author: 'owner' | 'coach';
}

export function Bubble({ author, style, ...viewProps }: Props): ReactElement {
  return <View style={[styles.bubble, styles[author], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: BUBBLE_RADIUS,
  },
  owner: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  coach: {
    width: '92%',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
});
