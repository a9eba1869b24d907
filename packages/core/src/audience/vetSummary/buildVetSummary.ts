import { detectSustainedDecline } from '../../insights/decline';
import type { AgeBand, OnsetTiming, Sign } from '../../model/enums';
import { OUTCOME_LABELS, SIGN_LABELS } from '../../model/labels';
import type { LoggedSession } from '../../model/records';
import {
  compareSessions,
  getCountedSessions,
  isLoggedSession,
} from '../../plan/countedSessions';
import { getCue } from '../../session/cues';
import { formatDuration } from '../../time/duration';
import { buildRedFlagEntries } from './redFlagEntries';
import { buildTrainingEntries } from './trainingEntries';
import type { VetSummary, VetSummaryEntry, VetSummaryRequest } from './types';

const RECENT_SESSION_COUNT = 10;

const AGE_DESCRIPTIONS: Record<AgeBand, string> = {
  puppy: 'Puppy, under 1 year',
  adult: 'Adult, 1 to 7 years',
  senior: 'Senior, 8 years or older',
};

const ONSET_DESCRIPTIONS: Record<OnsetTiming, string> = {
  departureCues: 'While the owner gets ready to leave',
  withinOneMinute: 'Within a minute of being left',
  later: 'More than a minute after being left',
};

function formatSigns(signs: readonly Sign[]): string {
  return signs.map(sign => SIGN_LABELS[sign]).join(', ');
}

function buildProfileEntries({
  profile,
  formatDate,
}: VetSummaryRequest): VetSummaryEntry[] {
  const background = profile.adoptedOn
    ? `Rescue, adopted ${formatDate(profile.adoptedOn)}`
    : 'Rescue';
  return [
    { label: 'Age', value: AGE_DESCRIPTIONS[profile.ageBand] },
    ...(profile.isRescue ? [{ label: 'Background', value: background }] : []),
    {
      label: 'Signs when alone',
      value: formatSigns(profile.symptoms) || 'None reported',
    },
    {
      label: 'Distress starts',
      value: ONSET_DESCRIPTIONS[profile.onsetTiming],
    },
    {
      label: 'Owner’s first estimate of calm time',
      value: formatDuration(profile.baselineCalmSec),
    },
  ];
}

function describeExercise({
  predepartureLevel,
  plannedSec,
  actualSec,
}: LoggedSession): string {
  if (predepartureLevel !== undefined) {
    return `Departure cues, level ${predepartureLevel} (${getCue(predepartureLevel).title.toLowerCase()}).`;
  }
  return actualSec === plannedSec
    ? `Alone for ${formatDuration(actualSec)}.`
    : `Alone for ${formatDuration(actualSec)} (planned ${formatDuration(plannedSec)}).`;
}

function describeSessionDetails(session: LoggedSession): string {
  const { signs, firstSignSec, note } = session;
  return [
    describeExercise(session),
    signs.length > 0 && `${formatSigns(signs)}.`,
    firstSignSec !== undefined &&
      `First sign at ${formatDuration(firstSignSec)}.`,
    note && `“${note}”`,
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildVetSummary(request: VetSummaryRequest): VetSummary {
  const { profile, sessions, currentDate, formatDate } = request;
  const loggedSessions = sessions.filter(isLoggedSession).sort(compareSessions);
  const countedSessions = getCountedSessions(loggedSessions);
  const decline = detectSustainedDecline(countedSessions, currentDate);
  const sessionEntries = loggedSessions
    .slice(-RECENT_SESSION_COUNT)
    .reverse()
    .map(session => ({
      label: `${formatDate(session.date)} · ${OUTCOME_LABELS[session.outcome]}`,
      value: describeSessionDetails(session),
      outcome: session.outcome,
    }));

  return {
    title: `${profile.name}: behavior when left alone`,
    subtitle: `The owner’s observations as of ${formatDate(currentDate)}, logged in Doorstep. Not a diagnosis.`,
    sections: [
      {
        heading: 'Red flags',
        entries: buildRedFlagEntries(loggedSessions, decline, request),
      },
      { heading: 'Profile', entries: buildProfileEntries(request) },
      {
        heading: 'Training and trend',
        entries: buildTrainingEntries(countedSessions, decline, request),
      },
      { heading: 'Recent sessions', entries: sessionEntries },
    ].filter(section => section.entries.length > 0),
  };
}
