import type { Outcome, SessionType } from '../model/enums';
import type { Dog, LocalDate, Session } from '../model/records';
import { replayHistory } from '../plan/computePlan';
import { getCappedCalmSec, isMeasuredAbsence } from './calmTime';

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
  /** True for a calm absence that ended too early to measure the dog's limit. */
  isEarlyReturn: boolean;
}

/** Returns one point per counted session, oldest first. */
export function buildChartPoints(
  dog: Dog,
  sessions: readonly Session[],
): ChartPoint[] {
  return replayHistory(dog, sessions).map(({ session, nextPlan }) => {
    const isAbsence = session.type === 'absence';
    return {
      sessionId: session.id,
      date: session.date,
      type: session.type,
      outcome: session.outcome,
      valueSec: isAbsence ? getCappedCalmSec(session, nextPlan) : 0,
      level: session.predepartureLevel ?? nextPlan.predepartureLevel,
      isEarlyReturn: isAbsence && !isMeasuredAbsence(session),
    };
  });
}
