import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import {
  buildEntitlement,
  buildStoreEntitlement,
  FREE_SESSION_USED,
} from '../../testing/billingFakes';
import { createPendingPromise } from '../../testing/pendingPromise';
import {
  advanceTimers,
  launchApp,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { createBillingServices } from './testing/billingServices';

const { receipt } = buildStoreEntitlement();

it('verifies at launch a purchase that only the store knows', async () => {
  const services = createBillingServices(FREE_SESSION_USED);
  services.billing.getEntitlement.mockResolvedValue(buildStoreEntitlement());
  await renderApp({ services });
  expect(services.backend.entitlement.syncEntitlement).toHaveBeenCalledWith(
    receipt,
  );
});

it('does not verify an unchanged subscription at the next launch', async () => {
  const services = createBillingServices(FREE_SESSION_USED);
  services.billing.getEntitlement.mockResolvedValue(buildStoreEntitlement());
  await renderApp({ services });
  screen.unmount();
  await launchApp(services);
  expect(services.backend.entitlement.syncEntitlement).toHaveBeenCalledTimes(1);
});

it('verifies a pending receipt after a restart', async () => {
  const services = createBillingServices(FREE_SESSION_USED);
  const { syncEntitlement } = services.backend.entitlement;
  syncEntitlement.mockReturnValueOnce(createPendingPromise());
  await renderApp({ services });
  await pressControl('Start session');
  await pressControl(/^Subscribe for/);
  screen.unmount();
  await launchApp(services);
  expect(syncEntitlement.mock.calls).toEqual([[receipt], [receipt]]);
});

it('does not resend a receipt that the server refused', async () => {
  const services = createBillingServices(FREE_SESSION_USED);
  const { syncEntitlement } = services.backend.entitlement;
  services.billing.getEntitlement.mockResolvedValue(buildStoreEntitlement());
  syncEntitlement.mockRejectedValue(new ApiError('alreadyExists', 'claimed'));
  await renderApp({ services });
  await advanceTimers(10_000);
  expect(syncEntitlement).toHaveBeenCalledTimes(1);
});

it('verifies the renewal when the cached entitlement expires', async () => {
  const { services } = await renderApp();
  const { setEntitlement, syncEntitlement } = services.backend.entitlement;
  act(() =>
    setEntitlement(
      buildEntitlement({ expiresAt: services.clock.getNow() + 1 }),
    ),
  );
  services.billing.getEntitlement.mockResolvedValue(buildStoreEntitlement());
  services.clock.advanceBy(1);
  await advanceTimers();
  expect(syncEntitlement).toHaveBeenCalledWith(receipt);
});

it('opens one listener at launch', async () => {
  const { services } = await renderApp();
  expect(
    services.backend.entitlement.subscribeToEntitlement,
  ).toHaveBeenCalledTimes(1);
});

it('reopens the listener after an error', async () => {
  const { services } = await renderApp();
  const { subscribeToEntitlement } = services.backend.entitlement;
  const [, , onError] = subscribeToEntitlement.mock.lastCall;
  onError();
  await advanceTimers();
  expect(subscribeToEntitlement).toHaveBeenCalledTimes(2);
});
