import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { ListRow } from '../ui';
import { formatGoal } from './formatGoal';

export function GoalRow({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Flag}
      title={dog.goalSec ? 'Your goal' : 'Set a goal'}
      subtitle={
        dog.goalSec
          ? formatGoal(dog.goalSec, dog.goalDate)
          : 'For the office, or just a dinner out'
      }
      onPress={() => navigation.navigate('Goal', { dogId: dog.id })}
    />
  );
}
