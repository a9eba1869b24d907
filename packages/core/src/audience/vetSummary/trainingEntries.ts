import { findBestTime } from '../../insights/calmTime';
import { TREND_DAY_COUNT } from '../../insights/computeInsights';
import type { SustainedDecline } from '../../insights/decline';
import { filterRecentDays } from '../../insights/recentDays';
import { findRecurringSigns } from '../../insights/recurringSigns';
import { computeTotals } from '../../insights/totals';
import {
  computeLevelTrend,
  computeTrend,
  type LevelTrend,
  type Trend,
  type TrendDirection,
} from '../../insights/trend';
import { SIGN_LABELS } from '../../model/labels';
import { MAX_PREDEPARTURE_LEVEL } from '../../model/limits';
import type { LoggedSession } from '../../model/records';
import { formatDuration } from '../../time/duration';
import type { VetSummaryEntry, VetSummaryRequest } from './types';

const DIRECTION_LABELS: Record<TrendDirection, string> = {
  improving: 'Improving',
  flat: 'Little change',
  declining: 'Declining',
};

function describeCalmTrend(
  { direction, fromSec, toSec }: Trend,
  decline: SustainedDecline | undefined,
): string {
  // `direction` compares only the ends of the period, so it can hide a recent decline.
  const label =
    decline && direction !== 'declining'
      ? 'Worse lately; overall'
      : `${DIRECTION_LABELS[direction]},`;
  return `${label} from ${formatDuration(fromSec)} to ${formatDuration(toSec)}`;
}

function describeLevelChange({
  direction,
  fromLevel,
  toLevel,
}: LevelTrend): string {
  const level = `Level ${toLevel} of ${MAX_PREDEPARTURE_LEVEL}`;
  return direction === 'flat' ? level : `${level}, from level ${fromLevel}`;
}

function buildTrendEntries(
  recentSessions: readonly LoggedSession[],
  decline: SustainedDecline | undefined,
): VetSummaryEntry[] {
  const entries: VetSummaryEntry[] = [];
  const trend = computeTrend(recentSessions);
  if (trend) {
    entries.push({
      label: `Calm time, last ${TREND_DAY_COUNT} days`,
      value: describeCalmTrend(trend, decline),
    });
  }
  const levelTrend = computeLevelTrend(recentSessions);
  if (levelTrend) {
    entries.push({
      label: `Departure cues, last ${TREND_DAY_COUNT} days`,
      value: describeLevelChange(levelTrend),
    });
  }
  return entries;
}

export function buildTrainingEntries(
  countedSessions: readonly LoggedSession[],
  decline: SustainedDecline | undefined,
  { currentDate, formatDate }: VetSummaryRequest,
): VetSummaryEntry[] {
  const [firstSession] = countedSessions;
  if (!firstSession) {
    return [{ label: 'Sessions', value: 'None logged yet' }];
  }
  const totals = computeTotals(countedSessions);
  const entries: VetSummaryEntry[] = [
    {
      label: 'Method',
      value: `Gradual desensitization, since ${formatDate(firstSession.date)}`,
    },
    {
      label: 'Training days',
      value: `${totals.sessionCount} (${totals.calmCount} calm, ${totals.mildCount} with mild signs, ${totals.distressedCount} distressed)`,
    },
    ...buildTrendEntries(
      filterRecentDays(countedSessions, currentDate, TREND_DAY_COUNT),
      decline,
    ),
  ];
  const bestTime = findBestTime(countedSessions);
  if (bestTime) {
    entries.push({
      label: 'Longest calm absence',
      value: `${formatDuration(bestTime.durationSec)}, on ${formatDate(bestTime.session.date)}`,
    });
  }
  const signs = findRecurringSigns(countedSessions);
  if (signs[0]) {
    entries.push({
      label: `Recurring signs, last ${signs[0].sessionCount} training days`,
      value: signs
        .map(
          ({ sign, occurrenceCount }) =>
            `${SIGN_LABELS[sign]} (${occurrenceCount} days)`,
        )
        .join(', '),
    });
  }
  return entries;
}
