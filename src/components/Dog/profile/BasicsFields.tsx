import {
  AGE_BAND_LABELS,
  AGE_BANDS,
  MAX_DOG_NAME_LENGTH,
  type AgeBand,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useCurrentDate } from '../../../hooks/useClockValue';
import {
  ChoiceCard,
  Column,
  DateField,
  FieldError,
  Row,
  SegmentedControl,
  Text,
  TextField,
} from '../../ui';
import type { ProfileFieldProps } from './profileForm';

const AGE_RANGES: Record<AgeBand, string> = {
  puppy: 'Under 1',
  adult: '1 to 7',
  senior: '8 and up',
};

const RESCUE_OPTIONS = [
  { value: false, label: 'No' },
  { value: true, label: 'Yes' },
];

export function BasicsFields({ control }: ProfileFieldProps): ReactElement {
  const currentDate = useCurrentDate();
  const name = useController({ control, name: 'name' });
  const ageBand = useController({ control, name: 'ageBand' });
  const { field: isRescue } = useController({ control, name: 'isRescue' });
  const { field: adoptedOn } = useController({ control, name: 'adoptedOn' });

  return (
    <Column gap="lg">
      <TextField
        label="Name"
        placeholder="Your dog’s name"
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error?.message}
        lengthLimit={MAX_DOG_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          Age in years
        </Text>
        <Row role="radiogroup" aria-label="Age" isWrapping>
          {AGE_BANDS.map(band => (
            <ChoiceCard
              key={band}
              role="radio"
              accessibilityLabel={`${AGE_BAND_LABELS[band]}, ${AGE_RANGES[band]}`}
              isSelected={ageBand.field.value === band}
              onPress={() => ageBand.field.onChange(band)}
              style={styles.ageCard}
            >
              <Text variant="cardTitle">{AGE_BAND_LABELS[band]}</Text>
              <Text variant="caption" color="textSecondary">
                {AGE_RANGES[band]}
              </Text>
            </ChoiceCard>
          ))}
        </Row>
        <FieldError message={ageBand.fieldState.error?.message} />
      </Column>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          Is your dog a rescue?
        </Text>
        <SegmentedControl
          accessibilityLabel="Is your dog a rescue?"
          options={RESCUE_OPTIONS}
          value={isRescue.value}
          onChange={isRescue.onChange}
        />
      </Column>
      {isRescue.value && (
        <DateField
          label="Adoption date"
          value={adoptedOn.value ?? undefined}
          maximumDate={currentDate}
          onChange={date => adoptedOn.onChange(date ?? null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  ageCard: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 0 },
});
