import { buildSession } from '@doorstep/core/testing';
import { act, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../testing/renderApp';
import { TEST_DATE } from '../testing/testServices';

it('updates an unfocused tab before it is shown again', async () => {
  const { store } = await renderApp();
  await pressControl('Settings');

  act(() => store.sessions.saveRecords([buildSession({ date: TEST_DATE })]));

  expect(
    screen.getByTestId('tomorrow-target', { includeHiddenElements: true }),
  ).toHaveTextContent('69 s');
});
