import { describePlanTarget, type Dog } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useDayStatus } from '../../hooks/useDayStatus';
import { usePlan } from '../../hooks/usePlan';
import { ListRow } from '../ui';
import { DogAvatar } from './DogAvatar';

interface Props {
  dog: Dog;
  isSelected: boolean;
  onPress(): void;
}

export function DogChoiceRow({
  dog,
  isSelected,
  onPress,
}: Props): ReactElement {
  const plan = usePlan(dog);
  const { runningSession, unloggedSession, completedSession } = useDayStatus(
    dog.id,
  );

  function describeDayStatus(): string {
    if (runningSession) {
      return 'Session in progress';
    }
    if (unloggedSession) {
      return 'A session needs its log';
    }
    return completedSession
      ? 'Done for today'
      : `Today: ${describePlanTarget(plan)}`;
  }

  return (
    <ListRow
      leading={<DogAvatar dogId={dog.id} />}
      title={dog.name}
      subtitle={describeDayStatus()}
      selection={{ role: 'radio', isSelected }}
      onPress={onPress}
    />
  );
}
