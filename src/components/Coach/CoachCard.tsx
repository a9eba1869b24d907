// PLACEHOLDER
import type { Dog, Insights, LocalDate, Plan } from '@doorstep/core';

export function CoachCard(_props: {
  dog: Dog;
  plan: Plan;
  insights: Insights;
  sessionDate: LocalDate;
}): null {
  return null;
}
