import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticPattern, Haptics } from '../services/device';

const FEEDBACK_TYPES: Record<HapticPattern, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
  error: HapticFeedbackTypes.notificationError,
};

export const nativeHaptics: Haptics = {
  playPattern: pattern => trigger(FEEDBACK_TYPES[pattern]),
};
