import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { parseHistoryCsv } from './parseHistoryCsv';

/** Adds a date and a result to `headers` and to each of `rows`. */
function parseColumns(headers, rows, options?) {
  const lines = [
    ['Date', 'Result', ...headers],
    ...rows.map(cells => ['2026-11-16', 'calm', ...cells]),
  ];
  const text = lines.map(cells => cells.join('\t')).join('\n');
  return parseHistoryCsv(text, options);
}

describe('a duration followed by its unit', () => {
  it('reads each row in its own unit', () => {
    const rowArbitrary = fc.tuple(
      fc.integer({ min: 0, max: 24 }),
      fc.constantFrom(['sec', 1], ['Mins', 60], ['m', 60], ['hours', 3600]),
    );
    const property = fc.property(
      fc.array(rowArbitrary, { minLength: 1 }),
      entries => {
        const { rows } = parseColumns(
          ['Duration', 'Unit'],
          entries.map(([amount, [unit]]) => [amount, unit]),
        );
        expect(rows.map(row => row.actualSec)).toEqual(
          entries.map(([amount, [, unitSec]]) => amount * unitSec),
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(['Units', 'Duration unit', 'time_unit', 'min/sec', 'Einheit', ''])(
    'detects the unit column under the header "%s"',
    header => {
      expect(
        parseColumns(['Duration', header], [['5', 'min']]).rows,
      ).toMatchObject([{ actualSec: 300 }]);
    },
  );

  it.each([
    ['1,5', 'Min.', 90],
    ['2', 'minute(s)', 120],
    ['1.5E+00', 'min', 90],
    ['1:30', 'hours', 5400],
    ['1:30', 'mm:ss', 90],
    ['0:45', 'sec', 45],
    ['90s', 'min', 90],
    ['90s', '', 90],
    ['0', '', 0],
  ])('parses %s with the unit "%s" as %i s', (duration, unit, actualSec) => {
    expect(
      parseColumns(['Duration', 'Unit'], [[duration, unit]]).rows,
    ).toMatchObject([{ actualSec }]);
  });

  it.each([
    ['sec', 30],
    ['', 1800],
  ])('parses 30 "%s" under a header in minutes as %i s', (unit, actualSec) => {
    expect(
      parseColumns(['Duration (min)', 'Unit'], [['30', unit]]).rows,
    ).toMatchObject([{ actualSec }]);
  });

  it.each([
    ['3', 'laps', 'has a unit we can’t read, “laps”'],
    ['1:30', 'laps', 'has a unit we can’t read, “laps”'],
    ['3', 'mm:ss', 'has a unit we can’t read, “mm:ss”'],
    ['3', '', 'has no unit'],
  ])('names the line of %s with the unit "%s"', (duration, unit, cause) => {
    const rows = [
      ['5', 'min'],
      [duration, unit],
    ];
    expect(parseColumns(['Duration', 'Unit'], rows)).toMatchObject({
      rows: [{ line: 2 }],
      errors: [{ line: 3, message: expect.stringContaining(cause) }],
    });
  });

  it('asks about a separator that can group thousands', () => {
    expect(
      parseColumns(['Duration', 'Unit'], [['1,200', 'sec']]).ambiguities,
    ).toMatchObject([{ id: 'separator:actualSec' }]);
  });
});

describe('several durations', () => {
  it.each([
    [
      ['Target', 'Unit', 'Actual', 'Unit'],
      ['2', 'min', '45', 'sec'],
    ],
    [
      ['Target', 'Actual', 'Target unit', 'Actual unit'],
      ['2', '45', 'min', 'sec'],
    ],
    [
      ['Target duration', 'Target unit', 'Duration', 'Duration unit'],
      ['2', 'min', '45', 'sec'],
    ],
    [
      ['Duration', 'Duration unit', 'Target duration', 'Target unit'],
      ['45', 'sec', '2', 'min'],
    ],
    [
      ['Target (min)', 'Actual', 'Unit'],
      ['2', '45', 'sec'],
    ],
    [
      ['Target time (min)', 'Time alone', 'Time unit'],
      ['2', '45', 'sec'],
    ],
  ])('pairs each duration with its unit in %j', (headers, cells) => {
    expect(parseColumns(headers, [cells]).rows).toMatchObject([
      { plannedSec: 120, actualSec: 45 },
    ]);
  });

  describe('with one unit column', () => {
    function parseWithAnswers(answers) {
      return parseColumns(['Target', 'Actual', 'Unit'], [['3', '2', 'min']], {
        answers,
      });
    }

    it('asks whether it applies to the other duration', () => {
      expect(parseWithAnswers({}).ambiguities[0].id).toBe(
        'unitColumn:plannedSec',
      );
    });

    it('applies it when it is the answer', () => {
      expect(
        parseWithAnswers({ 'unitColumn:plannedSec': '4' }).rows,
      ).toMatchObject([{ plannedSec: 180, actualSec: 120 }]);
    });

    it('asks for one unit when it is not the answer', () => {
      expect(
        parseWithAnswers({ 'unitColumn:plannedSec': 'none' }).ambiguities,
      ).toMatchObject([{ id: 'durationUnit:plannedSec' }]);
    });
  });
});

it.each([
  [
    ['Duration', 'Dose', 'Unit'],
    ['5', '20', 'mg'],
  ],
  [
    ['Duration', 'Energy'],
    ['5', 'M'],
  ],
])('takes no unit from the columns %j containing %j', (headers, cells) => {
  expect(parseColumns(headers, [cells]).ambiguities).toMatchObject([
    { id: 'durationUnit:actualSec' },
  ]);
});

it('pairs a unit column in any position with the only numeric column', () => {
  expect(parseColumns(['Unit', 'Duration'], [['min', '5']]).rows).toMatchObject(
    [{ actualSec: 300 }],
  );
});

it('does not detect a dog named Min as a unit', () => {
  const { columns } = parseColumns(['Duration', 'Dog'], [['5', 'Min']]);
  expect(columns[3].field).toBe('dogName');
});

it('reads a column that the owner assigned as the unit', () => {
  const options = { columnFields: { 3: 'unit' } };
  expect(
    parseColumns(['Duration', 'Kind'], [['5', 'M']], options).rows,
  ).toMatchObject([{ actualSec: 300 }]);
});
