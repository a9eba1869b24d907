import { buildDog, buildHistory } from '../testing';
import { suggestPredepartureLevel } from './suggestPredepartureLevel';

it.each([
  [[3, 3, 3], 2],
  [[3, 3], null],
  [[1, 1, 1], null],
  [[3, 3, 3, 2], null],
])('after mild results at levels %j returns %s', (levels, expectedLevel) => {
  const sessions = buildHistory(
    levels.map(predepartureLevel => ({ predepartureLevel, outcome: 'mild' })),
  );
  expect(suggestPredepartureLevel(buildDog(), sessions)).toBe(expectedLevel);
});

it('returns null after three mild absences', () => {
  expect(
    suggestPredepartureLevel(
      buildDog(),
      buildHistory(['mild', 'mild', 'mild']),
    ),
  ).toBeNull();
});
