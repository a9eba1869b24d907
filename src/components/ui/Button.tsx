import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes, spacing, type ColorName } from '../../theme';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: {
    background: 'primary',
    border: 'transparent',
    foreground: 'onHero',
  },
  secondary: {
    background: 'card',
    border: 'controlBorder',
    foreground: 'text',
  },
  plain: {
    background: 'transparent',
    border: 'transparent',
    foreground: 'text',
  },
  destructive: {
    background: 'distressed',
    border: 'transparent',
    foreground: 'onHero',
  },
  destructiveOutline: {
    background: 'card',
    border: 'controlBorder',
    foreground: 'distressed',
  },
  destructiveSoft: {
    background: 'distressedSoft',
    border: 'transparent',
    foreground: 'distressed',
  },
  destructivePlain: {
    background: 'transparent',
    border: 'transparent',
    foreground: 'distressed',
  },
  heroPrimary: {
    background: 'accent',
    border: 'transparent',
    foreground: 'text',
  },
  heroSecondary: {
    background: 'heroFill',
    border: 'transparent',
    foreground: 'onHero',
  },
  heroOutline: {
    background: 'transparent',
    border: 'heroBorder',
    foreground: 'onHero',
  },
} satisfies Record<
  string,
  Record<'background' | 'border' | 'foreground', ColorName>
>;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props): ReactElement {
  const { background, border, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: colors[background], borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon icon={icon} size={18} color={foreground} />}
      <Text
        variant={size === 'small' ? 'control' : 'cardTitle'}
        color={foreground}
        align="center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
});
