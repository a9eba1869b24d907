import { estimateActivityDuration, parseDuration } from './durations';
import { normalizeText } from './text';

describe('parseDuration', () => {
  it.each([
    ['Can I leave for 2 hours?', 7200],
    ['2\u00A0min\u00A055\u00A0s', 175],
    ['1h30m', 5400],
    ['1.5 hrs', 5400],
    ['half an hour', 1800],
    ['an hour and a half', 5400],
    ['two and a half hours', 9000],
    ['1 hour and 10 minutes', 4200],
    ['forty-five minutes', 2700],
    ['a couple of hours', 7200],
    ['she can do 5 min, when will we reach 30 mins?', 1800],
  ])('parses "%s" as %i s', (text, expectedSec) => {
    expect(parseDuration(normalizeText(text))).toBe(expectedSec);
  });

  it.each(['a second dog', '3 months old', '2 sessions', 'as I am', 'at 7pm'])(
    'finds no duration in "%s"',
    text => {
      expect(parseDuration(normalizeText(text))).toBeUndefined();
    },
  );
});

describe('estimateActivityDuration', () => {
  it('returns two hours for dinner', () => {
    expect(estimateActivityDuration('can we go out for dinner')).toBe(7200);
  });
});
