import type { ReactElement } from 'react';
import { AccountSection } from '../../components/Account/AccountSection';
import { ConnectionBanner } from '../../components/Account/ConnectionBanner';
import { SubscriptionSection } from '../../components/Billing/SubscriptionSection';
import { Screen, ScreenHeader } from '../../components/ui';

/** The account's settings for an owner who has no dog, and so no tabs. */
export function AccountScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Your account" />}>
      <ConnectionBanner />
      <SubscriptionSection />
      <AccountSection />
    </Screen>
  );
}
