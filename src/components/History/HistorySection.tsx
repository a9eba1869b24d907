// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function HistorySection(_props: { dog: Dog }): null {
  return null;
}
