import {
  describeGoalAssessment,
  formatDuration,
  formatForecast,
  type GoalAssessment,
  type GoalStatus,
} from '@doorstep/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactElement } from 'react';
import { Column, Pill, ProgressBar, Row, Text } from '../ui';
import { formatGoal } from './formatGoal';

const STATUS_PILLS: Record<GoalStatus, ComponentProps<typeof Pill>> = {
  reached: { label: 'Reached', tone: 'calm', icon: Trophy },
  onTrack: { label: 'On track', tone: 'calm', icon: TrendingUp },
  uncertain: { label: 'Hard to say', tone: 'info', icon: CalendarClock },
  outOfReach: { label: 'Needs more time', tone: 'mild', icon: CalendarClock },
  overFourHours: { label: 'Needs cover', tone: 'mild', icon: Users },
  tooEarly: { label: 'Too early to say', tone: 'neutral', icon: Hourglass },
};

interface Props {
  goal: GoalAssessment;
  dogName: string;
}

/** The distance to the goal and the forecast, as the content of a card. */
export function GoalForecast({ goal, dogName }: Props): ReactElement {
  const { status, goalSec, goalDate, confirmedCalmSec, forecast } = goal;
  const remainingSec = goalSec - confirmedCalmSec;
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <Text role="heading" variant="cardTitle">
          Your goal
        </Text>
        <Pill {...STATUS_PILLS[status]} />
      </Row>
      <Text variant="heading">{formatGoal(goalSec, goalDate)}</Text>
      <ProgressBar
        accessibilityLabel="Goal progress"
        fraction={goal.progress}
        color={status === 'reached' ? 'calm' : 'info'}
      />
      <Row justify="space-between" isWrapping>
        <Text variant="caption" color="textSecondary">
          {confirmedCalmSec > 0
            ? `Calm for ${formatDuration(confirmedCalmSec)} now`
            : 'No calm time measured yet'}
        </Text>
        {remainingSec > 0 && (
          <Text variant="caption" color="textSecondary">
            {formatDuration(remainingSec)} to go
          </Text>
        )}
      </Row>
      <Text>{describeGoalAssessment(goal, dogName)}</Text>
      {status === 'outOfReach' && forecast && (
        <Text variant="bodyBold">
          At the recent pace, it’s about {formatForecast(forecast)} away.
        </Text>
      )}
    </Column>
  );
}
