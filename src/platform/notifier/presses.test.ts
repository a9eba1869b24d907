import notifee, { EventType } from 'react-native-notify-kit';
import { registerNotificationHandlers, subscribeToPresses } from './presses';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const TARGET = { dogId: 'dog-1', sessionId: 'session-1' };

let unsubscribe;

function subscribeListener() {
  const listener = jest.fn();
  unsubscribe = subscribeToPresses(listener);
  return listener;
}

function emitEvent(type, data) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification: { data } } });
}

beforeAll(registerNotificationHandlers);
afterEach(() => unsubscribe());

it('reports the target of a pressed notification', async () => {
  const listener = subscribeListener();
  await emitEvent(EventType.PRESS, TARGET);
  expect(listener.mock.calls).toEqual([[TARGET]]);
});

it('reports a press that precedes the subscription', async () => {
  await emitEvent(EventType.PRESS, TARGET);
  expect(subscribeListener().mock.calls).toEqual([[TARGET]]);
});

it('does not report that press to a second subscriber', async () => {
  await emitEvent(EventType.PRESS, TARGET);
  subscribeListener();
  unsubscribe();
  expect(subscribeListener()).not.toHaveBeenCalled();
});

it.each([
  ['a dismissal', EventType.DISMISSED, TARGET],
  ['a press without dogId', EventType.PRESS, {}],
])('ignores %s', async (_title, type, data) => {
  const listener = subscribeListener();
  await emitEvent(type, data);
  expect(listener).not.toHaveBeenCalled();
});
