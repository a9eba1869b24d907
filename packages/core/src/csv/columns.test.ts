import { parseHistoryCsv } from './parseHistoryCsv';

function getFields(text, options?) {
  return parseHistoryCsv(text, options).columns.map(({ field }) => field);
}

it('returns the header, sample values and field of a column', () => {
  const text = 'RESULT,Duration,date\ncalm,60s,2026-11-16\nok,70s,2026-11-17';
  expect(parseHistoryCsv(text).columns[0]).toEqual({
    index: 0,
    header: 'RESULT',
    sampleValues: ['calm', 'ok'],
    field: 'outcome',
  });
});

it('does not assign a total duration to the absence', () => {
  const text = 'Date,Total duration,Result\n2026-11-16,20 min,calm';
  expect(parseHistoryCsv(text).errors).toEqual([
    {
      code: 'missingColumn',
      message: 'Choose which column shows the time alone.',
    },
  ]);
});

it('assigns neither of two equally ranked columns', () => {
  const text = 'Date,Absence 1,Absence 2,Result\n2026-11-16,10s,60s,calm';
  expect(getFields(text)).toEqual(['date', null, null, 'outcome']);
});

it.each([
  ['18:30', 'startTime'],
  ['1:30', 'actualSec'],
  ['5:30', 'actualSec'],
])('assigns a Time column containing %s to %s', (value, field) => {
  expect(getFields(`Date,Time,Result\n2026-11-16,${value},calm`)[1]).toBe(
    field,
  );
});

it('moves a corrected field from its detected column', () => {
  const text = 'Date,Duration,Out,Result\n2026-11-16,20m,60s,calm';
  expect(getFields(text, { columnFields: { 2: 'actualSec' } })).toEqual([
    'date',
    null,
    'actualSec',
    'outcome',
  ]);
});

it('ignores a column corrected to null', () => {
  const text = 'Date,Duration,Result,Notes\n2026-11-16,60s,calm,private';
  expect(
    parseHistoryCsv(text, { columnFields: { 3: null } }).rows[0].note,
  ).toBeUndefined();
});

it('detects dates by content under unknown headers', () => {
  expect(getFields('Datum;Dauer;Ergebnis\n16.11.2026;60s;gut')).toEqual([
    'date',
    null,
    null,
  ]);
});

it('keeps the first row of a file without a header', () => {
  const text = '2026-11-16,60s,calm\n2026-11-17,90s,ok';
  expect(
    parseHistoryCsv(text, { columnFields: { 1: 'actualSec' } }).rows,
  ).toMatchObject([{ actualSec: 60 }, { actualSec: 90 }]);
});
