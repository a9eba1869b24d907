import type { Outcome } from '../model/enums';
import type { Dog, LocalDate, Session } from '../model/records';
import { addDays, toTimestamp } from '../time/localDate';

export const FIRST_DATE: LocalDate = '2026-03-02';

export function buildDog(overrides: Partial<Dog> = {}): Dog {
  return {
    id: 'dog-1',
    userId: 'user-1',
    name: 'Maple',
    ageBand: 'adult',
    isRescue: false,
    symptoms: ['bark'],
    onsetTiming: 'later',
    redFlags: [],
    baselineCalmSec: 60,
    vetAdviceAcknowledgedAt: [],
    createdAt: toTimestamp(FIRST_DATE, '08:00'),
    ...overrides,
  };
}

/** Defaults to a calm absence at full length. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const date = overrides.date ?? FIRST_DATE;
  const isPredeparture = overrides.predepartureLevel !== undefined;
  const plannedSec = overrides.plannedSec ?? (isPredeparture ? 0 : 60);
  return {
    id: `${overrides.dogId ?? 'session'}-${date}`,
    dogId: 'dog-1',
    date,
    startedAt: toTimestamp(date, '10:00'),
    type: isPredeparture ? 'predeparture' : 'absence',
    status: 'completed',
    plannedSec,
    actualSec: plannedSec,
    reps: 1,
    outcome: 'calm',
    signs: [],
    ...overrides,
  };
}

/** Builds one session per entry, on consecutive dates from `firstDate`. */
export function buildHistory(
  entries: readonly (Outcome | Partial<Session>)[],
  firstDate: LocalDate = FIRST_DATE,
): Session[] {
  return entries.map((entry, index) =>
    buildSession({
      date: addDays(firstDate, index),
      ...(typeof entry === 'string' ? { outcome: entry } : entry),
    }),
  );
}
