import { screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import { REQUEST_TIMEOUT_MS } from '../../api/withTimeout';
import { createBillingServices } from '../../hooks/billing/testing/billingServices';
import { unavailableBilling } from '../../platform/unavailableBilling';
import { BillingError } from '../../services/billing';
import {
  buildStoreEntitlement,
  FREE_SESSION_USED,
} from '../../testing/billingFakes';
import { setOnline } from '../../testing/deviceEvents';
import { createPendingPromise } from '../../testing/pendingPromise';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

const SUBSCRIBE_LABEL = /^Subscribe for/;
const SUCCESS_TITLE = 'You’re all set';

async function renderPaywall(billingOverrides = {}) {
  const services = createBillingServices(FREE_SESSION_USED);
  Object.assign(services.billing, billingOverrides);
  await renderApp({ services });
  await pressControl('Start session');
  return services;
}

describe('products', () => {
  it('shows both terms with the prices from the store', async () => {
    await renderPaywall({
      getProducts: async () => [
        { id: 'monthly', price: 10, currencyCode: 'EUR' },
        { id: 'threeMonth', price: 24, currencyCode: 'EUR' },
      ],
    });
    expect(
      screen.getByLabelText('Three months, €24.00, €8.00 a month'),
    ).toBeChecked();
    expect(screen.getByLabelText(/^Monthly, €10.00/)).not.toBeChecked();
  });

  it('shows the saving of the longer term', async () => {
    await renderPaywall();
    expect(screen.getByText('Save 33%')).toBeOnTheScreen();
  });

  it('states the renewal period of the selected term', async () => {
    await renderPaywall();
    await pressControl(/^Monthly/);
    expect(
      screen.getByText('Renews every month until you cancel.'),
    ).toBeOnTheScreen();
  });

  it('disables Subscribe while the prices load', async () => {
    await renderPaywall({ getProducts: createPendingPromise });
    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    expect(screen.getByLabelText('Subscribe')).toBeDisabled();
  });

  it('loads the prices on a retry after a timeout', async () => {
    const getProducts = jest
      .fn(async () => [{ id: 'monthly', price: 10, currencyCode: 'USD' }])
      .mockImplementationOnce(createPendingPromise);
    await renderPaywall({ getProducts });
    await advanceTimers(REQUEST_TIMEOUT_MS);
    await pressControl('Try again');
    expect(screen.getByLabelText('Subscribe for $10.00')).toBeEnabled();
  });

  it('reports a build without a Billing adapter', async () => {
    await renderPaywall(unavailableBilling);
    expect(screen.getByText('Subscriptions are unavailable')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('buys the selected term', async () => {
    const { billing } = await renderPaywall();
    await pressControl(/^Monthly/);
    await pressControl(SUBSCRIBE_LABEL);
    expect(billing.purchase.mock.calls).toEqual([['monthly']]);
  });

  it('confirms a verified purchase', async () => {
    await renderPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it('sends the receipt once', async () => {
    const { backend } = await renderPaywall();
    await pressControl(SUBSCRIBE_LABEL);
    expect(backend.entitlement.syncEntitlement).toHaveBeenCalledTimes(1);
  });

  it.each([
    [
      'cancelled',
      () => Promise.reject(new BillingError('cancelled', '')),
      /You haven’t been charged/,
    ],
    [
      'failed',
      () => Promise.reject(new Error('declined')),
      /didn’t go through/,
    ],
    ['deferred', async () => ({ active: false }), /waiting for approval/],
  ])('reports a %s purchase', async (_title, purchase, message) => {
    const { backend } = await renderPaywall({ purchase });
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(backend.entitlement.syncEntitlement).not.toHaveBeenCalled();
  });

  it('does not start offline', async () => {
    const services = await renderPaywall();
    await setOnline(services, false);
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText(/^Needs connection/)).toBeOnTheScreen();
    expect(services.billing.purchase).not.toHaveBeenCalled();
  });

  it('explains a slow store', async () => {
    await renderPaywall({ purchase: createPendingPromise });
    await pressControl(SUBSCRIBE_LABEL);
    await advanceTimers(4_000);
    expect(screen.getByText(/^Still waiting/)).toBeOnTheScreen();
  });

  it('allows no second purchase when the Paywall is reopened', async () => {
    await renderPaywall({ purchase: createPendingPromise });
    await pressControl(SUBSCRIBE_LABEL);
    await pressControl('Close');
    await pressControl('Start session');
    expect(screen.getByLabelText(SUBSCRIBE_LABEL)).toBeDisabled();
  });

  it('retries an interrupted verification', async () => {
    const { backend } = await renderPaywall();
    const { syncEntitlement } = backend.entitlement;
    const acceptReceipt = syncEntitlement.getMockImplementation();
    syncEntitlement.mockRejectedValue(new ApiError('connection', 'timeout'));
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText('Confirming your purchase')).toBeOnTheScreen();

    syncEntitlement.mockImplementation(acceptReceipt);
    await advanceTimers(4_000);
    expect(screen.getByText(SUCCESS_TITLE)).toBeOnTheScreen();
  });

  it.each([
    ['invalidRequest', /couldn’t confirm that purchase/],
    ['alreadyExists', /belongs to another Doorstep account/],
  ])('explains the refusal %s', async (code, message) => {
    const { backend } = await renderPaywall();
    backend.entitlement.syncEntitlement.mockRejectedValue(
      new ApiError(code, 'refused'),
    );
    await pressControl(SUBSCRIBE_LABEL);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it.each([
    [
      'an active subscription',
      async () => buildStoreEntitlement(),
      SUCCESS_TITLE,
    ],
    ['no subscription', async () => ({ active: false }), /^Nothing to restore/],
    [
      'an unreachable store',
      () => Promise.reject(new Error('timeout')),
      /couldn’t reach the App Store/,
    ],
  ])('reports %s', async (_title, restore, message) => {
    await renderPaywall({ restore });
    await pressControl('Restore');
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

it.each([
  ['Terms', 'Training, not veterinary care'],
  ['Privacy', 'Camera, microphone and clips'],
])('links to %s', async (label, heading) => {
  await renderPaywall();
  await pressControl(label);
  expect(screen.getByText(heading)).toBeOnTheScreen();
});
