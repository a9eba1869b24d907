import type { UseQueryResult } from '@tanstack/react-query';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { STORE_NAME } from '../../components/Billing/billingText';
import {
  Button,
  Column,
  Skeleton,
  Text,
  TitledCard,
} from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { BillingError } from '../../services/billing';

const OPTION_HEIGHT = 76;

const FAILURES = {
  offline: {
    icon: WifiOff,
    title: 'Needs connection',
    description: 'Prices appear here as soon as you’re back online.',
  },
  unavailable: {
    icon: Store,
    title: 'Subscriptions are unavailable',
    description:
      'Please check back later. Your history, export and vet advice stay free.',
  },
  unreachable: {
    icon: Store,
    title: 'We couldn’t load the prices',
    description: `There was no answer from ${STORE_NAME}. Check your connection and try again.`,
  },
};

/** Shown in place of the products while `query` has none. */
export function ProductsFallback({
  query,
}: {
  query: UseQueryResult;
}): ReactElement {
  const isOnline = useIsOnline();
  if (isOnline && !query.isError) {
    return (
      <Column
        gap="md"
        accessible
        role="progressbar"
        aria-label="Loading prices"
      >
        <Skeleton height={OPTION_HEIGHT} />
        <Skeleton height={OPTION_HEIGHT} />
      </Column>
    );
  }

  const storeFailure =
    query.error instanceof BillingError ? 'unavailable' : 'unreachable';
  const { icon, title, description } =
    FAILURES[isOnline ? storeFailure : 'offline'];
  return (
    <TitledCard aria-live="polite" icon={icon} tone="mild" title={title}>
      <Text color="textSecondary">{description}</Text>
      {isOnline && (
        <Button
          label="Try again"
          variant="secondary"
          size="small"
          onPress={() => query.refetch()}
        />
      )}
    </TitledCard>
  );
}
