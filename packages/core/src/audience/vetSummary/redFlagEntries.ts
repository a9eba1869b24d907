import type { SustainedDecline } from '../../insights/decline';
import { RED_FLAG_LABELS } from '../../model/labels';
import type { LoggedSession } from '../../model/records';
import { formatDuration } from '../../time/duration';
import { findNoteRedFlags } from '../noteRedFlags';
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
  { profile, formatDate }: VetSummaryRequest,
): VetSummaryEntry[] {
  const entries = [
    ...profile.redFlags.map(redFlag => ({
      label: RED_FLAG_LABELS[redFlag],
      value: 'Reported in the profile',
    })),
    ...findNoteRedFlags(loggedSessions).map(({ redFlag, session }) => ({
      label: RED_FLAG_LABELS[redFlag],
      value: `From a note on ${formatDate(session.date)}: “${session.note}”`,
    })),
    ...(decline ? [buildDeclineEntry(decline)] : []),
  ];
  return entries.length > 0
    ? entries.map(entry => ({ ...entry, isRedFlag: true }))
    : [NO_RED_FLAGS_ENTRY];
}
