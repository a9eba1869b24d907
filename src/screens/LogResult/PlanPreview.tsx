import {
  computePlan,
  describePlanTarget,
  logSession,
  type Dog,
  type Session,
} from '@doorstep/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Icon, Row, Text } from '../../components/ui';
import { useCurrentDate } from '../../hooks/useClockValue';
import { usePlan } from '../../hooks/usePlan';
import { useSessions } from '../../hooks/useRecords';
import type { LogControl } from './logForm';

interface Props {
  control: LogControl;
  dog: Dog;
  session: Session;
}

/** Shows the plan that saving the form would produce. */
export function PlanPreview({
  control,
  dog,
  session,
}: Props): ReactElement | null {
  const [outcome, actualSec, firstSignSec] = useWatch({
    control,
    name: ['outcome', 'actualSec', 'firstSignSec'],
  });
  const currentDate = useCurrentDate();
  const sessions = useSessions(dog.id);
  const currentTarget = describePlanTarget(usePlan(dog));
  if (!outcome) {
    return null;
  }

  const loggedSession = logSession(
    { ...session, status: 'completed' },
    { outcome, actualSec, firstSignSec: firstSignSec ?? undefined, signs: [] },
  );
  const nextTarget = describePlanTarget(
    computePlan(
      dog,
      sessions.map(other => (other.id === session.id ? loggedSession : other)),
    ),
  );
  const isUnchanged = nextTarget === currentTarget;
  const isFirstLogToday =
    session.date === currentDate && session.outcome === undefined;

  function describeEffect(): string {
    if (isFirstLogToday) {
      return `Tomorrow: ${nextTarget}${isUnchanged ? ' again' : ''}`;
    }
    return isUnchanged
      ? `The next session stays at ${nextTarget}`
      : `The next session changes from ${currentTarget} to ${nextTarget}`;
  }

  return (
    <Row justify="center" aria-live="polite">
      <Icon icon={CalendarDays} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {describeEffect()}
      </Text>
    </Row>
  );
}
