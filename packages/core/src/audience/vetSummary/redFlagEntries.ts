import type { SustainedDecline } from '../../insights/decline';
import { filterRecentDays } from '../../insights/recentDays';
import { RED_FLAG_LABELS } from '../../model/labels';
import type { LoggedSession } from '../../model/records';
import { formatLatestShare } from '../../model/text';
import { getCountedSessions } from '../../plan/countedSessions';
import {
  countDistressedDays,
  DISTRESSED_DAYS_TO_PAUSE,
} from '../../plan/distressedDays';
import { formatDuration } from '../../time/duration';
import { addDays } from '../../time/localDate';
import { findNoteRedFlags, findQuestionRedFlags } from '../reportedRedFlags';
import type { VetSummaryEntry, VetSummaryRequest } from './types';

const PAUSE_HISTORY_DAY_COUNT = 90;

const NO_RED_FLAGS_ENTRY: VetSummaryEntry = {
  label: 'None found',
  value: 'In the profile or in recent session notes',
};

function buildDeclineEntry(decline: SustainedDecline): VetSummaryEntry {
  return decline.kind === 'repeatedDistress'
    ? {
        label: 'Repeated distress',
        value: `In ${formatLatestShare(decline.distressedCount, decline.sessionCount)}`,
      }
    : {
        label: 'Falling calm time',
        value: `From about ${formatDuration(decline.fromSec)} to ${formatDuration(decline.toSec)}`,
      };
}

/** Describes the latest distressed days that paused the plan. A decline often clears before the appointment. */
function buildPauseEntry({
  sessions,
  currentDate,
  formatDate,
}: VetSummaryRequest): VetSummaryEntry | undefined {
  const recentSessions = getCountedSessions(
    filterRecentDays(sessions, currentDate, PAUSE_HISTORY_DAY_COUNT),
  );
  let entry: VetSummaryEntry | undefined;
  let dayCount = 0;
  for (const [index, session] of recentSessions.entries()) {
    dayCount = countDistressedDays(
      session,
      recentSessions[index - 1],
      dayCount,
    );
    if (dayCount >= DISTRESSED_DAYS_TO_PAUSE) {
      entry = {
        label: `Distressed ${dayCount} days in a row`,
        value: `From ${formatDate(addDays(session.date, 1 - dayCount))} to ${formatDate(session.date)}`,
      };
    }
  }
  return entry;
}

export function buildRedFlagEntries(
  loggedSessions: readonly LoggedSession[],
  decline: SustainedDecline | undefined,
  request: VetSummaryRequest,
): VetSummaryEntry[] {
  const { profile, coachQuestions, formatDate } = request;
  const historyEntry = decline
    ? buildDeclineEntry(decline)
    : buildPauseEntry(request);
  const entries = [
    ...profile.redFlags.map(redFlag => ({
      label: RED_FLAG_LABELS[redFlag],
      value: 'Reported in the profile',
    })),
    ...findNoteRedFlags(loggedSessions).map(({ redFlag, date, text }) => ({
      label: RED_FLAG_LABELS[redFlag],
      value: `From a note on ${formatDate(date)}: “${text}”`,
    })),
    ...findQuestionRedFlags(coachQuestions).map(({ redFlag, date }) => ({
      label: RED_FLAG_LABELS[redFlag],
      value: `Came up in a message to the app’s coach on ${formatDate(date)}`,
    })),
    ...(historyEntry ? [historyEntry] : []),
  ];
  return entries.length > 0
    ? entries.map(entry => ({ ...entry, isRedFlag: true }))
    : [NO_RED_FLAGS_ENTRY];
}
