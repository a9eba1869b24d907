import { parseHistoryCsv } from './parseHistoryCsv';

function parseColumn(header, values, answers = {}) {
  const records = values.map(value => ({
    Date: '2026-11-16',
    Duration: '60s',
    Result: 'calm',
    [header]: value,
  }));
  const text = [Object.keys(records[0]), ...records.map(Object.values)]
    .map(cells => cells.join('\t'))
    .join('\n');
  return parseHistoryCsv(text, { answers, currentDate: '2027-01-09' });
}

describe.each([
  ['dateOrder', 'Date', ['3/4/2026'], 'dayFirst', { date: '2026-04-03' }],
  [
    'dateOrder',
    'Date',
    ['3/4/2026', '13/4/2026', '4/13/2026'],
    'monthFirst',
    { date: '2026-03-04' },
  ],
  ['dateOrder', 'Date', ['26-11-16'], 'yearFirst', { date: '2026-11-16' }],
  ['year:2', 'Date', ['Nov 16', 'Dec 1'], '2026', { date: '2026-11-16' }],
  [
    'durationUnit:actualSec',
    'Duration',
    ['5', '90s'],
    'minutes',
    { actualSec: 300 },
  ],
  [
    'durationUnit:firstSignSec',
    'First sign',
    ['40'],
    'seconds',
    { firstSignSec: 40 },
  ],
  [
    'twoPartClock:actualSec',
    'Duration',
    ['1:30', '45 min'],
    'hours',
    { actualSec: 5400 },
  ],
  [
    'threePartClock:actualSec',
    'Duration',
    ['1:30:00', '0:45:00'],
    'minutes',
    { actualSec: 90 },
  ],
  [
    'separator:actualSec',
    'Actual (s)',
    ['1,200'],
    'thousands',
    { actualSec: 1200 },
  ],
  ['outcome:5', 'Result', ['5'], 'distressed', { outcome: 'distressed' }],
  [
    'outcome:wobbly',
    'Result',
    ['Wobbly', 'wobbly', 'calm'],
    'mild',
    { outcome: 'mild' },
  ],
  ['dogName', 'Dog', ['Maple', 'Otis'], 'otis', { line: 3 }],
])(
  '%s for a %s column containing %j',
  (id, header, values, answer, expectedRow) => {
    it('returns the ambiguity and no rows', () => {
      expect(parseColumn(header, values)).toMatchObject({
        rows: [],
        ambiguities: [{ id }],
      });
    });

    it('applies the answer', () => {
      expect(
        parseColumn(header, values, { [id]: answer }).rows[0],
      ).toMatchObject(expectedRow);
    });
  },
);

it('infers the date order from one unambiguous date', () => {
  expect(parseColumn('Date', ['3/4/2026', '13/4/2026']).rows[0].date).toBe(
    '2026-04-03',
  );
});

it('requests the year again between December and January', () => {
  expect(
    parseColumn('Date', ['Dec 30', 'Dec 31', 'Jan 2']).ambiguities,
  ).toMatchObject([{ id: 'year:2' }, { id: 'year:4' }]);
});

it('rejects February 29 when the answered year is not a leap year', () => {
  const { errors } = parseColumn('Date', ['Feb 29'], { 'year:2': '2026' });
  expect(errors[0].message).toBe('“Feb 29” isn’t a date in 2026.');
});

it('requests the clock format once bare numbers are known to be long', () => {
  const answers = { 'durationUnit:actualSec': 'minutes' };
  expect(
    parseColumn('Duration', ['45', '1:30'], answers).ambiguities,
  ).toMatchObject([{ id: 'twoPartClock:actualSec' }]);
});

it('reads a number in exponent notation in the unit of its header', () => {
  expect(parseColumn('actual_min', ['1.5E+00']).rows[0].actualSec).toBe(90);
});

it('treats spelling variants of a dog name as one dog', () => {
  expect(parseColumn('Dog', ['Zo\u00EB', 'zoe\u0308.']).rows).toHaveLength(2);
});

it('reads 1:30 as hours under an h:mm header', () => {
  expect(parseColumn('Actual (h:mm)', ['1:30']).rows[0].actualSec).toBe(5400);
});

it('does not read a possessive in a header as seconds', () => {
  expect(parseColumn("Maple's time alone", ['5']).ambiguities).toHaveLength(1);
});

it('ignores an answer that is not a choice', () => {
  expect(
    parseColumn('Date', ['3/4/2026'], { dateOrder: 'other' }).ambiguities,
  ).toHaveLength(1);
});

it('keeps an answered question in questions', () => {
  expect(
    parseColumn('Date', ['3/4/2026'], { dateOrder: 'dayFirst' }),
  ).toMatchObject({ ambiguities: [], questions: [{ id: 'dateOrder' }] });
});

it('lists the rows of a skipped rating as errors', () => {
  expect(
    parseColumn('Result', ['calm', '?'], { 'outcome:?': 'skip' }).errors,
  ).toMatchObject([{ line: 3 }]);
});
