import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, spacing } from '../../theme';
import { HeroBackground } from './HeroBackground';

export function HeroCard({
  style,
  children,
  ...viewProps
}: ViewProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <HeroBackground />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
