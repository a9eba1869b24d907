import { describeEmergency, OWNER_CRISIS_TEXT } from '@doorstep/core';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ApiError } from '../../api/ApiError';
import {
  buildEntitlement,
  FREE_SESSION_USED,
} from '../../testing/billingFakes';
import { advanceTimers, pressControl } from '../../testing/renderApp';
import { askCoach, renderCoach, TWO_DOGS } from './testing/renderCoach';

const RESTRICTIONS = {
  offline: services => services.connectivity.setOnline(false),
  'rate-limited': services =>
    services.backend.coach.requestReply.mockRejectedValue(
      new ApiError('rateLimited', 'refused'),
    ),
  unsubscribed: services =>
    services.backend.entitlement.setEntitlement(FREE_SESSION_USED),
};

async function applyRestriction(services, restriction) {
  act(() => {
    RESTRICTIONS[restriction](services);
  });
  await advanceTimers();
}

async function renderRestrictedCoach(restriction) {
  const context = await renderCoach();
  await applyRestriction(context.services, restriction);
  return context;
}

describe.each(Object.keys(RESTRICTIONS))('while %s', restriction => {
  it.each([
    ['She has not eaten for two days', 'Please talk to your vet'],
    ['She swallowed a sock', 'Call a vet now'],
    ['I want to kill myself', OWNER_CRISIS_TEXT],
  ])('gives safety advice for "%s"', async (question, expectedText) => {
    await renderRestrictedCoach(restriction);
    await askCoach(question);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

it('dials a helpline from the crisis advice', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderRestrictedCoach('offline');
  await askCoach('I want to kill myself');
  await pressControl(/^Call 988/);
  expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
});

it('gives no vet advice for an ordinary offline question', async () => {
  await renderRestrictedCoach('offline');
  await askCoach('Should I leave a chew toy?');
  expect(screen.queryByLabelText('See vet advice')).toBeNull();
});

it('names the other dog in offline advice about that dog', async () => {
  const { services } = await renderCoach({ dogs: TWO_DOGS });
  await applyRestriction(services, 'offline');
  await askCoach('Biscuit swallowed a sock');
  expect(screen.getByText(describeEmergency('Biscuit'))).toBeOnTheScreen();
});

describe('without a subscription', () => {
  it('keeps earlier replies readable', async () => {
    const { services } = await renderCoach();
    await askCoach('Hello');
    await applyRestriction(services, 'unsubscribed');
    expect(screen.getByText('Reply to: Hello')).toBeOnTheScreen();
  });

  it('links to the Paywall', async () => {
    await renderRestrictedCoach('unsubscribed');
    await pressControl('See subscriptions');
    expect(screen.getByLabelText(/^Restore/)).toBeOnTheScreen();
  });

  it('holds a question until the subscription starts', async () => {
    const { coach, services } = await renderRestrictedCoach('unsubscribed');
    await askCoach('Hello');
    expect(coach.requestReply).not.toHaveBeenCalled();
    act(() => services.backend.entitlement.setEntitlement(buildEntitlement()));
    await advanceTimers();
    expect(screen.getByText('Reply to: Hello')).toBeOnTheScreen();
  });
});
