// PLACEHOLDER
import type { Dog, Insights } from '@doorstep/core';

export function MilestoneCard(_props: { dog: Dog; insights: Insights }): null {
  return null;
}
