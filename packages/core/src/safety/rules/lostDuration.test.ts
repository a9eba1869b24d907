import { indexText } from '../matching/findTerms';
import { reportsLostDuration } from './lostDuration';

it.each([
  'was 15 min, then 8, then 3',
  'We had half an hour. Now it’s ninety seconds.',
  'gone from 2 hours to 10 minutes',
])('reports a lost duration for "%s"', text => {
  expect(reportsLostDuration(indexText(text))).toBe(true);
});

it.each([
  ['a gain in a larger unit', 'was 40 seconds, now 2 minutes'],
  ['a small decrease', 'was 10 minutes, now 8'],
  ['a shorter sign', 'She used to bark for 20 minutes, now 2'],
  ['a count of weeks', 'We have been at 10 minutes for 3 weeks now'],
  ['one duration in two units', 'We are now at 3 min 20 s'],
  ['a number in two words', 'twenty five minutes now'],
  ['warm-ups', 'warm-ups of 40 seconds, then 10'],
])('reports no lost duration for %s', (_, text) => {
  expect(reportsLostDuration(indexText(text))).toBe(false);
});
