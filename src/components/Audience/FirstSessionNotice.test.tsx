import { buildHistory } from '@doorstep/core/testing';
import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

const NOTICE_TITLE = 'Keep real absences short for now';

it('is shown before the first session', async () => {
  await renderApp();
  await pressControl('Start session');
  expect(screen.getByText(NOTICE_TITLE)).toBeOnTheScreen();
});

it('is not shown once a session has been started', async () => {
  await renderApp({
    sessions: buildHistory([{ status: 'abandoned', outcome: undefined }]),
  });
  await pressControl('Start session');
  expect(screen.getByLabelText('Begin session')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE_TITLE)).toBeNull();
});
