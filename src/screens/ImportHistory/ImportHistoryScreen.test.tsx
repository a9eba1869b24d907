import { buildSession } from '@doorstep/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

const HEADER = 'Date,Time alone,Result,Notes';
const VALID_LOG = `${HEADER}\n2026-03-20,100s,calm,`;

async function openImport(options) {
  const app = await renderApp(options);
  await pressControl('Settings');
  await pressControl('Import a spreadsheet');
  return app;
}

async function openFile(text, options) {
  const app = await openImport(options);
  app.services.fileSystem.files.set('/cache/copy', text);
  app.services.filePicker.pickFile.mockResolvedValue({
    name: 'log.csv',
    copyToCache: async () => '/cache/copy',
  });
  await pressControl('Choose a file');
  return app;
}

async function openPreview(text, options) {
  const app = await openFile(text, options);
  await pressControl('Continue');
  return app;
}

it('stays on the first step when the picker is canceled', async () => {
  await openImport();
  await pressControl('Choose a file');
  expect(screen.getByLabelText('Choose a file')).toBeEnabled();
});

it('reports a file that cannot be opened', async () => {
  const { services } = await openImport();
  services.filePicker.pickFile.mockRejectedValue(new Error('unavailable'));
  await pressControl('Choose a file');
  expect(screen.getByText(/^We couldn’t open that file/)).toBeOnTheScreen();
});

it('names the cause when the parser rejects the file', async () => {
  await openFile(`${VALID_LOG}caf\uFFFD`);
  expect(screen.getByText(/Save it again as “CSV UTF-8”/)).toBeOnTheScreen();
});

it('previews the resulting plan without saving', async () => {
  const { store } = await openPreview(VALID_LOG);
  expect(screen.getByTestId('resulting-target')).toHaveTextContent('115 s');
  expect(store.sessions.getAllRecords()).toEqual([]);
});

it('returns to the previous step on Back', async () => {
  await openPreview(VALID_LOG);
  await pressControl('Back');
  expect(screen.getByText('Check the columns')).toBeOnTheScreen();
});

it('does not continue past an unanswered question', async () => {
  await openFile(`${HEADER}\n2026-03-20,5,calm,`);
  await pressControl('Continue');
  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

it('asks for the unit again when the field moves to another column', async () => {
  await openFile('Date,Duration,Out,Result\n2026-03-20,5,300,calm');
  await pressControl('Continue');
  await pressControl('5 minutes');
  await pressControl('Back');
  await pressControl('Out: Skipped');
  await pressControl('Time alone');
  await advanceTimers();
  await pressControl('Continue');
  expect(screen.getByLabelText('300 minutes')).not.toBeChecked();
});

it('keeps two columns that the owner assigns as units', async () => {
  await openFile('Date,Target,A,Actual,B,Result\n2026-03-20,3,m,45,s,bad');
  for (const columnLabel of ['A: Skipped', 'B: Skipped']) {
    await pressControl(columnLabel);
    await pressControl('Unit');
    await advanceTimers();
  }
  await pressControl('Continue');
  expect(screen.getByText('45 s (target 3 min)')).toBeOnTheScreen();
});

it('lists a future date with its line', async () => {
  await openPreview(`${VALID_LOG}\n2026-04-02,60s,calm,`);
  expect(screen.getByText('Line 3')).toBeOnTheScreen();
});

it('renders one page of a long error list', async () => {
  await openPreview(VALID_LOG + '\n2026-03-21,a while,calm,'.repeat(2000));
  await pressControl('Rows left out, next page');
  expect(screen.getAllByText(/^Line \d+$/)).toHaveLength(5);
  expect(screen.getByText('6–10 of 2000')).toBeOnTheScreen();
});

it('does not restore a deleted session', async () => {
  await openPreview(VALID_LOG, {
    sessions: [
      buildSession({ date: '2026-03-20', plannedSec: 100, deletedAt: 1 }),
    ],
  });
  expect(
    screen.getByText('1 session that you deleted will stay deleted.'),
  ).toBeOnTheScreen();
});

it('saves on a retry after a storage failure', async () => {
  const { store } = await openPreview(VALID_LOG);
  jest.spyOn(store.sessions, 'saveRecords').mockImplementationOnce(() => {
    throw new Error('disk full');
  });
  await pressControl('Import 1 session');
  await pressControl('Try again');
  expect(store.sessions.getAllRecords()).toHaveLength(1);
});

it('offers vet advice for a red flag in a recent imported note', async () => {
  await openPreview(`${VALID_LOG}She refuses to eat her meals`);
  await pressControl('Import 1 session');
  expect(screen.getByLabelText('See vet advice')).toBeOnTheScreen();
});

it('opens after setup for an owner who keeps a spreadsheet', async () => {
  await renderApp({ dogs: [] });
  fireEvent.changeText(screen.getByLabelText('Name'), 'Scout');
  for (const answer of [/^Adult/, 'Barks', /^Later on/]) {
    await pressControl(answer);
    await pressControl('Continue');
  }
  for (const label of [
    '60 s',
    /^I keep a spreadsheet/,
    'Continue',
    'Create the plan',
  ]) {
    await pressControl(label);
  }
  expect(screen.getByLabelText('Choose a file')).toBeOnTheScreen();
});
