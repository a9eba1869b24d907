import { buildDog, buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { FREE_SESSION_USED } from '../../testing/billingFakes';
import { pressControl, renderApp } from '../../testing/renderApp';
import { TEST_DATE } from '../../testing/testServices';

it('states a long session’s length in hours', async () => {
  await renderApp({ dogs: [buildDog({ baselineCalmSec: 7200 })] });
  await pressControl('Start session');
  expect(screen.getByText(/about \d h.* in all/)).toBeOnTheScreen();
});

it.each([
  [
    'completes a session',
    store => store.sessions.saveRecords([buildSession({ date: TEST_DATE })]),
  ],
  [
    'starts a session',
    (store, now) =>
      store.sessions.saveRecords([
        buildSession({
          date: TEST_DATE,
          status: 'running',
          outcome: undefined,
          startedAt: now,
        }),
      ]),
  ],
  [
    'deletes the dog',
    (store, now) => store.dogs.updateRecord(buildDog().id, { deletedAt: now }),
  ],
])('refuses to begin after another phone %s', async (_change, applyChange) => {
  const { services, store } = await renderApp();
  await pressControl('Start session');
  act(() => applyChange(store, services.clock.getNow()));

  await pressControl('Begin session');

  expect(store.runs.getAllRows()).toEqual([]);
});

it('says that a subscription is needed when access ends before the session begins', async () => {
  const { services } = await renderApp();
  await pressControl('Start session');
  act(() => services.backend.entitlement.setEntitlement(FREE_SESSION_USED));

  await pressControl('Begin session');

  expect(
    screen.getByText('The next session needs a subscription.'),
  ).toBeOnTheScreen();
});
