import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createBillingServices } from '../../hooks/billing/testing/billingServices';
import {
  buildEntitlement,
  FREE_SESSION_UNUSED,
  FREE_SESSION_USED,
  SUBSCRIPTION_EXPIRED,
} from '../../testing/billingFakes';
import { pressControl, renderApp } from '../../testing/renderApp';

async function renderActiveSubscription() {
  await renderApp();
  await pressControl('Settings');
  await pressControl(/^Three months/);
}

it.each([
  ['Three months, Active until Mar 17, 2027', buildEntitlement()],
  ['Not subscribed, Your first session is free', FREE_SESSION_UNUSED],
  ['Not subscribed, You’ve used your free session', FREE_SESSION_USED],
  ['Subscription ended, Was active until Mar 17, 2026', SUBSCRIPTION_EXPIRED],
])('shows "%s" in Settings', async (label, entitlement) => {
  await renderApp({ services: createBillingServices(entitlement) });
  await pressControl('Settings');
  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

it('shows the result of a restore until the owner leaves Settings', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Restore purchases');
  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  await pressControl('Today');
  await pressControl('Settings');
  expect(screen.queryByText(/^Nothing to restore/)).toBeNull();
});

it('shows the renewal date', async () => {
  await renderActiveSubscription();
  expect(screen.getByText('Renewal date: Mar 17, 2027')).toBeOnTheScreen();
});

it('opens the store to cancel', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderActiveSubscription();
  await pressControl('Manage in the App Store');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://apps.apple.com/account/subscriptions',
  );
});

it('sells a subscription to an account without a dog', async () => {
  await renderApp({
    dogs: [],
    services: createBillingServices(FREE_SESSION_UNUSED),
  });
  await pressControl('Your account');
  await pressControl(/^Not subscribed/);
  await pressControl('See subscriptions');
  await pressControl(/^Subscribe for/);
  expect(screen.getByText(/^Your dog’s daily plan/)).toBeOnTheScreen();
});
