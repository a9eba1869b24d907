import { formatDuration, formatTimer } from './duration';

it.each([
  [0, '0 s'],
  [120, '120 s'],
  [121, '2 min 1 s'],
  [300, '5 min'],
  [3600, '1 h'],
  [3930, '1 h 5 min'],
])('formats %i s as "%s" with no-break spaces', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(
    expectedText.replaceAll(' ', '\u00A0'),
  );
});

it.each([
  [7, '0:07'],
  [134, '2:14'],
  [3905, '1:05:05'],
])('formats a timer of %i s as %s', (durationSec, expectedText) => {
  expect(formatTimer(durationSec)).toBe(expectedText);
});
