import { buildDog } from '@doorstep/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

async function openGoal(dogFields) {
  const app = await renderApp({ dogs: [buildDog(dogFields)] });
  await pressControl('Settings');
  await pressControl(/^(Set a|Your) goal/);
  return app;
}

it('saves the duration and the date', async () => {
  const { services, store } = await openGoal();
  await pressControl('2 h');
  await pressControl(/^Ready by/);
  const [pickerProps] = services.DateTimePicker.mock.lastCall;
  await act(async () => pickerProps.onConfirm(new Date(2026, 8, 1)));
  await pressControl('Save goal');
  expect(store.dogs.getRecord('dog-1')).toMatchObject({
    goalSec: 7200,
    goalDate: '2026-09-01',
  });
});

it.each([
  ['', 'Please choose or enter a time.'],
  ['0', 'Please enter at least one minute.'],
  ['1.5', 'Use whole numbers only.'],
  ['25', 'Enter a time of 24 hours or less.'],
])('rejects "%s" hours', async (hours, expectedMessage) => {
  await openGoal({ goalSec: 3600 });
  fireEvent.changeText(screen.getByLabelText('Hours'), hours);
  await pressControl('Save goal');
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('warns about a goal over four hours before it is saved', async () => {
  await openGoal();
  await pressControl('8 h');
  expect(screen.getByText(/^Four hours is the longest/)).toBeOnTheScreen();
});

it('warns about a goal over two hours for a puppy', async () => {
  await openGoal({ ageBand: 'puppy', goalSec: 3 * 3600 });
  expect(screen.getByText(/at least every two hours/)).toBeOnTheScreen();
});

it('removes the duration and the date after a confirmation', async () => {
  const { store } = await openGoal({ goalSec: 3600, goalDate: '2026-09-01' });
  await pressControl('Remove goal');
  await pressControl('Remove goal');
  expect(store.dogs.getRecord('dog-1')).toEqual(buildDog());
});
