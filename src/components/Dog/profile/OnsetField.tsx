import {
  ONSET_TIMING_LABELS,
  ONSET_TIMINGS,
  type OnsetTiming,
} from '@doorstep/core';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Column, FieldError, RadioCard, type IconComponent } from '../../ui';
import type { ProfileFieldProps } from './profileForm';

const ONSET_OPTIONS: Record<
  OnsetTiming,
  { description: string; icon: IconComponent }
> = {
  departureCues: {
    description: 'Keys, shoes or a coat are enough to start it.',
    icon: KeyRound,
  },
  withinOneMinute: {
    description: 'It starts almost as soon as the door closes.',
    icon: DoorClosed,
  },
  later: {
    description: 'Settled at first, and then the worry builds.',
    icon: Hourglass,
  },
};

export function OnsetField({ control }: ProfileFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'onsetTiming' });
  return (
    <Column gap="sm" role="radiogroup" aria-label="When the worry starts">
      <FieldError message={fieldState.error?.message} />
      {ONSET_TIMINGS.map(timing => (
        <RadioCard
          key={timing}
          title={ONSET_TIMING_LABELS[timing]}
          {...ONSET_OPTIONS[timing]}
          isSelected={field.value === timing}
          onPress={() => field.onChange(timing)}
        />
      ))}
    </Column>
  );
}
