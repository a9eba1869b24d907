import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListGroup } from '../ui';
import { GoalRow } from './GoalRow';
import { ShareRows } from './ShareRows';

export function SupportSection({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroup title={`Life with ${dog.name}`}>
      <GoalRow dog={dog} />
      <ShareRows
        dog={dog}
        onSelect={routeName =>
          navigation.navigate(routeName, { dogId: dog.id })
        }
      />
    </ListGroup>
  );
}
