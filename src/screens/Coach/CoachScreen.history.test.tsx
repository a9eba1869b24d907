import { screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import { getCoachMessages, MESSAGE_PAGE_SIZE } from '../../store/coachMessages';
import { buildCoachResponse } from '../../testing/coachFakes';
import { createFakeConnectivity } from '../../testing/fakeConnectivity';
import { pressControl, renderApp } from '../../testing/renderApp';
import { createTestServices } from '../../testing/testServices';
import { askCoach, renderCoach, restartOnCoach } from './testing/renderCoach';

const LONG_MESSAGE_COUNT = MESSAGE_PAGE_SIZE + 2;

function createServicesWithMessages(messageCount) {
  const services = createTestServices();
  const messages = Array.from({ length: messageCount / 2 }, (_, index) =>
    buildCoachResponse(
      { requestId: `question-${index}`, message: `Question ${index}` },
      { createdAt: index * 10 },
    ),
  )
    .flatMap(({ question, reply }) => [question, reply])
    .reverse();
  services.backend.coach.readMessages.mockImplementation(
    async ({ maxCount, createdBefore = Infinity }) =>
      messages
        .filter(({ createdAt }) => createdAt < createdBefore)
        .slice(0, maxCount),
  );
  return services;
}

it('reads no messages at app open', async () => {
  const { services } = await renderApp();
  expect(services.backend.coach.readMessages).not.toHaveBeenCalled();
});

it('shows the server’s messages when the tab opens', async () => {
  await renderCoach({ services: createServicesWithMessages(2) });
  expect(screen.getByText('Reply to: Question 0')).toBeOnTheScreen();
});

it('opens the stored conversation offline', async () => {
  const { services } = await renderCoach();
  await askCoach('Hello');
  await restartOnCoach({
    ...services,
    connectivity: createFakeConnectivity(false),
  });
  expect(screen.getByText('Reply to: Hello')).toBeOnTheScreen();
});

it('clears a failure when the server has stored the reply', async () => {
  const { coach, services } = await renderCoach();
  coach.requestReply.mockImplementationOnce(async request => {
    coach.readMessages.mockResolvedValue(
      Object.values(buildCoachResponse(request)),
    );
    throw new ApiError('connection', 'the response was lost');
  });
  await askCoach('Hello');
  await restartOnCoach(services);
  expect(screen.getByText('Reply to: Hello')).toBeOnTheScreen();
  expect(screen.queryByText('Needs connection')).toBeNull();
});

it('loads the earlier page on request', async () => {
  const { store } = await renderCoach({
    services: createServicesWithMessages(LONG_MESSAGE_COUNT),
  });
  await pressControl('Show earlier messages');
  expect(getCoachMessages(store, 'dog-1').getAllRows()).toHaveLength(
    LONG_MESSAGE_COUNT,
  );
  expect(screen.queryByLabelText('Show earlier messages')).toBeNull();
});

it('reports a failure to load the earlier page', async () => {
  const { coach } = await renderCoach({
    services: createServicesWithMessages(LONG_MESSAGE_COUNT),
  });
  coach.readMessages.mockRejectedValueOnce(new Error('unreachable'));
  await pressControl('Show earlier messages');
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});
