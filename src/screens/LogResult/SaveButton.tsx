import {
  formatDuration,
  isLogContradictory,
  isOvertimeImplausible,
  type Dog,
  type Session,
  type SessionLog,
} from '@doorstep/core';
import type { ReactElement } from 'react';
import type { FieldErrors, UseFormReturn } from 'react-hook-form';
import { Button, Sheet, useSheet, useToast } from '../../components/ui';
import { toSessionLog, type LogValues } from './logForm';

interface Props {
  form: UseFormReturn<LogValues>;
  dog: Dog;
  session: Session;
  label: string;
  onSave(log: SessionLog): void;
}

/** Validates the form, and first asks about each answer that looks mistaken. */
export function SaveButton({
  form,
  dog,
  session,
  label,
  onSave,
}: Props): ReactElement {
  const showToast = useToast();
  const panicSheet = useSheet();
  const overtimeSheet = useSheet();

  function saveLog(corrections?: Partial<SessionLog>): void {
    onSave({ ...toSessionLog(form.getValues()), ...corrections });
  }

  function confirmTimeAndSave(): void {
    const { actualSec } = form.getValues();
    const isTimerValue =
      session.outcome === undefined && actualSec === session.actualSec;
    if (isTimerValue && isOvertimeImplausible(session.plannedSec, actualSec)) {
      overtimeSheet.open();
    } else {
      saveLog();
    }
  }

  function saveAsDistressed(): void {
    form.setValue('outcome', 'distressed', { shouldDirty: true });
    confirmTimeAndSave();
  }

  function handleValid(values: LogValues): void {
    if (isLogContradictory(values)) {
      panicSheet.open();
    } else {
      confirmTimeAndSave();
    }
  }

  // The invalid field can be scrolled out of view.
  function handleInvalid(errors: FieldErrors<LogValues>): void {
    showToast(
      'error',
      errors.outcome?.message ??
        errors.actualSec?.message ??
        errors.note?.message ??
        'Please check your answers.',
    );
  }

  return (
    <>
      <Button
        label={label}
        onPress={form.handleSubmit(handleValid, handleInvalid)}
      />
      <Sheet
        controller={panicSheet}
        title="Calm, with some panic?"
        description={`Even brief panic usually means it was too much for ${dog.name}. Saving as calm makes the next session harder.`}
      >
        <Button
          label="Save as distressed"
          onPress={() => panicSheet.close(saveAsDistressed)}
        />
        <Button
          label="Save as calm"
          variant="secondary"
          onPress={() => panicSheet.close(confirmTimeAndSave)}
        />
        <Button
          label="Change my answers"
          variant="plain"
          onPress={() => panicSheet.close()}
        />
      </Sheet>
      <Sheet
        controller={overtimeSheet}
        title={`Were you out for ${formatDuration(session.actualSec)}?`}
        description="The timer ran well past the target. It may have kept going after you came back."
      >
        <Button
          label={`No, about ${formatDuration(session.plannedSec)}`}
          onPress={() =>
            overtimeSheet.close(() =>
              saveLog({ actualSec: session.plannedSec }),
            )
          }
        />
        <Button
          label="Yes, that’s right"
          variant="secondary"
          onPress={() => overtimeSheet.close(saveLog)}
        />
      </Sheet>
    </>
  );
}
