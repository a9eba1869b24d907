import { buildDog, buildSession } from '@doorstep/core/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTimers,
  pressControl,
  renderApp,
} from '../../testing/renderApp';

async function renderEditDog(dogFields = {}, sessions = []) {
  const dog = buildDog(dogFields);
  const { store } = await renderApp({ dogs: [dog], sessions });
  await pressControl('Settings');
  await pressControl(/^Edit Maple/);
  return {
    getDog: () => store.dogs.getRecord(dog.id),
    async applyRemoteEdit(changes) {
      act(() => store.dogs.updateRecord(dog.id, changes));
      await advanceTimers();
    },
  };
}

async function enterName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await advanceTimers();
}

it('saves a trimmed name', async () => {
  const { getDog } = await renderEditDog();
  await enterName(' Mabel ');
  await pressControl('Save changes');
  expect(getDog().name).toBe('Mabel');
});

it('refuses an empty name', async () => {
  const { getDog } = await renderEditDog();
  await enterName(' ');
  await pressControl('Save changes');
  expect(getDog().name).toBe('Maple');
  expect(
    screen.getAllByText('Please enter your dog’s name.')[0],
  ).toBeOnTheScreen();
});

it('removes the adoption date when the dog is no longer marked as a rescue', async () => {
  const { getDog } = await renderEditDog({
    isRescue: true,
    adoptedOn: '2025-01-01',
  });
  await pressControl('No');
  await pressControl('Save changes');
  expect(getDog().adoptedOn).toBeUndefined();
});

it('keeps fields that another device changed while the form was open', async () => {
  const { getDog, applyRemoteEdit } = await renderEditDog({ goalSec: 600 });
  await enterName('Mabel');
  await applyRemoteEdit({ ageBand: 'senior', goalSec: 900 });
  await pressControl('Save changes');
  expect(getDog()).toMatchObject({
    name: 'Mabel',
    ageBand: 'senior',
    goalSec: 900,
  });
});

it('previews a new first target when there is no history', async () => {
  await renderEditDog();
  await pressControl('30 s');
  expect(
    screen.getByText('The next session changes from 60 s to 30 s.'),
  ).toBeOnTheScreen();
});

it('previews an unchanged target when there is a history', async () => {
  await renderEditDog({}, [buildSession()]);
  await pressControl('30 s');
  expect(screen.getByText('The next session stays at 69 s.')).toBeOnTheScreen();
});

it('saves a contradictory starting point only after confirmation', async () => {
  const { getDog } = await renderEditDog({ onsetTiming: 'withinOneMinute' });
  await pressControl('5 min');
  await pressControl('Save changes');
  expect(getDog().baselineCalmSec).toBe(60);
  await pressControl('Yes, keep 5 min');
  expect(getDog().baselineCalmSec).toBe(300);
});

it('does not question an unedited starting point again', async () => {
  const { getDog } = await renderEditDog({
    onsetTiming: 'withinOneMinute',
    baselineCalmSec: 300,
  });
  await enterName('Mabel');
  await pressControl('Save changes');
  expect(getDog().name).toBe('Mabel');
});

it('asks before discarding edits', async () => {
  await renderEditDog();
  await enterName('Mabel');
  await pressControl('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('closes an edited form when another device deletes the dog', async () => {
  const { applyRemoteEdit } = await renderEditDog();
  await enterName('Mabel');
  await applyRemoteEdit({ deletedAt: 1 });
  expect(screen.getByText('Who are we helping?')).toBeOnTheScreen();
});
