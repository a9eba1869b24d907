import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  color?: ColorName;
}

export function TextLink({ label, onPress, color }: Props): ReactElement {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.link}>
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  label: { textDecorationLine: 'underline' },
});
