// PLACEHOLDER
import type { Dog, Insights } from '@doorstep/core';

export function GoalCard(_props: { dog: Dog; insights: Insights }): null {
  return null;
}
