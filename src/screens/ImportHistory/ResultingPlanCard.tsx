import {
  buildChartPoints,
  computePlan,
  describePlanReason,
  describePlanTarget,
  getPlanTarget,
  SESSION_TYPE_LABELS,
  type Dog,
  type Session,
} from '@doorstep/core';
import { useMemo, type ReactElement } from 'react';
import { CompactChart } from '../../components/Progress/CompactChart';
import { formatTarget } from '../../components/Session/formatTarget';
import { Column, HeroCard, Text } from '../../components/ui';
import { usePlan } from '../../hooks/usePlan';
import { useSessions } from '../../hooks/useRecords';

const CHART_POINT_COUNT = 30;

interface Props {
  dog: Dog;
  newSessions: readonly Session[];
}

export function ResultingPlanCard({ dog, newSessions }: Props): ReactElement {
  const storedSessions = useSessions(dog.id);
  const currentTarget = describePlanTarget(usePlan(dog));
  const { plan, points } = useMemo(() => {
    const sessions = [...storedSessions, ...newSessions];
    return {
      plan: computePlan(dog, sessions),
      points: buildChartPoints(dog, sessions).slice(-CHART_POINT_COUNT),
    };
  }, [dog, storedSessions, newSessions]);
  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="label" color="onHeroSecondary">
          Next session · {SESSION_TYPE_LABELS[plan.nextSessionType]}
        </Text>
        <Text
          testID="resulting-target"
          variant="display"
          color="onHero"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatTarget(getPlanTarget(plan))}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {describePlanTarget(plan) === currentTarget
            ? 'The same as without this import'
            : `Instead of ${currentTarget}`}
        </Text>
      </Column>
      {points.length > 1 && <CompactChart points={points} />}
      <Text color="onHero">
        {describePlanReason(plan.reasonCode, dog.name)}
      </Text>
    </HeroCard>
  );
}
