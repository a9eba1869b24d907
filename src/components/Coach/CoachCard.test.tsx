import { buildDog, buildHistory } from '@doorstep/core/testing';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';

const PUPPY_OVER_LIMIT = buildDog({
  ageBand: 'puppy',
  baselineCalmSec: 10_800,
});

it('asks why the coach suggests a shorter absence', async () => {
  await renderApp({ dogs: [PUPPY_OVER_LIMIT] });
  expect(screen.getByText('Your coach suggests 2 h')).toBeOnTheScreen();
  await pressControl('Ask why');
  expect(screen.getByText('Why do you suggest 2 h?')).toBeOnTheScreen();
});

it('asks why the coach suggests a lower level', async () => {
  await renderApp({
    dogs: [buildDog({ onsetTiming: 'departureCues' })],
    sessions: buildHistory(
      Array(3).fill({ predepartureLevel: 3, outcome: 'mild' }),
      '2026-03-29',
    ),
  });
  expect(screen.getByText('Your coach suggests level 2')).toBeOnTheScreen();
  await pressControl('Ask why');
  expect(screen.getByText('Why do you suggest level 2?')).toBeOnTheScreen();
});

it('does not resend the question when the tab is reopened', async () => {
  const { services } = await renderApp({ dogs: [PUPPY_OVER_LIMIT] });
  await pressControl('Ask why');
  await pressControl('Today');
  await pressControl('Coach');
  expect(services.backend.coach.requestReply).toHaveBeenCalledTimes(1);
});

it('sends the question again when it is asked again', async () => {
  const { services } = await renderApp();
  await pressControl('Ask more');
  await pressControl('Today');
  await pressControl('Ask more');
  expect(services.backend.coach.requestReply).toHaveBeenCalledTimes(2);
});

it('shows the daily line offline when there is no suggestion', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await renderApp({ services });
  expect(screen.getByText('From your coach')).toBeOnTheScreen();
});

it('shows a suggestion in place of the daily line', async () => {
  await renderApp({ dogs: [PUPPY_OVER_LIMIT] });
  expect(screen.queryByText('From your coach')).toBeNull();
});
