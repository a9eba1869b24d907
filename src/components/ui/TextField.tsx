import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import {
  colors,
  maxFontScales,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme';
import { FieldError } from './FieldError';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it does not cut pasted text. */
  lengthLimit?: number;
}

export function TextField({
  label,
  value,
  error,
  lengthLimit,
  multiline,
  style,
  ...inputProps
}: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        {lengthLimit !== undefined && (
          <Text
            variant="caption"
            color={value.length > lengthLimit ? 'distressed' : 'textSecondary'}
            style={styles.counter}
          >
            {value.length}/{lengthLimit}
          </Text>
        )}
      </Row>
      <TextInput
        aria-label={label}
        value={value}
        multiline={multiline}
        maxFontSizeMultiplier={maxFontScales.body}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...inputProps}
      />
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  input: {
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.card,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.distressed },
});
