import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, typography } from '../../theme';
import { FieldError } from './FieldError';
import { Column, Row } from './Stack';
import { TextField } from './TextField';

const UNITS = ['Hours', 'Minutes', 'Seconds'] as const;
type UnitTexts = Record<(typeof UNITS)[number], string>;

interface Props {
  /** `undefined` when every input is empty, and `NaN` when one is not a whole number. */
  valueSec: number | undefined;
  onChange(valueSec: number | undefined): void;
  error?: string;
}

function formatUnitTexts(valueSec: number | undefined): UnitTexts {
  if (valueSec === undefined) {
    return { Hours: '', Minutes: '', Seconds: '' };
  }
  return {
    Hours: String(Math.floor(valueSec / 3600) || ''),
    Minutes: String(Math.floor(valueSec / 60) % 60 || ''),
    Seconds: valueSec === 0 ? '0' : String(valueSec % 60 || ''),
  };
}

function parseUnitTexts(texts: UnitTexts): number | undefined {
  const digits = Object.values(texts).join('');
  if (digits === '') {
    return undefined;
  }
  return /^\d+$/.test(digits)
    ? Number(texts.Hours) * 3600 +
        Number(texts.Minutes) * 60 +
        Number(texts.Seconds)
    : NaN;
}

export function DurationField({
  valueSec,
  onChange,
  error,
}: Props): ReactElement {
  const [typedTexts, setTypedTexts] = useState(() => formatUnitTexts(valueSec));
  // Typed text such as "90" seconds stays as typed until the parent sets another value.
  const texts = Object.is(parseUnitTexts(typedTexts), valueSec)
    ? typedTexts
    : formatUnitTexts(valueSec);

  function handleChange(nextTexts: UnitTexts): void {
    setTypedTexts(nextTexts);
    onChange(parseUnitTexts(nextTexts));
  }

  return (
    <Column gap="xs">
      <Row align="flex-end">
        {UNITS.map(unit => (
          <Column key={unit} isFlexible>
            <TextField
              label={unit}
              value={texts[unit]}
              placeholder="0"
              inputMode="numeric"
              selectTextOnFocus
              onChangeText={text =>
                handleChange({ ...texts, [unit]: text.trim() })
              }
              style={styles.input}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    paddingHorizontal: spacing.sm,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    textAlign: 'center',
  },
});
