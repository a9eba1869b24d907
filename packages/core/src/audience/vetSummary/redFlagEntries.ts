import type { SustainedDecline } from '../../insights/decline';
import { RED_FLAG_LABELS } from '../../model/labels';
import type { LoggedSession } from '../../model/records';
import { formatDuration } from '../../time/duration';
import { findNoteRedFlags, findQuestionRedFlags } from '../reportedRedFlags';
import type { VetSummaryEntry, VetSummaryRequest } from './types';

const NO_RED_FLAGS_ENTRY: VetSummaryEntry = {
  label: 'None found',
  value: 'In the profile or in recent session notes',
};

function buildDeclineEntry(decline: SustainedDecline): VetSummaryEntry {
  return decline.kind === 'repeatedDistress'
    ? {
        label: 'Repeated distress',
        value: `In ${decline.distressedCount} of the last ${decline.sessionCount} sessions`,
      }
    : {
        label: 'Falling calm time',
        value: `From about ${formatDuration(decline.fromSec)} to ${formatDuration(decline.toSec)}`,
      };
}

export function buildRedFlagEntries(
  loggedSessions: readonly LoggedSession[],
  decline: SustainedDecline | undefined,
  { profile, coachQuestions, formatDate }: VetSummaryRequest,
): VetSummaryEntry[] {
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
    ...(decline ? [buildDeclineEntry(decline)] : []),
  ];
  return entries.length > 0
    ? entries.map(entry => ({ ...entry, isRedFlag: true }))
    : [NO_RED_FLAGS_ENTRY];
}
