import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { detectDoubleTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  accessibilityLabel: string;
  onPress(): void;
  /** For steppers and toggles, where each of two quick taps is intended. */
  allowsDoubleTap?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: it has a label, shows the press, and acts once on a double tap. */
export function Touchable({
  accessibilityLabel,
  onPress,
  allowsDoubleTap = false,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactElement {
  function handlePress(event: GestureResponderEvent): void {
    if (allowsDoubleTap || !detectDoubleTap(event)) {
      onPress();
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.72, transform: [{ scale: 0.985 }] },
});
