import type { Dog } from '@doorstep/core';
import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useSubscriptionStatus } from '../../hooks/billing/useEntitlement';
import { Banner, Button, Text, TitledCard } from '../ui';

function LockedCard({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <TitledCard icon={Lock} title={title}>
      <Text color="textSecondary">{description}</Text>
      <Button
        label="See subscriptions"
        size="small"
        onPress={() => navigation.navigate('Paywall')}
      />
    </TitledCard>
  );
}

/** Says why Start is locked, and renders nothing while it is not. */
export function SubscriptionGate({ dog }: { dog: Dog }): ReactElement | null {
  switch (useSubscriptionStatus()) {
    case 'freeSessionUsed':
      return (
        <LockedCard
          title="Your free session is done"
          description={`Subscribe to keep ${dog.name}’s daily plan going. Your history, export and vet advice stay free.`}
        />
      );
    case 'expired':
      return (
        <LockedCard
          title="Your subscription has ended"
          description={`${dog.name}’s progress is safe. Subscribe to pick up where you left off.`}
        />
      );
    case 'verifying':
      return (
        <Banner
          icon={Hourglass}
          message="We’re confirming your purchase. There’s no need to buy again."
        />
      );
    default:
      return null;
  }
}
