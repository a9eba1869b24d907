import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, Text } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Touchable } from '../../components/ui';
import { colors, radii, sizes, spacing } from '../../theme';

const LABEL = 'Sign in with Apple';

interface Props {
  isLoading: boolean;
  onPress(): void;
}

/** Apple's guidelines require a black logo and title on white, in proportion to the button's height. */
export function AppleButton({ isLoading, onPress }: Props): ReactElement {
  return (
    <Touchable
      accessibilityLabel={LABEL}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.appleButtonText} />
      ) : (
        <Svg width={19} height={19} viewBox="0 0 24 24" style={styles.logo}>
          {/* The path is from Simple Icons (CC0). */}
          <Path
            fill={colors.appleButtonText}
            d="M12.152 6.896c-.948 0-2.415-1.078-3.96-1.04-2.04.027-3.91 1.183-4.961 3.014-2.117 3.675-.546 9.103 1.519 12.09 1.013 1.454 2.208 3.09 3.792 3.039 1.52-.065 2.09-.987 3.935-.987 1.831 0 2.35.987 3.96.948 1.637-.026 2.676-1.48 3.676-2.948 1.156-1.688 1.636-3.325 1.662-3.415-.039-.013-3.182-1.221-3.22-4.857-.026-3.04 2.48-4.494 2.597-4.559-1.429-2.09-3.623-2.324-4.39-2.376-2-.156-3.675 1.09-4.61 1.09zM15.53 3.83c.843-1.012 1.4-2.427 1.245-3.83-1.207.052-2.662.805-3.532 1.818-.78.896-1.454 2.338-1.273 3.714 1.338.104 2.715-.688 3.559-1.701"
          />
        </Svg>
      )}
      <Text allowFontScaling={false} style={styles.label}>
        {LABEL}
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
    height: sizes.button,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  logo: { marginTop: -3 },
  label: {
    color: colors.appleButtonText,
    fontSize: Math.floor(sizes.button * 0.4),
    fontWeight: '500',
  },
});
