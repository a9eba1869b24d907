import type { LocalDate, LoggedSession } from '../model/records';
import { formatLatestShare } from '../model/text';
import { formatDuration } from '../time/duration';
import { getCalmSec, isMeasuredAbsence } from './calmTime';
import { filterRecentDays } from './recentDays';
import { getLowerMedian } from './statistics';
import { computeTotals } from './totals';

const DECLINE_DAY_COUNT = 42;
const DECLINE_WINDOW_SIZE = 6;
const RECOVERY_SESSION_COUNT = 2;
const MAX_CALM_TIME_RATIO = 0.6;
const MIN_NON_CALM_COUNT = 4;
const DISTRESS_THRESHOLDS = [
  { sessionCount: DECLINE_WINDOW_SIZE, distressedCount: 4 },
  { sessionCount: 3, distressedCount: 3 },
];

type DeclineEvidence =
  | { kind: 'repeatedDistress'; distressedCount: number; sessionCount: number }
  | { kind: 'calmTimeDecrease'; fromSec: number; toSec: number };

export type SustainedDecline = DeclineEvidence & {
  /** `startedAt` of the latest session that was not calm. */
  lastSignAt: number;
};

function findRepeatedDistress(
  sessions: readonly LoggedSession[],
): DeclineEvidence | undefined {
  for (const threshold of DISTRESS_THRESHOLDS) {
    const { distressedCount, sessionCount } = computeTotals(
      sessions.slice(-threshold.sessionCount),
    );
    if (distressedCount >= threshold.distressedCount) {
      return { kind: 'repeatedDistress', distressedCount, sessionCount };
    }
  }
  return undefined;
}

function findCalmTimeDecrease(
  sessions: readonly LoggedSession[],
): DeclineEvidence | undefined {
  const absences = sessions.filter(isMeasuredAbsence);
  const latestAbsences = absences.slice(-DECLINE_WINDOW_SIZE);
  const earlierAbsences = absences.slice(
    -2 * DECLINE_WINDOW_SIZE,
    -DECLINE_WINDOW_SIZE,
  );
  const fromSec = getLowerMedian(earlierAbsences.map(getCalmSec)) ?? 0;
  const toSec = getLowerMedian(latestAbsences.map(getCalmSec)) ?? 0;
  const { mildCount, distressedCount } = computeTotals(latestAbsences);
  return mildCount + distressedCount >= MIN_NON_CALM_COUNT &&
    toSec < fromSec * MAX_CALM_TIME_RATIO
    ? { kind: 'calmTimeDecrease', fromSec, toSec }
    : undefined;
}

/** Detects grounds for a vet referral. Unlike the plan's pause, it ignores rest days. */
export function detectSustainedDecline(
  countedSessions: readonly LoggedSession[],
  currentDate: LocalDate,
): SustainedDecline | undefined {
  const sessions = filterRecentDays(
    countedSessions,
    currentDate,
    DECLINE_DAY_COUNT,
  );
  const lastNonCalmSession = sessions
    .slice(-RECOVERY_SESSION_COUNT)
    .filter(({ outcome }) => outcome !== 'calm')
    .pop();
  if (!lastNonCalmSession) {
    return undefined;
  }
  const evidence =
    findRepeatedDistress(sessions) ?? findCalmTimeDecrease(sessions);
  return evidence && { ...evidence, lastSignAt: lastNonCalmSession.startedAt };
}

export function describeSustainedDecline(
  decline: SustainedDecline,
  dogName: string,
): string {
  const evidence =
    decline.kind === 'repeatedDistress'
      ? `${dogName} was distressed in ${formatLatestShare(decline.distressedCount, decline.sessionCount)}.`
      : `${dogName}’s calm time has fallen from about ${formatDuration(decline.fromSec)} to ${formatDuration(decline.toSec)}.`;
  return `${evidence} Pain or illness can make being alone harder, so please talk to your vet.`;
}
