// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function FirstSessionNotice(_props: { dog: Dog }): null {
  return null;
}
