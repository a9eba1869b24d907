import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button, useToast } from '../ui';
import { CANCELLATION_STEPS, STORE_NAME } from './billingText';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

export function ManageSubscriptionButton(): ReactElement {
  const showToast = useToast();

  function handlePress(): void {
    Linking.openURL(SUBSCRIPTIONS_URL).catch(() =>
      showToast('error', `We couldn’t open that. ${CANCELLATION_STEPS}`),
    );
  }

  return (
    <Button
      label={`Manage in ${STORE_NAME}`}
      variant="secondary"
      size="small"
      icon={ExternalLink}
      onPress={handlePress}
    />
  );
}
