// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function ReminderHint(_props: { dog: Dog }): null {
  return null;
}
