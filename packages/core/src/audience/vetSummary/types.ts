import type { CoachQuestion } from '../../coach/messages';
import type { Outcome } from '../../model/enums';
import type { DogProfile, LocalDate, Session } from '../../model/records';

export interface VetSummaryRequest {
  profile: DogProfile;
  /** This dog's sessions, in any order. */
  sessions: readonly Session[];
  /** Scanned for red flags. They can be personal, so they are never quoted. */
  coachQuestions: readonly CoachQuestion[];
  currentDate: LocalDate;
  formatDate(date: LocalDate): string;
}

export interface VetSummaryEntry {
  label: string;
  value: string;
  /** Set on an entry that describes one session. */
  outcome?: Outcome;
  isRedFlag?: boolean;
}

export interface VetSummarySection {
  heading: string;
  entries: VetSummaryEntry[];
}

export interface VetSummary {
  title: string;
  subtitle: string;
  sections: VetSummarySection[];
}
