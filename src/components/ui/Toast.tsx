import { useCallback, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import FlashMessage, { showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../services/Services';
import { colors, maxFontScales, radii, typography } from '../../theme';

const TOAST_OPTIONS = {
  success: { backgroundColor: colors.calm, duration: 2_500 },
  error: { backgroundColor: colors.distressed, duration: 5_000 },
};

type ShowToast = (kind: keyof typeof TOAST_OPTIONS, message: string) => void;

export function useToast(): ShowToast {
  const { haptics } = useServices();
  return useCallback(
    (kind, message) => {
      haptics.playPattern(kind);
      AccessibilityInfo.announceForAccessibility(message);
      showMessage({ message, color: colors.onHero, ...TOAST_OPTIONS[kind] });
    },
    [haptics],
  );
}

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <FlashMessage
      position="top"
      floating
      statusBarHeight={insets.top}
      style={styles.toast}
      titleProps={{ maxFontSizeMultiplier: maxFontScales.bodyBold }}
      titleStyle={typography.bodyBold}
    />
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.control },
});
