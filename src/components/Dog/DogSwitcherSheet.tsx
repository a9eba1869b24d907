import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useActiveDog } from '../../hooks/useActiveDog';
import { useDogs } from '../../hooks/useRecords';
import { setActiveDog } from '../../store/dogActions';
import { Button, ListGroup, Sheet, type SheetController } from '../ui';
import { DogChoiceRow } from './DogChoiceRow';

export function DogSwitcherSheet({
  controller,
}: {
  controller: SheetController;
}): ReactElement {
  const navigation = useNavigation();
  const { store } = useAccount();
  const activeDog = useActiveDog();
  const dogs = useDogs();

  // The sheet closes first, because a screen keyed by dog id would unmount it while open.
  function selectDog(dogId: string): void {
    controller.close(() => setActiveDog(store, dogId));
  }

  return (
    <Sheet
      controller={controller}
      title="Who’s training?"
      description="Each dog has their own plan, history and chat with the coach."
    >
      <ListGroup>
        {dogs.map(dog => (
          <DogChoiceRow
            key={dog.id}
            dog={dog}
            isSelected={dog.id === activeDog.id}
            onPress={() => selectDog(dog.id)}
          />
        ))}
      </ListGroup>
      <Button
        label="Add a dog"
        icon={Plus}
        variant="secondary"
        onPress={() => controller.close(() => navigation.navigate('AddDog'))}
      />
    </Sheet>
  );
}
