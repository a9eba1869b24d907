import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/Account/ConnectionBanner';
import { useSubscriptionSummary } from '../../components/Billing/useSubscriptionSummary';
import {
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  useAnnouncement,
} from '../../components/ui';
import { useOptionalActiveDog } from '../../hooks/useActiveDog';

export function PurchaseConfirmation({
  isVerified,
}: {
  isVerified: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const dogName = useOptionalActiveDog()?.name ?? 'Your dog';
  const summary = useSubscriptionSummary();
  const title = isVerified ? 'You’re all set' : 'Almost there';
  useAnnouncement(title);

  return (
    <Screen
      header={<ScreenHeader leadingAction="close" />}
      footer={<Button label="Continue" onPress={navigation.goBack} />}
    >
      {!isVerified && <ConnectionBanner />}
      <EmptyState
        pose={isVerified ? 'sitting' : 'sleeping'}
        title={title}
        description={
          isVerified
            ? `${dogName}’s daily plan, the coach and the dog camera are unlocked. Thank you for sticking with it.`
            : 'Your purchase is saved on this phone. We keep trying to confirm it, and everything unlocks as soon as we do.'
        }
      >
        <ListGroup>
          <ListRow {...summary} />
        </ListGroup>
      </EmptyState>
    </Screen>
  );
}
