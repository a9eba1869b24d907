import { formatDuration } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ConfirmSheet, type SheetController } from '../../ui';
import type { ProfileFieldProps } from './profileForm';

interface Props extends ProfileFieldProps {
  controller: SheetController;
  onConfirm(): void;
}

/** The question to ask when `isProfileContradictory` is true. */
export function ProfileContradictionSheet({
  control,
  controller,
  onConfirm,
}: Props): ReactElement {
  const calmTime = formatDuration(
    useWatch({ control, name: 'baselineCalmSec' }),
  );
  return (
    <ConfirmSheet
      controller={controller}
      title={`Calm for the whole ${calmTime}?`}
      description="You said the worry starts within a minute. The first session uses this time, so a shorter one is the safer start."
      confirmLabel={`Yes, keep ${calmTime}`}
      cancelLabel="Change the time"
      onConfirm={onConfirm}
    />
  );
}
