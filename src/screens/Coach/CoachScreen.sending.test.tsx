import { addDays, MS_PER_DAY } from '@doorstep/core';
import { buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { ApiError } from '../../api/ApiError';
import { countUnsyncedRecords } from '../../sync/unsyncedRecords';
import { buildCoachResponse } from '../../testing/coachFakes';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { TEST_DATE } from '../../testing/testServices';
import {
  askCoach,
  delayNextReply,
  renderCoach,
  restartOnCoach,
  switchDog,
  TWO_DOGS,
  typeQuestion,
} from './testing/renderCoach';

const QUESTION = 'Should I leave a chew toy?';
const REPLY = `Reply to: ${QUESTION}`;

async function renderFailedQuestion(errorCode = 'connection') {
  const context = await renderCoach();
  context.coach.requestReply.mockRejectedValueOnce(
    new ApiError(errorCode, 'refused'),
  );
  await askCoach(QUESTION);
  return context;
}

async function renderPendingQuestion(delayMs = 10_000) {
  const context = await renderCoach({ dogs: TWO_DOGS });
  delayNextReply(context.coach, delayMs);
  await askCoach(QUESTION);
  return context;
}

function expectTwoAttemptsWithOneId(coach) {
  const requestIds = coach.requestReply.mock.calls.map(
    ([request]) => request.requestId,
  );
  expect(requestIds).toEqual([requestIds[0], requestIds[0]]);
}

it('pushes unsynced sessions before the request', async () => {
  const { coach, services, store } = await renderCoach();
  const { commitWrites } = services.backend.sync;
  commitWrites.mockImplementationOnce(
    () => new Promise(resolve => setTimeout(resolve, 5_000)),
  );
  coach.requestReply.mockImplementationOnce(async request =>
    buildCoachResponse(request, {
      text: `${countUnsyncedRecords(store)} unsynced`,
    }),
  );
  act(() => store.sessions.saveRecords([buildSession()]));
  await askCoach(QUESTION);
  await advanceTimers(5_000);
  expect(screen.getByText('0 unsynced')).toBeOnTheScreen();
});

it('applies one 20 s timeout to the sync and the request', async () => {
  const { coach, services, store } = await renderCoach();
  services.backend.sync.readRevision.mockImplementationOnce(
    () =>
      new Promise(resolve => setTimeout(resolve, 15_000, store.getCursor())),
  );
  delayNextReply(coach, 15_000);
  await askCoach(QUESTION);
  await advanceTimers(19_000);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

describe('a pending question', () => {
  it('shows that the coach is reading', async () => {
    await renderPendingQuestion();
    expect(screen.getByText('Reading Maple’s history…')).toBeOnTheScreen();
  });

  it('is not sent twice', async () => {
    const { coach } = await renderPendingQuestion();
    await askCoach(QUESTION);
    expect(coach.requestReply).toHaveBeenCalledTimes(1);
  });

  it('is answered while another tab is open', async () => {
    await renderPendingQuestion(2_000);
    await pressControl('Today');
    await pressControl('Coach');
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it('is answered in its own dog’s conversation', async () => {
    const { store } = await renderPendingQuestion(2_000);
    await switchDog(store, 'dog-2');
    expect(screen.queryByText(REPLY)).toBeNull();
    await switchDog(store, 'dog-1');
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
  });

  it('resumes with the same requestId after a restart', async () => {
    const { coach, services } = await renderPendingQuestion();
    await restartOnCoach(services);
    expectTwoAttemptsWithOneId(coach);
  });
});

describe('a failed question', () => {
  it.each([
    ['connection', 'Needs connection'],
    ['unauthenticated', 'Please sign in again to continue.'],
    ['rateLimited', /try again in a few minutes/],
  ])(
    'keeps its text and explains a %s error',
    async (errorCode, expectedMessage) => {
      await renderFailedQuestion(errorCode);
      expect(screen.getByText(QUESTION)).toBeOnTheScreen();
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('shows "Not sent" after the device reconnects', async () => {
    const { services } = await renderCoach();
    await act(async () => services.connectivity.setOnline(false));
    await askCoach(QUESTION);
    await act(async () => services.connectivity.setOnline(true));
    expect(screen.getByText('Not sent')).toBeOnTheScreen();
  });

  it('is answered after a retry', async () => {
    await renderFailedQuestion();
    await pressControl('Retry');
    expect(screen.getByText(REPLY)).toBeOnTheScreen();
    expect(screen.queryByText('Needs connection')).toBeNull();
  });

  it('retries with the same requestId after a restart', async () => {
    const { coach, services } = await renderFailedQuestion();
    await restartOnCoach(services);
    await pressControl('Retry');
    expectTwoAttemptsWithOneId(coach);
  });

  it('keeps askedOn when it is retried on a later date', async () => {
    const { coach, services } = await renderFailedQuestion();
    services.clock.advanceBy(MS_PER_DAY);
    await restartOnCoach(services);
    await pressControl('Retry');
    expect(coach.requestReply.mock.lastCall[0]).toMatchObject({
      askedOn: TEST_DATE,
      currentDate: addDays(TEST_DATE, 1),
    });
  });

  it('updates askedOn when it is typed again on a later date', async () => {
    const { coach, services } = await renderFailedQuestion();
    services.clock.advanceBy(MS_PER_DAY);
    await askCoach(QUESTION);
    expect(coach.requestReply.mock.lastCall[0].askedOn).toBe(
      addDays(TEST_DATE, 1),
    );
  });

  it('returns to the composer without replacing the draft', async () => {
    await renderFailedQuestion();
    typeQuestion('Or a bone?');
    await pressControl('Edit');
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(
      `${QUESTION} Or a bone?`,
    );
  });
});

it('sends a question that a dropped sign-in blocked once the owner signs in', async () => {
  const { services } = await renderCoach();
  const [notifyUid] = services.backend.auth.subscribeToUid.mock.calls[0];
  act(() => notifyUid(null));
  await askCoach(QUESTION);
  expect(
    screen.getByText('Please sign in again to continue.'),
  ).toBeOnTheScreen();
  await pressControl('Sign in');
  await advanceTimers();
  expect(screen.getByText(REPLY)).toBeOnTheScreen();
});

it('sends the question from Session Detail once, with its sessionId', async () => {
  const session = buildSession({ date: TEST_DATE });
  const { services } = await renderApp({ sessions: [session] });
  await pressControl('Already done — see result');
  await pressControl('Ask the coach about this');
  await pressControl('Today');
  await pressControl('Already done — see result');
  await pressControl('Back');
  await pressControl('Coach');
  expect(services.backend.coach.requestReply.mock.calls).toEqual([
    [expect.objectContaining({ sessionId: session.id })],
  ]);
});
