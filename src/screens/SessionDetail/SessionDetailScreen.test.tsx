import { buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

const SESSION_ID = 'session-1';

/** Opens the last history row, so `laterSessions` must sort after the session. */
async function renderDetail(fields = {}, laterSessions = []) {
  const app = await renderApp({
    sessions: [buildSession({ id: SESSION_ID, ...fields }), ...laterSessions],
  });
  await pressControl('Progress');
  await pressControl(/Mar 2 · /);
  return app;
}

it('shows the planned time against the actual time', async () => {
  await renderDetail({ plannedSec: 60, actualSec: 45 });
  expect(screen.getByLabelText('Planned: 60 s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Actual: 45 s')).toBeOnTheScreen();
});

it('shows the target that followed this session, not the current one', async () => {
  await renderDetail({}, [
    buildSession({ date: '2026-03-03', plannedSec: 69 }),
  ]);
  expect(screen.getByText(/one small step up. Next: 69 s\./)).toBeOnTheScreen();
});

it('shows the repetitions of each cue for interrupted door practice', async () => {
  await renderDetail({ predepartureLevel: 3, reps: 5, completedCueCount: 7 });
  const counts = screen.getAllByText(/ of 5$/).map(text => text.props.children);
  expect(counts).toEqual(['5 of 5', '2 of 5', '0 of 5']);
});

it('replaces the start time of an imported session with its source', async () => {
  await renderDetail({ importedAt: 1 });
  expect(screen.getByText('From your spreadsheet')).toBeOnTheScreen();
  expect(screen.queryByText(/^Started at/)).toBeNull();
});

it.each([
  ['mild', /follows the one that was harder for Maple/],
  ['calm', /follows the later one/],
])(
  'explains that a later %s result on the same date counts instead',
  async (outcome, expectedText) => {
    await renderDetail({ startedAt: 1 }, [buildSession({ outcome })]);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('logs a session that has no outcome', async () => {
  const { store } = await renderDetail({ outcome: undefined, logSkippedAt: 1 });
  await pressControl('Log how it went');
  await pressControl('Calm');
  await pressControl('Save result');
  expect(store.sessions.getRecord(SESSION_ID).outcome).toBe('calm');
});

it('shows the new effect on the plan after an edit', async () => {
  await renderDetail();
  await pressControl('Edit');
  await pressControl('Mild signs');
  await pressControl('Save changes');
  expect(
    screen.getByText(/repeat the same time.*Next: 60 s\./),
  ).toBeOnTheScreen();
});

it('previews an unchanged plan before deleting an older session', async () => {
  await renderDetail({}, [
    buildSession({ date: '2026-03-03', plannedSec: 69 }),
  ]);
  await pressControl('Delete session');
  expect(screen.getByText('The next session stays at 79 s.')).toBeOnTheScreen();
});

it('keeps the session when the deletion is canceled', async () => {
  const { store } = await renderDetail();
  await pressControl('Delete session');
  await pressControl('Keep it');
  expect(store.sessions.getRecord(SESSION_ID).deletedAt).toBeUndefined();
});

it('shows the deleted state when another device deletes the open session', async () => {
  const { store } = await renderDetail();
  act(() => store.sessions.updateRecord(SESSION_ID, { deletedAt: 1 }));
  expect(screen.getByText('This session was deleted')).toBeOnTheScreen();
});

it('asks the coach about this session', async () => {
  // An imported session does not use the free session, so the coach is unlocked.
  const { services } = await renderDetail({ importedAt: 1 });
  await pressControl('Ask the coach about this');
  expect(services.backend.coach.requestReply).toHaveBeenCalledWith(
    expect.objectContaining({
      message: 'What happened in this session?',
      sessionId: SESSION_ID,
    }),
  );
});
