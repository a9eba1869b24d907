import { buildSession } from '@doorstep/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';
import { TEST_DATE } from '../../testing/testServices';

/** Returns a function that reads the stored session. */
async function openLog(overrides = {}) {
  const session = buildSession({
    date: TEST_DATE,
    outcome: undefined,
    ...overrides,
  });
  const { store } = await renderApp({ sessions: [session] });
  await pressControl('Log how it went');
  return () => store.sessions.getRecord(session.id);
}

async function enterNote(note) {
  fireEvent.changeText(screen.getByLabelText('Note'), note);
  await advanceTimers();
}

async function saveAsCalm() {
  await pressControl('Calm');
  await pressControl('Save result');
}

it('saves a calm session in two taps', async () => {
  const getSession = await openLog();
  await saveAsCalm();
  expect(getSession().outcome).toBe('calm');
});

it('does not save without an outcome', async () => {
  await openLog();
  await pressControl('Save result');
  expect(screen.getAllByText('Please choose how it went.')).not.toHaveLength(0);
});

it.each([
  ['Calm', 'Tomorrow: 69 s'],
  ['Mild signs', 'Tomorrow: 60 s again'],
  ['Distressed', 'Tomorrow: 48 s'],
])('previews the plan for %s', async (outcomeLabel, expectedText) => {
  await openLog();
  await pressControl(outcomeLabel);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('previews the coach’s suggestion under the plan', async () => {
  await openLog({ plannedSec: 300 });
  await pressControl('Calm');
  expect(screen.getByText('Your coach suggests 5 min 6 s')).toBeOnTheScreen();
});

it('names the date of an earlier session', async () => {
  await openLog({ date: '2026-03-31' });
  expect(
    screen.getByRole('heading', {
      name: 'How did Maple do on Tuesday, March 31?',
    }),
  ).toBeOnTheScreen();
});

describe('an untimed absence', () => {
  it('is not saved without the time away', async () => {
    const getSession = await openLog({ actualSec: 0 });
    await pressControl('Distressed');
    await pressControl('Save result');
    expect(
      screen.getByText('Please enter how long you were out.'),
    ).toBeOnTheScreen();
    expect(getSession().outcome).toBeUndefined();
  });

  it('accepts the full target in one tap', async () => {
    const getSession = await openLog({ actualSec: 0 });
    await pressControl('Mild signs');
    await pressControl('We did the full 60 s');
    await pressControl('Save result');
    expect(getSession()).toMatchObject({ outcome: 'mild', actualSec: 60 });
  });
});

it('corrects a calm early return to the full target in one tap', async () => {
  const getSession = await openLog({ actualSec: 20 });
  await pressControl('Calm');
  await pressControl('We did the full 60 s');
  await pressControl('Save result');
  expect(getSession().actualSec).toBe(60);
});

it('asks before saving calm together with panic', async () => {
  const getSession = await openLog();
  await pressControl('Panic');
  await saveAsCalm();
  await pressControl('Save as distressed');
  expect(getSession().outcome).toBe('distressed');
});

it('asks before saving a timer that ran far past the target', async () => {
  const getSession = await openLog({ actualSec: 5400 });
  await saveAsCalm();
  await pressControl('No, about 60 s');
  expect(getSession().actualSec).toBe(60);
});

it('asks about an implausible timer after asking about panic', async () => {
  const getSession = await openLog({ actualSec: 5400 });
  await pressControl('Panic');
  await saveAsCalm();
  await pressControl('Save as calm');
  await pressControl('No, about 60 s');
  expect(getSession().actualSec).toBe(60);
});

it('saves the log before showing vet advice for a red flag in the note', async () => {
  const getSession = await openLog();
  await enterNote('Her paws were bleeding');
  await saveAsCalm();
  expect(screen.getByText('Please talk to your vet')).toBeOnTheScreen();
  expect(getSession().note).toBe('Her paws were bleeding');
});

it('keeps a note over 500 characters in the form without saving it', async () => {
  const getSession = await openLog();
  await enterNote('x'.repeat(501));
  await saveAsCalm();
  expect(getSession().outcome).toBeUndefined();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(501));
});

it('asks before closing over a typed note', async () => {
  await openLog();
  await enterNote('A delivery came');
  await pressControl('Close');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('points an owner in crisis to human help', async () => {
  await openLog();
  await enterNote('I want to end my life');
  await saveAsCalm();
  expect(screen.getByText('Please reach out to someone')).toBeOnTheScreen();
});

it('closes after saving a note that needs no advice', async () => {
  await openLog();
  await enterNote('Slept on the sofa');
  await saveAsCalm();
  expect(screen.queryByLabelText('Save result')).toBeNull();
});
