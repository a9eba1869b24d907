import { describeClipEvent, describeClipReading } from './clipReadingText';

it('describes an event by its sign and clip time', () => {
  expect(describeClipEvent({ sign: 'bark', startSec: 140, endSec: 150 })).toBe(
    'Barking at 2:20',
  );
});

it('lists the signs and the time of the first', () => {
  const reading = {
    outcome: 'mild',
    signs: ['bark', 'pace'],
    firstSignSec: 45,
  };
  expect(describeClipReading(reading, 'Maple')).toBe(
    'Maple seemed to be barking and pacing, starting 45\u00A0s after you left.',
  );
});

it('says "right away" when firstSignSec is 0', () => {
  const reading = { outcome: 'mild', signs: ['whine'], firstSignSec: 0 };
  expect(describeClipReading(reading, 'Maple')).toContain(
    'starting right away',
  );
});

it('says that a calm reading does not cover quieter signs', () => {
  const reading = { outcome: 'calm', signs: [], firstSignSec: null };
  expect(describeClipReading(reading, 'Maple')).toContain(
    'can’t spot quieter signs',
  );
});

it('does not claim calm when outcome is null', () => {
  const reading = { outcome: null, signs: [], firstSignSec: null };
  expect(describeClipReading(reading, 'Maple')).toContain(
    'can’t tell us whether Maple stayed calm',
  );
});
