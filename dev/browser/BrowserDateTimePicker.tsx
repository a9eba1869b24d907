import { toLocalDate, toLocalTime, toTimestamp } from '@doorstep/core';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import type { DateTimePickerProps } from '../../src/services/device';

function showDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const initialDate = toLocalDate(initialValue.getTime());

  function submitValue(formData: FormData): void {
    const value = String(formData.get('value'));
    onConfirm(
      new Date(
        mode === 'date' ? toTimestamp(value) : toTimestamp(initialDate, value),
      ),
    );
  }

  return createPortal(
    <dialog ref={showDialog} onCancel={onCancel}>
      <form action={submitValue}>
        <label>
          {title}
          <input
            name="value"
            type={mode}
            required
            defaultValue={
              mode === 'date'
                ? initialDate
                : toLocalTime(initialValue.getTime())
            }
            min={minimumDate && toLocalDate(minimumDate.getTime())}
            max={maximumDate && toLocalDate(maximumDate.getTime())}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>,
    document.body,
  );
}
