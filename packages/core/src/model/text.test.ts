import { formatLatestShare } from './text';

it.each([
  [2, 6, '2 of the last 6 sessions'],
  [3, 3, 'each of the last 3 sessions'],
  [1, 1, 'the last session'],
])('formats %i of %i sessions as "%s"', (count, sessionCount, expectedText) => {
  expect(formatLatestShare(count, sessionCount)).toBe(expectedText);
});
