import { SIGNS, type Sign } from '@doorstep/core';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bone from 'lucide-react-native/icons/bone';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Droplet from 'lucide-react-native/icons/droplet';
import Droplets from 'lucide-react-native/icons/droplets';
import Ear from 'lucide-react-native/icons/ear';
import Footprints from 'lucide-react-native/icons/footprints';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  ChoiceCard,
  Column,
  FieldError,
  IconTile,
  Row,
  SelectionMark,
  Text,
  toggleItem,
  type IconComponent,
} from '../../ui';
import type { ProfileFieldProps } from './profileForm';

const SYMPTOM_OPTIONS: Record<Sign, { label: string; icon: IconComponent }> = {
  bark: { label: 'Barks', icon: Volume2 },
  howl: { label: 'Howls', icon: AudioLines },
  chew: { label: 'Chews things', icon: Bone },
  scratchDoor: { label: 'Scratches the door', icon: DoorClosed },
  pace: { label: 'Paces', icon: Footprints },
  panic: { label: 'Panics', icon: Zap },
  toileting: { label: 'Toilets indoors', icon: Droplets },
  drooling: { label: 'Drools', icon: Droplet },
  whine: { label: 'Whines', icon: Ear },
  pant: { label: 'Pants', icon: Wind },
};

export function SymptomsField({ control }: ProfileFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name: 'symptoms' });
  return (
    <Column gap="sm">
      <FieldError message={fieldState.error?.message} />
      <Row align="stretch" isWrapping>
        {SIGNS.map(sign => {
          const { label, icon } = SYMPTOM_OPTIONS[sign];
          const isSelected = field.value.includes(sign);
          return (
            <ChoiceCard
              key={sign}
              role="checkbox"
              accessibilityLabel={label}
              isSelected={isSelected}
              onPress={() => field.onChange(toggleItem(field.value, sign))}
              style={styles.card}
            >
              <Row align="flex-start" justify="space-between">
                <IconTile icon={icon} />
                <SelectionMark isSelected={isSelected} />
              </Row>
              <Text variant="bodyBold">{label}</Text>
            </ChoiceCard>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: '45%' },
});
