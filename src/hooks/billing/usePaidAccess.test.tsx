import { addDays } from '@doorstep/core';
import { buildDog, buildSession } from '@doorstep/core/testing';
import { screen } from '@testing-library/react-native';
import {
  buildEntitlement,
  FREE_SESSION_UNUSED,
  FREE_SESSION_USED,
  TEST_EXPIRES_AT,
} from '../../testing/billingFakes';
import {
  advanceTimers,
  launchApp,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { createTestServices, TEST_DATE } from '../../testing/testServices';
import { createBillingServices } from './testing/billingServices';

const PAYWALL_TITLE = 'Keep Maple’s plan going';
const DOGS = [
  buildDog(),
  buildDog({ id: 'dog-2', name: 'Biscuit' }),
  buildDog({ id: 'deleted-dog', deletedAt: 1 }),
];
const RUNNING = { status: 'running', outcome: undefined };
const YESTERDAY = addDays(TEST_DATE, -1);

async function pressStart(entitlement, sessionFields) {
  await renderApp({
    dogs: DOGS,
    sessions: sessionFields.map(buildSession),
    services: createBillingServices(entitlement),
  });
  await pressControl('Start session');
}

function disableEntitlementListener(services) {
  services.backend.entitlement.subscribeToEntitlement.mockReturnValue(() => {});
}

async function restartOffline(services) {
  screen.unmount();
  services.connectivity.setOnline(false);
  disableEntitlementListener(services);
  await launchApp(services);
}

it.each([
  ['an abandoned session', FREE_SESSION_UNUSED, [{ status: 'abandoned' }]],
  [
    'a deleted dog’s unfinished session',
    FREE_SESSION_UNUSED,
    [{ ...RUNNING, dogId: 'deleted-dog' }],
  ],
  ['an import', FREE_SESSION_UNUSED, [{ importedAt: 1 }]],
  [
    'a subscriber’s unlogged session',
    buildEntitlement(),
    [{ ...RUNNING, date: YESTERDAY }],
  ],
])('allows Start after %s', async (_title, entitlement, sessionFields) => {
  await pressStart(entitlement, sessionFields);
  expect(screen.getByLabelText('Begin session')).toBeOnTheScreen();
});

it.each([
  ['only the server knows the free session', FREE_SESSION_USED, []],
  ['the free session was deleted', FREE_SESSION_UNUSED, [{ deletedAt: 1 }]],
  [
    'another dog had the free session',
    FREE_SESSION_UNUSED,
    [{ dogId: 'dog-2' }],
  ],
])('opens the Paywall when %s', async (_title, entitlement, sessionFields) => {
  await pressStart(entitlement, sessionFields);
  expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
});

it('starts a new day for free after discarding an open free session', async () => {
  await pressStart(FREE_SESSION_UNUSED, [{ ...RUNNING, date: YESTERDAY }]);
  await pressControl('Discard it and start');
  expect(screen.getByLabelText('Begin session')).toBeOnTheScreen();
});

it('names the dog whose running session blocks Start', async () => {
  await pressStart(FREE_SESSION_UNUSED, [
    { ...RUNNING, dogId: 'dog-2', date: TEST_DATE },
  ]);
  expect(
    screen.getByText(/free session with Biscuit is still open/),
  ).toBeOnTheScreen();
});

it('shows no locked state before the entitlement has arrived', async () => {
  const services = createTestServices();
  disableEntitlementListener(services);
  await renderApp({ services, sessions: [buildSession()] });
  expect(screen.getByLabelText('Start session')).toBeOnTheScreen();
  expect(screen.queryByLabelText('See subscriptions')).toBeNull();
});

it('locks from the local records when offline without an entitlement', async () => {
  const services = createTestServices();
  disableEntitlementListener(services);
  services.connectivity.setOnline(false);
  await renderApp({ services, sessions: [buildSession()] });
  expect(screen.getByText('Your free session is done')).toBeOnTheScreen();
});

it('lets a subscriber start offline from the cached entitlement', async () => {
  const { services } = await renderApp({ sessions: [buildSession()] });
  await restartOffline(services);
  await pressControl('Start session');
  expect(screen.getByLabelText('Begin session')).toBeOnTheScreen();
});

it('locks offline when the clock reaches expiresAt', async () => {
  const { services } = await renderApp();
  await restartOffline(services);
  services.clock.advanceBy(TEST_EXPIRES_AT - services.clock.getNow());
  await advanceTimers();
  expect(screen.getByText('Your subscription has ended')).toBeOnTheScreen();
});
