import { addDays, formatDuration } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip, DateField, DurationField, Row } from '../../components/ui';
import { useCurrentDate } from '../../hooks/useClockValue';
import type { GoalValues } from './goalForm';

const GOAL_PRESETS_SEC = [0.5, 1, 2, 4, 8].map(hours => hours * 3600);

export function GoalFields({
  control,
}: {
  control: Control<GoalValues>;
}): ReactElement {
  const currentDate = useCurrentDate();
  const duration = useController({ control, name: 'goalSec' });
  const date = useController({ control, name: 'goalDate' });
  return (
    <>
      <Row isWrapping role="radiogroup" aria-label="Common goals">
        {GOAL_PRESETS_SEC.map(goalSec => (
          <Chip
            key={goalSec}
            role="radio"
            label={formatDuration(goalSec)}
            isSelected={duration.field.value === goalSec}
            onPress={() => duration.field.onChange(goalSec)}
          />
        ))}
      </Row>
      <DurationField
        valueSec={duration.field.value ?? undefined}
        onChange={goalSec => duration.field.onChange(goalSec ?? null)}
        error={duration.fieldState.error?.message}
      />
      <DateField
        label="Ready by"
        value={date.field.value ?? undefined}
        onChange={goalDate => date.field.onChange(goalDate ?? null)}
        minimumDate={addDays(currentDate, 1)}
      />
    </>
  );
}
