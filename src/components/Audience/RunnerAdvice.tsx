// PLACEHOLDER
import type { Dog, SessionTarget } from '@doorstep/core';

export function RunnerAdvice(_props: {
  dog: Dog;
  target: SessionTarget;
}): null {
  return null;
}
