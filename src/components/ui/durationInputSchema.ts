import { MAX_RECORDED_SEC } from '@doorstep/core';
import { number } from 'yup';

/** Validates the value of a `DurationField`, with messages for the owner. */
export const durationInputSchema = number()
  .typeError('Use whole numbers only.')
  .max(MAX_RECORDED_SEC, 'Enter a time of 24 hours or less.');
