import { getVetAdviceTitle } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import House from 'lucide-react-native/icons/house';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import type { StackRoutes } from '../../navigators/routes';
import { Button, ListGroup, ListRow, Sheet, type SheetController } from '../ui';

interface Props {
  controller: SheetController;
  dogName: string;
  /** Why a vet is needed. */
  reason: string;
  isEmergency?: boolean;
  summaryParams: StackRoutes['VetSummary'];
  onAcknowledge?(): void;
  /** Called however the sheet closes, before any navigation to the summary. */
  onClose?(): void;
}

export function VetAdviceSheet({
  controller,
  dogName,
  reason,
  isEmergency = false,
  summaryParams,
  onAcknowledge,
  onClose,
}: Props): ReactElement {
  const navigation = useNavigation();

  function acknowledgeAdvice(): void {
    onAcknowledge?.();
    onClose?.();
  }

  function openSummary(): void {
    onClose?.();
    navigation.navigate('VetSummary', summaryParams);
  }

  return (
    <Sheet
      controller={controller}
      icon={Stethoscope}
      tone="distressed"
      title={getVetAdviceTitle(isEmergency)}
      description={reason}
      onDismiss={onClose}
    >
      <ListGroup>
        <ListRow
          icon={Phone}
          title={
            isEmergency ? 'Call the nearest open clinic' : 'Call your vet today'
          }
          subtitle="Say what you saw and when it began"
        />
        <ListRow
          icon={House}
          title={`Avoid leaving ${dogName} alone`}
          subtitle="Until you have their advice"
        />
        {!isEmergency && (
          <ListRow
            icon={UserRound}
            title="Ask about a veterinary behaviorist"
            subtitle="They can treat the anxiety itself"
          />
        )}
      </ListGroup>
      <Button
        label="I understand"
        onPress={() => controller.close(acknowledgeAdvice)}
      />
      <Button
        label="Share a summary with my vet"
        variant="secondary"
        icon={Share}
        onPress={() => controller.close(openSummary)}
      />
    </Sheet>
  );
}
