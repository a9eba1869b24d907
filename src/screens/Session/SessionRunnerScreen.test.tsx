import { buildDog, buildHistory } from '@doorstep/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

/** A target this long has no warm-ups. */
const SINGLE_DEPARTURE_DOG = buildDog({ baselineCalmSec: 1800 });

async function renderRunner(dog = buildDog()) {
  const { services, store } = await renderApp({ dogs: [dog] });
  await pressControl('Start session');
  const [planOption] = screen.queryAllByLabelText(/^30 min,/);
  if (planOption) {
    fireEvent.press(planOption);
  }
  await pressControl('Begin session');
  return {
    services,
    getSession: () => store.sessions.getAllRecords()[0],
    async advanceClock(durationSec) {
      services.clock.advanceBy(durationSec * 1000);
      await advanceTimers();
    },
  };
}

it('derives the countdown from the clock', async () => {
  const { advanceClock } = await renderRunner(SINGLE_DEPARTURE_DOG);
  await advanceClock(65);
  expect(screen.getByText('28:55')).toBeOnTheScreen();
});

it('counts overtime until the owner is back', async () => {
  const { advanceClock, getSession } = await renderRunner(SINGLE_DEPARTURE_DOG);
  await advanceClock(1807);
  expect(screen.getByText('+0:07')).toBeOnTheScreen();
  await pressControl('I’m back');
  expect(getSession()).toMatchObject({ status: 'completed', actualSec: 1807 });
});

it('plays a haptic when the countdown ends', async () => {
  const { advanceClock, services } = await renderRunner(SINGLE_DEPARTURE_DOG);
  await advanceClock(1800);
  expect(services.haptics.playPattern).toHaveBeenLastCalledWith('success');
});

it('records the time away on an early return', async () => {
  const { advanceClock, getSession } = await renderRunner(SINGLE_DEPARTURE_DOG);
  await advanceClock(40);
  await pressControl('I came back');
  expect(getSession()).toMatchObject({ status: 'completed', actualSec: 40 });
});

it('continues with a rest after an early return from a warm-up', async () => {
  await renderRunner();
  await pressControl('I came back');
  expect(screen.getByText('Next: repetition 2 of 8')).toBeOnTheScreen();
});

it('prefills the log with the marked first sign', async () => {
  const { advanceClock } = await renderRunner(SINGLE_DEPARTURE_DOG);
  await advanceClock(25);
  await pressControl('Mark first sign');
  await advanceClock(10);
  await pressControl('I came back');
  expect(screen.getByLabelText('First sign after, 25 s')).toBeOnTheScreen();
});

it('preselects the outcome after "Dog distressed"', async () => {
  await renderRunner();
  await pressControl('Dog distressed');
  expect(screen.getByRole('radio', { name: 'Distressed' })).toBeChecked();
});

it('abandons a discarded session', async () => {
  const { getSession } = await renderRunner();
  await pressControl('Close');
  await pressControl('Discard session');
  expect(getSession().status).toBe('abandoned');
});

it('opens the log from the cancel sheet', async () => {
  await renderRunner();
  await pressControl('Close');
  await pressControl('Log how it went');
  expect(screen.getByText('How did Maple do?')).toBeOnTheScreen();
});

it('holds the wake lock only while the runner is open', async () => {
  const { services } = await renderRunner();
  const releaseLock = services.wakeLock.acquireLock.mock.results[0].value;
  expect(releaseLock).not.toHaveBeenCalled();
  await pressControl('Dog distressed');
  expect(releaseLock).toHaveBeenCalled();
});

it('counts the cues done before door practice ends early', async () => {
  const { getSession } = await renderRunner(
    buildDog({ onsetTiming: 'departureCues' }),
  );
  await pressControl('Done, next');
  await pressControl('Next repetition');
  await pressControl('Done, next');
  await pressControl('Dog distressed');
  expect(getSession().completedCueCount).toBe(2);
});

describe('when the coach suggests an easier target', () => {
  const sessions = buildHistory(
    [{ plannedSec: 100, outcome: 'mild', firstSignSec: 50 }],
    '2026-03-31',
  );

  it('stores the suggestion as plannedSec by default', async () => {
    const { store } = await renderApp({ sessions });
    await pressControl('Start session');
    await pressControl('Begin session');
    expect(store.sessions.getAllRecords().at(-1).plannedSec).toBeLessThan(50);
  });

  it('stores the plan’s target when the owner chooses it', async () => {
    const { store } = await renderApp({ sessions });
    await pressControl('Start session');
    await pressControl(/^100 s/);
    await pressControl('Begin session');
    expect(store.sessions.getAllRecords().at(-1).plannedSec).toBe(100);
  });
});

it('includes each target’s source in its accessibility label', async () => {
  await renderApp({
    dogs: [buildDog({ ageBand: 'puppy', baselineCalmSec: 10_800 })],
  });
  await pressControl('Start session');
  expect(screen.getByLabelText(/^2 h, Coach’s pick, /)).toBeChecked();
  expect(screen.getByLabelText(/^3 h, The plan, /)).not.toBeChecked();
});

it('shows the only cue of level 1 once', async () => {
  await renderRunner(buildDog({ onsetTiming: 'departureCues' }));
  expect(screen.getAllByText('Pick up your keys')).toHaveLength(1);
});

it('re-renders only the timer on a tick', async () => {
  const { advanceClock } = await renderRunner(SINGLE_DEPARTURE_DOG);
  // A render gives each element that it returns a new props object.
  const findViews = root => root.findAll(node => typeof node.type === 'string');
  const previousProps = new Set(findViews(screen.root).map(view => view.props));

  await advanceClock(1);

  const countRenderedViews = root =>
    findViews(root).filter(view => !previousProps.has(view.props)).length;
  const timerViewCount = countRenderedViews(screen.getByRole('timer'));
  expect(timerViewCount).toBeGreaterThan(0);
  expect(countRenderedViews(screen.root)).toBe(timerViewCount);
});
