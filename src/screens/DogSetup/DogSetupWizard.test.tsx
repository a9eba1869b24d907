import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../testing/renderApp';

async function submitBasics(name) {
  const { store } = await renderApp({ dogs: [] });
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressControl(/^Senior/);
  await pressControl('Continue');
  return store;
}

async function submitCalmTime(minutes, onsetLabel = /^Later on/) {
  const store = await submitBasics(' Hazel ');
  for (const label of ['Howls', 'Continue', onsetLabel, 'Continue']) {
    await pressControl(label);
  }
  fireEvent.changeText(screen.getByLabelText('Minutes'), minutes);
  await pressControl('Continue');
  return store;
}

it('stores every answer', async () => {
  const store = await submitCalmTime('3');
  await pressControl('Is getting worse');
  await pressControl('I understand');
  await pressControl('Create the plan');
  expect(store.dogs.getAllRecords()).toMatchObject([
    {
      name: 'Hazel',
      ageBand: 'senior',
      isRescue: false,
      symptoms: ['howl'],
      onsetTiming: 'later',
      baselineCalmSec: 180,
      redFlags: ['worsening'],
    },
  ]);
});

it.each([
  ['  ', 'Please enter your dog’s name.'],
  ['x'.repeat(31), 'Please keep the name to 30 characters.'],
])('rejects the name "%s"', async (name, expectedMessage) => {
  await submitBasics(name);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['1.5', 'Use whole numbers only.'],
  ['1441', 'Enter a time of 24 hours or less.'],
])('rejects a calm time of %s minutes', async (minutes, expectedMessage) => {
  await submitCalmTime(minutes);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('asks about a long calm time when distress starts within a minute', async () => {
  await submitCalmTime('10', /^Within a minute/);
  expect(screen.getByText('Calm for the whole 10 min?')).toBeOnTheScreen();
});

it('keeps the answers when going back a step', async () => {
  await submitBasics('Hazel');
  await pressControl('Back');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hazel');
});
