import type {
  AgeBand,
  OnsetTiming,
  Outcome,
  RedFlag,
  SessionStatus,
  SessionType,
  Sign,
} from './enums';

/** A calendar date in the owner's time zone, formatted `YYYY-MM-DD`. */
export type LocalDate = string;

// Fields ending in `At` are epoch milliseconds; those ending in `Sec` are whole seconds.

export interface User {
  id: string;
  authSubject: string;
  createdAt: number;
  /** Local time, formatted `HH:mm`. */
  reminderTime: string;
  isReminderEnabled: boolean;
  activeDogId?: string;
}

export interface Dog {
  id: string;
  userId: string;
  name: string;
  ageBand: AgeBand;
  isRescue: boolean;
  adoptedOn?: LocalDate;
  symptoms: Sign[];
  onsetTiming: OnsetTiming;
  redFlags: RedFlag[];
  /** The longest calm time reported in setup. */
  baselineCalmSec: number;
  vetAdviceAcknowledgedAt: number[];
  dismissedGuideIds?: string[];
  goalSec?: number;
  goalDate?: LocalDate;
  createdAt: number;
  deletedAt?: number;
}

export interface AiSuggestion {
  outcome: Outcome;
  signs: Sign[];
  /** Between 0 and 1. */
  confidence: number;
}

export interface Session {
  id: string;
  dogId: string;
  /** The local date at Start. */
  date: LocalDate;
  startedAt: number;
  type: SessionType;
  status: SessionStatus;
  /** The target of an absence; 0 for pre-departure. */
  plannedSec: number;
  /** The length of the last departure made, even a warm-up; 0 for pre-departure. */
  actualSec: number;
  /** Departures in an absence; repetitions of each cue in pre-departure. */
  reps: number;
  predepartureLevel?: number;
  /** Pre-departure only: cue repetitions done, out of `reps * predepartureLevel`. */
  completedCueCount?: number;
  outcome?: Outcome;
  signs: Sign[];
  /** Counted from the start of the departure in which the sign appeared. */
  firstSignSec?: number;
  note?: string;
  /** Set when the owner answers "I don't remember" in place of an outcome. */
  logSkippedAt?: number;
  clipId?: string;
  /** Set when the monitor link was lost during the absence. */
  monitorLostAt?: number;
  /** Written only by the server. */
  aiSuggestion?: AiSuggestion;
  importedAt?: number;
  deletedAt?: number;
}

/** A completed session that has an outcome and is not deleted. */
export interface LoggedSession extends Session {
  outcome: Outcome;
}

/** The fields of a dog that the owner enters in setup. */
export type DogProfile = Pick<
  Dog,
  | 'name'
  | 'ageBand'
  | 'isRescue'
  | 'adoptedOn'
  | 'symptoms'
  | 'onsetTiming'
  | 'redFlags'
  | 'baselineCalmSec'
>;

/** The fields of a session that the owner enters on Log Result. */
export type SessionLog = Pick<
  LoggedSession,
  'outcome' | 'signs' | 'actualSec' | 'firstSignSec' | 'note'
>;
