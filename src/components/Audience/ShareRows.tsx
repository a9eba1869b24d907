import { findVocalSigns, type Dog } from '@doorstep/core';
import Mail from 'lucide-react-native/icons/mail';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { useSessions } from '../../hooks/useRecords';
import { ListRow } from '../ui';

interface Props {
  dog: Dog;
  onSelect(routeName: 'VetSummary' | 'NeighborNote'): void;
}

/** Links to the texts that the owner can send. The note is offered only for a vocal dog. */
export function ShareRows({ dog, onSelect }: Props): ReactElement {
  const isVocal = findVocalSigns(dog, useSessions(dog.id)).length > 0;
  return (
    <>
      <ListRow
        icon={Stethoscope}
        title="Summary for your vet"
        subtitle="Signs, trend and recent sessions"
        onPress={() => onSelect('VetSummary')}
      />
      {isVocal && (
        <ListRow
          icon={Mail}
          title="Note for a neighbor"
          subtitle="Let them know you’re working on it"
          onPress={() => onSelect('NeighborNote')}
        />
      )}
    </>
  );
}
