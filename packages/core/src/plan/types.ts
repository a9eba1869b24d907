import type { SessionType } from '../model/enums';
import type { LoggedSession } from '../model/records';

export type PlanReasonCode =
  | 'initialAbsence'
  | 'initialDepartureCues'
  | 'initialShortBaseline'
  | 'calmIncrease'
  | 'calmAtCeiling'
  | 'calmEarlyReturn'
  | 'calmDuringPause'
  | 'mildRepeat'
  | 'distressedDecrease'
  | 'distressedAtMinimum'
  | 'distressedTwice'
  | 'levelFirstCalm'
  | 'levelIncrease'
  | 'levelMildRepeat'
  | 'levelMildAtMinimum'
  | 'levelDecrease'
  | 'levelAtMinimum'
  | 'levelsCompleted'
  | 'absencesResumed';

export interface Plan {
  dogId: string;
  currentAbsenceSec: number;
  lastCalmAbsenceSec: number;
  predepartureLevel: number;
  nextSessionType: SessionType;
  reps: number;
  /** `startedAt` of the last counted session, or the dog's `createdAt`. */
  updatedAt: number;
  isPaused: boolean;
  reasonCode: PlanReasonCode;
}

/** The state that each counted session transforms. */
export interface Progression extends Pick<
  Plan,
  | 'currentAbsenceSec'
  | 'lastCalmAbsenceSec'
  | 'predepartureLevel'
  | 'nextSessionType'
  | 'reasonCode'
> {
  /** Calm pre-departure results at `predepartureLevel`. */
  levelCalmCount: number;
}

export interface PlanTransition {
  session: LoggedSession;
  nextPlan: Plan;
}
