// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function ShareMenuButton(_props: { dog: Dog }): null {
  return null;
}
