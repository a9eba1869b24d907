import {
  addDays,
  countDaysBetween,
  type Dog,
  type LocalDate,
  type Outcome,
  type Session,
} from '@doorstep/core';
import { buildDog, simulateOutcomes } from '@doorstep/core/testing';
import type { SeedDog } from './testLogins';

const OUTCOMES_BY_CHARACTER: Record<string, Outcome> = {
  c: 'calm',
  m: 'mild',
  d: 'distressed',
};

export interface SeedHistory {
  dog: Dog;
  sessions: Session[];
}

/** Builds a dog and its sessions, which end the day before `currentDate`. */
export function buildSeedHistory(
  { outcomes, notes, adoptedDaysAgo, goalInDays, ...fields }: SeedDog,
  currentDate: LocalDate,
): SeedHistory {
  const dog = buildDog({
    ...fields,
    adoptedOn: adoptedDaysAgo
      ? addDays(currentDate, -adoptedDaysAgo)
      : undefined,
    goalDate: goalInDays ? addDays(currentDate, goalInDays) : undefined,
  });
  const dailyOutcomes = [...outcomes].map(
    character => OUTCOMES_BY_CHARACTER[character] ?? null,
  );
  const sessions = simulateOutcomes(dog, dailyOutcomes, {
    lastDate: addDays(currentDate, -1),
  });
  return {
    dog,
    sessions: sessions.map(session => ({
      ...session,
      note: notes?.[countDaysBetween(session.date, currentDate)],
    })),
  };
}
