import type { Dog, LoggedSession } from '../model/records';
import type { Plan } from '../plan/types';

export type PaceReasonCode =
  | 'earlySigns'
  | 'mildSigns'
  | 'repeatedMild'
  | 'recentSetback'
  | 'signWhileCalm'
  | 'secondAttempt'
  | 'firstAbsences'
  | 'rebuilding'
  | 'frequentSetbacks'
  | 'longAbsence'
  | 'sustainableRate'
  | 'longBreak'
  | 'largeStep'
  | 'puppyLimit'
  | 'goalReached';

export interface PaceSuggestion {
  targetSec: number;
  reasonCode: PaceReasonCode;
}

export interface PaceContext {
  dog: Dog;
  plan: Plan;
  /** Counted absences, oldest first. */
  absences: readonly LoggedSession[];
  lastAbsence?: LoggedSession;
  /** The longest calm absence; 0 when there is none. */
  bestSec: number;
  /** Days since the last counted session; 0 when there is none. */
  breakDayCount: number;
}

/** Returns the longest target that the rule allows, or nothing when it does not apply. */
export type PaceRule = (context: PaceContext) => PaceSuggestion | undefined;
