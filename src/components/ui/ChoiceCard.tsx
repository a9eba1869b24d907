import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface Props {
  role: 'checkbox' | 'radio';
  accessibilityLabel: string;
  isSelected: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChoiceCard({
  isSelected,
  style,
  ...touchableProps
}: Props): ReactElement {
  return (
    <Touchable
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.md + 1,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  // The padding compensates for the wider border, so that the content does not move.
  selected: {
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
  },
});
