import { buildClipReading } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { REQUEST_TIMEOUT_MS } from '../../api/withTimeout';
import { advanceTimers, pressControl } from '../../testing/renderApp';
import { renderLogResult } from './testing/renderWithClip';

it('fills in the log when the reading is accepted', async () => {
  const { getSession } = await renderLogResult({ reading: buildClipReading() });
  await pressControl('Accept');
  await pressControl('Save result');
  expect(getSession()).toMatchObject({
    outcome: 'mild',
    signs: ['bark'],
    firstSignSec: 20,
  });
});

it('accepts a first sign within the time away that was just entered', async () => {
  const { getSession } = await renderLogResult(
    { reading: buildClipReading() },
    { actualSec: 0 },
  );
  await pressControl('We did the full 60 s');
  await pressControl('Accept');
  await pressControl('Save result');
  expect(getSession().firstSignSec).toBe(20);
});

it('keeps a more severe outcome when the reading is accepted', async () => {
  const { getSession } = await renderLogResult({ reading: buildClipReading() });
  await pressControl('Distressed');
  await pressControl('Accept');
  await pressControl('Save result');
  expect(getSession()).toMatchObject({
    outcome: 'distressed',
    signs: ['bark'],
  });
});

it('hides Accept once the form matches the reading', async () => {
  await renderLogResult({ reading: buildClipReading() });
  await pressControl('Accept');
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

it('keeps the owner’s answer when the reading arrives afterwards', async () => {
  const { store, getSession } = await renderLogResult({});
  await pressControl('Calm');
  act(() =>
    store.clips.updateRecord('clip-1', { reading: buildClipReading() }),
  );
  await pressControl('Save result');
  expect(getSession()).toMatchObject({ outcome: 'calm', signs: [] });
});

it('says what could not be judged, with nothing to accept', async () => {
  await renderLogResult({
    reading: buildClipReading({ outcome: null, limitations: ['dark'] }),
  });
  expect(screen.getByText(/too dark/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Accept')).toBeNull();
});

it.each([
  ['pending', 'Waiting for the clip'],
  ['failed', 'The clip didn’t upload'],
  ['done', 'Reading the clip'],
])(
  'shows an unread clip in the state %s as "%s"',
  async (uploadState, title) => {
    await renderLogResult({ uploadState });
    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

it('shows "Needs connection" with a retry when offline', async () => {
  const { connectivity } = await renderLogResult({});
  act(() => connectivity.setOnline(false));
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});

it('shows "Needs connection" when a connected phone cannot reach the server', async () => {
  const { backend, store } = await renderLogResult({});
  backend.sync.commitWrites.mockReturnValue(new Promise(() => {}));
  act(() => store.sessions.updateRecord('session-1', { note: 'Unsynced' }));
  await advanceTimers(REQUEST_TIMEOUT_MS + 1_000);
  expect(screen.getByText('Needs connection')).toBeOnTheScreen();
});

it('requests a failed reading again', async () => {
  const { backend } = await renderLogResult({ readingFailedAt: 1 });
  await pressControl('Retry');
  expect(backend.clips.readClip).toHaveBeenCalledWith('session-1');
});

it('offers a retry when no reading arrives for a minute', async () => {
  await renderLogResult({});
  await advanceTimers(60_000);
  expect(screen.getByLabelText('Retry')).toBeOnTheScreen();
});
