// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function SupportSection(_props: { dog: Dog }): null {
  return null;
}
