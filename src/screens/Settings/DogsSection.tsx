import { AGE_BAND_LABELS, type Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { DogAvatar } from '../../components/Dog/DogAvatar';
import { ListGroup, ListRow, Pill } from '../../components/ui';
import { useActiveDog } from '../../hooks/useActiveDog';
import { useDogs } from '../../hooks/useRecords';

/** The size of a row's icon tile, so that all titles in the group align. */
const AVATAR_SIZE = 36;

function DogRow({ dog }: { dog: Dog }): ReactElement {
  const navigation = useNavigation();
  const isActive = useActiveDog().id === dog.id;
  const subtitle = `${AGE_BAND_LABELS[dog.ageBand]}${dog.isRescue ? ' · Rescue' : ''}`;
  return (
    <ListRow
      leading={<DogAvatar dogId={dog.id} size={AVATAR_SIZE} />}
      title={dog.name}
      subtitle={subtitle}
      trailing={isActive && <Pill tone="calm" label="Active" />}
      accessibilityLabel={`Edit ${dog.name}, ${subtitle}${isActive ? ', active' : ''}`}
      onPress={() => navigation.navigate('EditDog', { dogId: dog.id })}
    />
  );
}

export function DogsSection(): ReactElement {
  const navigation = useNavigation();
  const dogs = useDogs();
  return (
    <ListGroup title="Your dogs">
      {dogs.map(dog => (
        <DogRow key={dog.id} dog={dog} />
      ))}
      <ListRow
        icon={Plus}
        title="Add a dog"
        onPress={() => navigation.navigate('AddDog')}
      />
    </ListGroup>
  );
}
