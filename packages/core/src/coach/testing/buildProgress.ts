import { computeInsights } from '../../insights';
import type { Outcome } from '../../model/enums';
import type { Dog, LocalDate, Session } from '../../model/records';
import { computePlan } from '../../plan/computePlan';
import { buildDog } from '../../testing/builders';
import { simulateOutcomes } from '../../testing/simulateHistory';
import type { DogProgress } from '../suggestedQuestions';

export const CURRENT_DATE: LocalDate = '2026-05-01';

export function buildProgress(dog: Dog, sessions: Session[] = []): DogProgress {
  return {
    dog,
    plan: computePlan(dog, sessions),
    insights: computeInsights(dog, sessions, CURRENT_DATE),
  };
}

/** Follows the plan with one of `outcomes` per day, ending on `lastDate`. */
export function simulateProgress(
  outcomes: Outcome[],
  lastDate: LocalDate = CURRENT_DATE,
): DogProgress {
  const dog = buildDog();
  return buildProgress(dog, simulateOutcomes(dog, outcomes, { lastDate }));
}
