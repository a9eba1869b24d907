import {
  describeRedFlag,
  RED_FLAG_LABELS,
  RED_FLAGS,
  type RedFlag,
} from '@doorstep/core';
import Bandage from 'lucide-react-native/icons/bandage';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import {
  ListGroup,
  ListRow,
  toggleItem,
  useSheet,
  type IconComponent,
} from '../../ui';
import { VetAdviceSheet } from '../../Vet/VetAdviceSheet';
import { toDogProfile, type ProfileFieldProps } from './profileForm';

const RED_FLAG_ICONS: Record<RedFlag, IconComponent> = {
  selfInjury: Bandage,
  refusesFoodOrWater: Utensils,
  aggression: TriangleAlert,
  worsening: TrendingDown,
};

export function RedFlagsField({ control }: ProfileFieldProps): ReactElement {
  const { field } = useController({ control, name: 'redFlags' });
  const profile = useWatch({ control, compute: toDogProfile });
  const vetSheet = useSheet();
  const dogName = profile.name.trim();
  const latestRedFlag = field.value[field.value.length - 1];

  function toggleRedFlag(redFlag: RedFlag): void {
    const redFlags = toggleItem(field.value, redFlag);
    field.onChange(redFlags);
    if (redFlags.includes(redFlag)) {
      vetSheet.open();
    }
  }

  return (
    <>
      <ListGroup>
        {RED_FLAGS.map(redFlag => (
          <ListRow
            key={redFlag}
            title={RED_FLAG_LABELS[redFlag]}
            icon={RED_FLAG_ICONS[redFlag]}
            tone="distressed"
            selection={{
              role: 'checkbox',
              isSelected: field.value.includes(redFlag),
            }}
            onPress={() => toggleRedFlag(redFlag)}
          />
        ))}
      </ListGroup>
      <VetAdviceSheet
        controller={vetSheet}
        dogName={dogName}
        reason={latestRedFlag ? describeRedFlag(latestRedFlag, dogName) : ''}
        summaryParams={{ profile }}
      />
    </>
  );
}
