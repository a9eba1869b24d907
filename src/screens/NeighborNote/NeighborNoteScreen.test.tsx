import { buildDog } from '@doorstep/core/testing';
import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

async function editNote(text) {
  const app = await renderApp();
  await pressControl('Settings');
  await pressControl(/^Note for a neighbor/);
  fireEvent.changeText(screen.getByLabelText('Your note'), text);
  return app;
}

it('is not offered for a dog without vocal signs', async () => {
  await renderApp({ dogs: [buildDog({ symptoms: ['chew'] })] });
  await pressControl('Settings');
  expect(screen.queryByText('Note for a neighbor')).toBeNull();
});

it('keeps an edit when the recipient changes and changes back', async () => {
  await editNote('Hello from 4B');
  await pressControl('Landlord');
  await pressControl('Neighbor');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(
    'Hello from 4B',
  );
});

it('asks before discarding the edit of the other recipient', async () => {
  await editNote('Hello from 4B');
  await pressControl('Landlord');
  await pressControl('Back');
  expect(screen.getByLabelText('Keep editing')).toBeOnTheScreen();
});

it('restores the suggested text after a confirmation', async () => {
  await editNote('Hello from 4B');
  await pressControl('Undo my changes');
  await pressControl('Undo my changes');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(/^Hi neighbor/);
});

it('disables sharing for a blank note', async () => {
  await editNote(' ');
  expect(screen.getByLabelText('Share note')).toBeDisabled();
});

it('reports a share sheet failure', async () => {
  const { services } = await editNote('Hello from 4B');
  services.shareSheet.shareText.mockRejectedValue(new Error('no activity'));
  await pressControl('Share note');
  expect(screen.getByText(/^We couldn’t open sharing/)).toBeOnTheScreen();
});
