import type { Outcome, SessionType } from '../model/enums';
import type { Dog, LocalDate, Session } from '../model/records';
import { replayHistory } from '../plan/computePlan';
import type { PlanTransition } from '../plan/types';
import { getCalmSec } from './calmTime';

/** No field is optional, so a point survives JSON and Firestore unchanged. */
export interface ChartPoint {
  sessionId: string;
  date: LocalDate;
  type: SessionType;
  outcome: Outcome;
  /** The plotted calm time; 0 for pre-departure. */
  valueSec: number;
  /** The pre-departure level practiced; 6 for an absence. */
  level: number;
}

function getPlottedSec({ session, nextPlan }: PlanTransition): number {
  if (session.type === 'predeparture') {
    return 0;
  }
  // The cap makes a distressed session a dip even when no first sign was logged.
  return session.outcome === 'distressed'
    ? Math.min(getCalmSec(session), nextPlan.currentAbsenceSec)
    : getCalmSec(session);
}

/** Returns one point per counted session, oldest first. */
export function buildChartPoints(
  dog: Dog,
  sessions: readonly Session[],
): ChartPoint[] {
  return replayHistory(dog, sessions).map(transition => {
    const { session, nextPlan } = transition;
    return {
      sessionId: session.id,
      date: session.date,
      type: session.type,
      outcome: session.outcome,
      valueSec: getPlottedSec(transition),
      level: session.predepartureLevel ?? nextPlan.predepartureLevel,
    };
  });
}
