import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseHistoryCsv } from './parseHistoryCsv';

const HEADER = 'Date,Duration,Result,Notes';
const VALID_ROW = '2026-11-16,60s,calm,';

function readFixture(fileName) {
  return readFileSync(path.join(__dirname, 'fixtures', fileName), 'utf8');
}

function parseLines(...lines) {
  return parseHistoryCsv(lines.join('\n'), { currentDate: '2026-12-01' });
}

function parseSingleRow(overrides) {
  const cells = {
    Date: '2026-11-16',
    Duration: '60s',
    Result: 'calm',
    ...overrides,
  };
  return parseLines(
    Object.keys(cells).join('\t'),
    Object.values(cells).join('\t'),
  );
}

describe('layouts', () => {
  it.each([
    'minutes-in-header.csv',
    'semicolons-with-title.csv',
    'total-is-not-absence.csv',
    'typed-durations.tsv',
    'unit-per-row.csv',
  ])('parses %s', fileName => {
    expect(parseHistoryCsv(readFixture(fileName))).toMatchObject({
      rows: [
        { date: '2026-11-16', actualSec: 60, outcome: 'calm' },
        { date: '2026-11-17', actualSec: 90, outcome: 'mild' },
        { date: '2026-11-19', actualSec: 45, outcome: 'distressed' },
      ],
      errors: [],
      ambiguities: [],
    });
  });

  it('returns two ambiguities and no rows for ambiguous.csv', () => {
    expect(parseHistoryCsv(readFixture('ambiguous.csv'))).toMatchObject({
      rows: [],
      ambiguities: [{ id: 'dateOrder' }, { id: 'durationUnit:actualSec' }],
    });
  });

  it.each(['\n', '\r\n', '\r'])(
    'counts physical lines ending in %j',
    newline => {
      const lines = [
        'Log',
        '',
        HEADER,
        `${VALID_ROW}"first`,
        'second"',
        '',
        'soon,60s,calm,',
      ];
      expect(parseHistoryCsv(lines.join(newline))).toMatchObject({
        rows: [{ line: 4 }],
        errors: [{ line: 7 }],
      });
    },
  );

  it('skips a repeated header row', () => {
    expect(parseLines(HEADER, VALID_ROW, HEADER, VALID_ROW)).toMatchObject({
      rows: [{ line: 2 }, { line: 4 }],
      errors: [],
    });
  });

  it('skips a row that has only a prefilled day number', () => {
    expect(
      parseLines(`Day,${HEADER}`, `1,${VALID_ROW}`, '2,,,,'),
    ).toMatchObject({ rows: [{ line: 2 }], errors: [] });
  });

  it('skips a title row that contains a date', () => {
    expect(
      parseLines('Dog:,Maple,Start date:,11/1/2026', HEADER, VALID_ROW),
    ).toMatchObject({ rows: [{ line: 3 }], errors: [] });
  });
});

describe('values', () => {
  it.each([
    '2026/11/16',
    '11/16/26',
    '16.11.2026',
    '16-Nov-26',
    'Monday, November 16th, 2026',
    '16th of Nov. 2026',
    '20261116',
    '46342',
    '2026-11-16T00:00:00.000Z',
    '11/16/2026 6:30 PM',
  ])('parses the date %s', text => {
    expect(parseSingleRow({ Date: text }).rows).toMatchObject([
      { date: '2026-11-16' },
    ]);
  });

  it.each([
    ['1:30', 90],
    ['0:01:30', 90],
    [':45', 45],
    ['90s', 90],
    ['1 200 s', 1200],
    ['９０ｓ', 90],
    ['1m30', 90],
    ['1,5 min', 90],
    ['1 min. 30 sec.', 90],
    ['1 minute and 30 seconds', 90],
    ['1\'30"', 90],
    ['1h05', 3900],
  ])('parses the duration %s as %i s', (text, actualSec) => {
    expect(parseSingleRow({ Duration: text }).rows).toMatchObject([
      { actualSec },
    ]);
  });

  it.each([
    ['6:30 PM', '18:30'],
    ['12:05 am', '00:05'],
    ['7am', '07:00'],
  ])('parses the start time %s', (text, startTime) => {
    expect(parseSingleRow({ 'Start time': text }).rows).toMatchObject([
      { startTime },
    ]);
  });

  it('converts a UTC timestamp to local time', () => {
    const text = new Date(2026, 10, 16, 23, 45).toISOString();
    expect(parseSingleRow({ Date: text }).rows).toMatchObject([
      { date: '2026-11-16', startTime: '23:45' },
    ]);
  });

  it('sets both durations of a pre-departure row to 0', () => {
    expect(
      parseSingleRow({ Type: 'Door practice', Level: '3' }).rows,
    ).toMatchObject([
      {
        type: 'predeparture',
        predepartureLevel: 3,
        plannedSec: 0,
        actualSec: 0,
      },
    ]);
  });

  it('uses the target of a calm row whose actual duration is empty', () => {
    expect(parseSingleRow({ Duration: '', Target: '2m' }).rows).toMatchObject([
      { actualSec: 120 },
    ]);
  });

  it('copies a signs cell with unknown words to the note', () => {
    expect(parseSingleRow({ Signs: 'barked, lip licking' }).rows).toMatchObject(
      [{ signs: ['bark'], note: 'barked, lip licking' }],
    );
  });

  it('records no sign from negated text', () => {
    expect(parseSingleRow({ Signs: 'no barking/howling' }).rows).toMatchObject([
      { signs: [] },
    ]);
  });
});

describe('row errors', () => {
  it.each([
    ['date is missing', { Date: '' }],
    ['isn’t a date', { Date: '2026-02-30' }],
    ['isn’t a date', { Date: '1926-11-16' }],
    ['is in the future', { Date: '2026-12-02' }],
    ['isn’t a length of time', { Duration: '-30s' }],
    ['isn’t a length of time', { Duration: '1-2 min' }],
    ['longer than 24 hours', { Duration: '25h' }],
    ['time alone is missing', { Duration: '', Target: '2m', Result: 'bad' }],
    ['how the session went', { Result: '' }],
    ['can’t tell how it went', { Result: 'not calm' }],
    ['501 characters', { Notes: 'a'.repeat(501) }],
    ['level from 1 to 6', { Type: 'door', Level: '7' }],
  ])('reports "%s" (case %#)', (cause, overrides) => {
    expect(parseSingleRow(overrides)).toMatchObject({
      rows: [],
      errors: [
        {
          code: 'invalidRow',
          line: 2,
          message: expect.stringContaining(cause),
        },
      ],
    });
  });

  it('rejects a row with more cells than the header', () => {
    const { errors } = parseLines(HEADER, `${VALID_ROW}whined, then slept`);
    expect(errors[0].message).toContain('more values than there are columns');
  });

  it('names the lines that an unterminated quote spans', () => {
    const { errors } = parseLines(
      HEADER,
      `${VALID_ROW}"open`,
      VALID_ROW,
      VALID_ROW,
      '',
    );
    expect(errors[0].message).toContain('lines 2 to 4');
  });
});
