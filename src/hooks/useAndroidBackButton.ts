import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the back button's action while the screen is focused and `onPress` is defined. */
export function useAndroidBackButton(onPress: (() => void) | undefined): void {
  const isEnabled =
    useIsFocused() && onPress !== undefined && Platform.OS === 'android';
  const handlePress = useEffectEvent(() => {
    onPress?.();
    return true;
  });

  useEffect(() => {
    const subscription = isEnabled
      ? BackHandler.addEventListener('hardwareBackPress', handlePress)
      : undefined;
    return () => subscription?.remove();
  }, [isEnabled]);
}
