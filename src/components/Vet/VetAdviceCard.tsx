import type { Dog } from '@doorstep/core';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { Button, Text, TitledCard, useSheet } from '../ui';
import { VetAdviceSheet } from './VetAdviceSheet';

interface Props {
  dog: Dog;
  title: string;
  reason: string;
  isEmergency?: boolean;
  onAcknowledge?(): void;
}

export function VetAdviceCard({
  dog,
  title,
  reason,
  isEmergency,
  onAcknowledge,
}: Props): ReactElement {
  const sheet = useSheet();
  return (
    <TitledCard icon={Stethoscope} tone="distressed" title={title}>
      <Text color="textSecondary">{reason}</Text>
      <Button
        label="See vet advice"
        variant="destructiveSoft"
        size="small"
        onPress={sheet.open}
      />
      <VetAdviceSheet
        controller={sheet}
        dogName={dog.name}
        reason={reason}
        isEmergency={isEmergency}
        summaryParams={{ dogId: dog.id }}
        onAcknowledge={onAcknowledge}
      />
    </TitledCard>
  );
}
