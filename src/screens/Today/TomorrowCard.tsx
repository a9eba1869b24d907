import {
  describePlanReason,
  formatDuration,
  getPlanTarget,
  SESSION_TYPE_LABELS,
  type Dog,
  type Plan,
  type Session,
  type SessionTarget,
} from '@doorstep/core';
import Repeat from 'lucide-react-native/icons/repeat';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { formatTarget } from '../../components/Session/formatTarget';
import { Card, Pill, Row, Text } from '../../components/ui';
import { StartButton } from './StartButton';

interface Props {
  dog: Dog;
  plan: Plan;
  completedSession: Session;
}

function ChangePill({
  previous,
  next,
}: {
  previous: SessionTarget;
  next: SessionTarget;
}): ReactElement | null {
  if (previous.type !== next.type) {
    return null;
  }
  const isAbsence = next.type === 'absence';
  const change = isAbsence
    ? next.plannedSec - previous.plannedSec
    : (next.predepartureLevel ?? 0) - (previous.predepartureLevel ?? 0);
  if (change > 0) {
    return (
      <Pill
        tone="calm"
        icon={TrendingUp}
        label={isAbsence ? `${formatDuration(change)} longer` : 'Next level'}
      />
    );
  }
  if (change < 0) {
    return (
      <Pill
        icon={TrendingDown}
        label={
          isAbsence ? `${formatDuration(-change)} shorter` : 'Easier level'
        }
      />
    );
  }
  return <Pill tone="neutral" icon={Repeat} label="Same again" />;
}

export function TomorrowCard({
  dog,
  plan,
  completedSession,
}: Props): ReactElement {
  const target = getPlanTarget(plan);
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="label" color="textSecondary">
          Tomorrow · {SESSION_TYPE_LABELS[target.type]}
        </Text>
        <ChangePill previous={completedSession} next={target} />
      </Row>
      <Row justify="space-between" isWrapping>
        <Text testID="tomorrow-target" variant="title">
          {formatTarget(target)}
        </Text>
        <StartButton dog={dog} isDailyLimitReached />
      </Row>
      <Text color="textSecondary">
        {describePlanReason(plan.reasonCode, dog.name)}
      </Text>
    </Card>
  );
}
