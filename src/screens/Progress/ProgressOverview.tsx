import type { ChartPoint, Dog, LocalDate, Session } from '@doorstep/core';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ConnectionBanner } from '../../components/Account/ConnectionBanner';
import { GoalCard } from '../../components/Audience/GoalCard';
import { MilestoneCard } from '../../components/Progress/MilestoneCard';
import { Column, SegmentedControl, Text } from '../../components/ui';
import { useInsights, usePlan } from '../../hooks/usePlan';
import { spacing } from '../../theme';
import { ChartCard } from './ChartCard';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import {
  getInitialDayCount,
  PERIOD_DAY_COUNTS,
  summarizePeriod,
  type PeriodDayCount,
} from './progressData';
import { SummaryTiles } from './SummaryTiles';

const PERIOD_OPTIONS = PERIOD_DAY_COUNTS.map(dayCount => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

interface Props {
  dog: Dog;
  sessions: readonly Session[];
  points: readonly ChartPoint[];
  currentDate: LocalDate;
}

/** Everything above the history rows. */
export function ProgressOverview({
  dog,
  sessions,
  points,
  currentDate,
}: Props): ReactElement {
  const plan = usePlan(dog);
  const insights = useInsights(dog);
  const [selectedDayCount, setSelectedDayCount] = useState<PeriodDayCount>();
  const dayCount = selectedDayCount ?? getInitialDayCount(points, currentDate);
  const period = useMemo(
    () => summarizePeriod(sessions, points, currentDate, dayCount),
    [sessions, points, currentDate, dayCount],
  );

  return (
    <Column gap="md">
      <ConnectionBanner />
      <SegmentedControl
        accessibilityLabel="Chart period"
        options={PERIOD_OPTIONS}
        value={dayCount}
        onChange={setSelectedDayCount}
      />
      {period.points.length > 0 ? (
        <>
          <ChartCard
            period={period}
            currentCalmSec={insights.currentCalmSec}
            currentLevel={plan.predepartureLevel}
            currentDate={currentDate}
          />
          <SummaryTiles
            totals={period.totals}
            insights={insights}
            plan={plan}
          />
        </>
      ) : (
        <EmptyPeriodCard
          dogName={dog.name}
          dayCount={dayCount}
          latestDate={insights.latestSession?.date}
        />
      )}
      <MilestoneCard dog={dog} plan={plan} insights={insights} />
      <GoalCard dog={dog} insights={insights} />
      <Text role="heading" variant="cardTitle" style={styles.historyHeading}>
        History
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  historyHeading: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
