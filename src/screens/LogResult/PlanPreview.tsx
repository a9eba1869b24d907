import {
  addDays,
  computePlan,
  describePlanChange,
  describePlanTarget,
  getPlanTarget,
  logSession,
  type Dog,
  type Session,
} from '@doorstep/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo, useDeferredValue, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  formatSuggestion,
  formatTarget,
} from '../../components/Session/formatTarget';
import { Column, Icon, Row, Text } from '../../components/ui';
import { useCurrentDate } from '../../hooks/useClockValue';
import { findEasierTarget } from '../../hooks/useEasierTarget';
import { usePlan } from '../../hooks/usePlan';
import { useSessions } from '../../hooks/useRecords';
import {
  useIsTimeAwayMissing,
  type LogControl,
  type LogValues,
} from './logForm';

interface Props {
  control: LogControl;
  dog: Dog;
  session: Session;
}

type PlanEffectProps = Omit<Props, 'control'> &
  Pick<LogValues, 'outcome' | 'actualSec' | 'firstSignSec'>;

function UnmemoizedPlanEffect({
  dog,
  session,
  outcome,
  actualSec,
  firstSignSec,
}: PlanEffectProps): ReactElement {
  const currentDate = useCurrentDate();
  const sessions = useSessions(dog.id);
  const currentPlan = usePlan(dog);

  const loggedSession = logSession(
    { ...session, status: 'completed' },
    { outcome, actualSec, firstSignSec: firstSignSec ?? undefined, signs: [] },
  );
  const nextSessions = sessions.map(other =>
    other.id === session.id ? loggedSession : other,
  );
  const nextPlan = computePlan(dog, nextSessions);
  const isRepeat =
    formatTarget(getPlanTarget(nextPlan)) === formatTarget(session);
  const isFirstLogToday =
    session.date === currentDate && session.outcome === undefined;
  const effect = isFirstLogToday
    ? `Tomorrow: ${describePlanTarget(nextPlan)}${isRepeat ? ' again' : ''}`
    : describePlanChange(currentPlan, nextPlan);
  const easierTarget = isFirstLogToday
    ? findEasierTarget(dog, nextSessions, addDays(currentDate, 1))
    : undefined;

  return (
    <Column aria-live="polite">
      <Row justify="center">
        <Icon icon={CalendarDays} size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {effect}
        </Text>
      </Row>
      {easierTarget && (
        <Text variant="caption" color="textSecondary" align="center">
          {formatSuggestion(easierTarget.target)}
        </Text>
      )}
    </Column>
  );
}

const PlanEffect = memo(UnmemoizedPlanEffect);

/** Shows the plan that saving the form would produce. */
export function PlanPreview({
  control,
  dog,
  session,
}: Props): ReactElement | null {
  // Deferred, so that replaying a long history does not delay the selection mark.
  const outcome = useDeferredValue(useWatch({ control, name: 'outcome' }));
  const [actualSec, firstSignSec] = useWatch({
    control,
    name: ['actualSec', 'firstSignSec'],
  });
  const isTimeAwayMissing = useIsTimeAwayMissing(control, session);
  if (!outcome || isTimeAwayMissing) {
    return null;
  }
  return (
    <PlanEffect
      dog={dog}
      session={session}
      outcome={outcome}
      actualSec={actualSec}
      firstSignSec={firstSignSec}
    />
  );
}
