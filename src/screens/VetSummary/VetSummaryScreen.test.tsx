import { act, fireEvent, screen } from '@testing-library/react-native';
import { enqueueQuestion } from '../../store/coachTurns';
import { pressControl, renderApp } from '../../testing/renderApp';

async function openSummary() {
  await pressControl('Progress');
  await pressControl('Share progress');
  await pressControl(/^Summary for your vet/);
}

it('shares the owner’s comment with the summary', async () => {
  const { services } = await renderApp();
  await openSummary();
  fireEvent.changeText(screen.getByLabelText(/^Anything to add/), 'We moved.');
  await pressControl('Share summary');
  expect(services.shareSheet.shareText).toHaveBeenCalledWith({
    subject: 'Maple: behavior when left alone',
    text: expect.stringContaining('FROM THE OWNER\nWe moved.'),
  });
});

it('lists a red flag from an unsent coach question', async () => {
  const { services, store } = await renderApp();
  const question = { dogId: 'dog-1', text: 'She refuses to eat her meals.' };
  await act(async () =>
    enqueueQuestion(store, question, services.clock.getNow()),
  );
  await openSummary();
  expect(screen.getByText('Refuses food or water')).toBeOnTheScreen();
});
