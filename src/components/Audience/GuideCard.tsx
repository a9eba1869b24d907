// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function GuideCard(_props: { dog: Dog }): null {
  return null;
}
