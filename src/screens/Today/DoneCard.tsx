import {
  formatDuration,
  type BestTime,
  type Dog,
  type Plan,
  type Session,
} from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { DogSleeping } from '../../assets/illustrations/DogSleeping';
import { Button } from '../../components/ui';
import { StatusCard } from './StatusCard';

interface Props {
  dog: Dog;
  session: Session;
  /** The plan that follows `session`. */
  plan: Plan;
  bestTime: BestTime | undefined;
}

function getCalmTitle({ dog, session, plan, bestTime }: Props): string {
  if (bestTime?.session.id === session.id) {
    return bestTime.isNewBest
      ? `A new best for ${dog.name}`
      : `${dog.name}’s first calm absence`;
  }
  switch (plan.reasonCode) {
    case 'levelsCompleted':
      return `${dog.name} finished door practice`;
    case 'levelIncrease':
      return `${dog.name} moves up a level`;
    default:
      return `Well done, ${dog.name}`;
  }
}

function describeResult(props: Props): {
  title: string;
  description: string;
} {
  const { dog, session } = props;
  switch (session.outcome) {
    case 'calm': {
      const achievement =
        session.type === 'absence'
          ? `for ${formatDuration(session.actualSec)}`
          : `at level ${session.predepartureLevel}`;
      return {
        title: getCalmTitle(props),
        description: `Calm ${achievement}. That’s all for today.`,
      };
    }
    case 'mild':
      return {
        title: 'A useful session',
        description: `You spotted where ${dog.name} starts to worry. That’s all for today.`,
      };
    case 'distressed':
      return {
        title: 'Hard days are part of it',
        description: `You did nothing wrong. Keep the rest of today quiet and easy for ${dog.name}.`,
      };
    case undefined:
      return {
        title: 'Done for today',
        description:
          'There’s no result for this one, so the plan stays as it is.',
      };
  }
}

export function DoneCard(props: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <StatusCard
      illustration={<DogSleeping width={190} />}
      {...describeResult(props)}
    >
      <Button
        label="Already done — see result"
        variant="heroSecondary"
        onPress={() =>
          navigation.navigate('SessionDetail', { sessionId: props.session.id })
        }
      />
    </StatusCard>
  );
}
