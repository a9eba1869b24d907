import { buildHistory, buildSession } from '@doorstep/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

const RECENT_SESSIONS = buildHistory(
  [{ plannedSec: 60 }, { plannedSec: 69, outcome: 'mild' }, { plannedSec: 80 }],
  '2026-03-30',
);

async function renderProgress(sessions) {
  await renderApp({ sessions });
  await pressControl('Progress');
}

async function tapChart(x) {
  fireEvent(screen.getByLabelText(/ chart: /), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
  await advanceTimers();
  act(() =>
    fireGestureHandler(getByGestureTestId('chart-tap'), [
      { state: State.ACTIVE, x },
    ]),
  );
}

it('invites a first session when there is no history', async () => {
  await renderProgress([]);
  expect(screen.getByText('Maple’s chart starts today')).toBeOnTheScreen();
});

it('gives the chart a spoken summary', async () => {
  await renderProgress(RECENT_SESSIONS);
  expect(
    screen.getByLabelText(
      'Calm time alone chart: from 60 s on Mar 30 to 80 s on Apr 1. 3 sessions: 2 calm, 1 with mild signs, 0 distressed.',
    ),
  ).toBeOnTheScreen();
});

it('shows the level for a dog with door practice only', async () => {
  await renderProgress([
    buildSession({ date: '2026-03-31', predepartureLevel: 2 }),
  ]);
  expect(screen.getByText('Level 2 of 6')).toBeOnTheScreen();
});

describe('after distress at level 5', () => {
  const sessions = buildHistory(
    [{ predepartureLevel: 1 }, { predepartureLevel: 5, outcome: 'distressed' }],
    '2026-03-30',
  );

  it('shows the plan’s level', async () => {
    await renderProgress(sessions);
    expect(screen.getByText('Level 4 of 6')).toBeOnTheScreen();
  });

  it('counts the plan’s level among the remaining levels', async () => {
    await renderProgress(sessions);
    expect(screen.getByLabelText('3 levels to go')).toBeOnTheScreen();
  });

  it('hides the improving trend', async () => {
    await renderProgress(sessions);
    expect(screen.queryByText('from level 1')).toBeNull();
  });
});

it('recomputes the figures for the selected period', async () => {
  await renderProgress([
    buildSession({ date: '2026-03-10' }),
    ...RECENT_SESSIONS,
  ]);
  expect(screen.getByLabelText('75% calm')).toBeOnTheScreen();
  await pressControl('7 days');
  expect(screen.getByLabelText('67% calm')).toBeOnTheScreen();
});

it('names the latest date when the period has no sessions', async () => {
  await renderProgress([buildSession({ date: '2026-03-10' })]);
  await pressControl('7 days');
  expect(
    screen.getByText(/The last one was on Mar 10, 2026/),
  ).toBeOnTheScreen();
});

it('lists a session that has no outcome', async () => {
  await renderProgress([
    buildSession({ date: '2026-03-31', outcome: undefined }),
  ]);
  expect(screen.getByText('Yesterday · Not logged')).toBeOnTheScreen();
});

it('opens the session nearest to a tap on the chart', async () => {
  await renderProgress(RECENT_SESSIONS);
  await tapChart(245);
  await pressControl(/^Open session: Mar 31 · Mild signs/);
  expect(screen.getByText('Tuesday, March 31')).toBeOnTheScreen();
});

it('restores the headline when the selection is cleared', async () => {
  await renderProgress(RECENT_SESSIONS);
  await tapChart(245);
  await pressControl('Clear selection');
  expect(screen.getByText('from 60 s')).toBeOnTheScreen();
});

it('shows the milestone after the best calm time', async () => {
  await renderProgress([buildSession({ plannedSec: 200 })]);
  expect(screen.getByText('5 min: take out the trash')).toBeOnTheScreen();
});

it('shows every milestone as reached after four calm hours', async () => {
  await renderProgress([buildSession({ plannedSec: 14_400 })]);
  expect(screen.getByText('11 of 11 reached')).toBeOnTheScreen();
});
