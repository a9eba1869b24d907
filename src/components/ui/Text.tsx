import type { ReactElement } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps,
} from 'react-native';
import {
  colors,
  maxFontScales,
  typography,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface Props extends TextProps {
  variant?: TextVariant;
  maxFontSizeMultiplier?: number;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Android caps the font size at `maxScale` but scales the line height without a cap. */
function getLineHeight(variant: TextVariant, maxScale: number): number {
  const correction =
    Platform.OS === 'android'
      ? Math.min(1, maxScale / PixelRatio.getFontScale())
      : 1;
  return typography[variant].lineHeight * correction;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = maxFontScales[variant],
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        styles.text,
        typography[variant],
        {
          color: colors[color],
          textAlign: align,
          lineHeight: getLineHeight(variant, maxFontSizeMultiplier),
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
