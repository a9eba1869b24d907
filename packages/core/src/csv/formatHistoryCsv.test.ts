import Papa from 'papaparse';
import { buildDog, buildHistory, buildSession } from '../testing';
import { formatHistoryCsv, getExportFileName } from './formatHistoryCsv';

function exportRecords(sessions, dog = buildDog()) {
  return Papa.parse(formatHistoryCsv(dog, sessions), {
    header: true,
    skipEmptyLines: true,
  }).data;
}

it('writes a byte order mark, a header and one CRLF line per session', () => {
  const session = buildSession({
    id: 'abc',
    outcome: 'mild',
    signs: ['bark', 'pace'],
    firstSignSec: 40,
    note: 'Truck 🚚',
  });
  expect(formatHistoryCsv(buildDog(), [session])).toBe(
    '\uFEFFDate,Start time,Dog,Session type,Door practice level,Target (seconds),Time alone (seconds),How it went,Signs,First sign (seconds),Note,Doorstep ID\r\n' +
      '2026-03-02,10:00,Maple,Timed absence,,60,60,Mild signs,"Barking, Pacing",40,Truck 🚚,abc\r\n',
  );
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', '=1\n+2'])(
  'escapes the note %j',
  note => {
    expect(exportRecords([buildSession({ note })])[0].Note).toBe(`'${note}`);
  },
);

it('escapes a dog name that is a formula', () => {
  expect(
    exportRecords([buildSession()], buildDog({ name: '=Rex' }))[0].Dog,
  ).toBe("'=Rex");
});

it('quotes a note that contains a semicolon', () => {
  expect(
    formatHistoryCsv(buildDog(), [buildSession({ note: 'a;=1' })]),
  ).toContain('"a;=1"');
});

it('exports only the logged sessions of the dog', () => {
  const sessions = buildHistory([
    { id: 'logged' },
    { deletedAt: 1 },
    { status: 'abandoned' },
    { outcome: undefined },
    { dogId: 'dog-2' },
  ]);
  expect(exportRecords(sessions)).toMatchObject([{ 'Doorstep ID': 'logged' }]);
});

it.each([
  ['Maple', 'doorstep-maple-2026-11-16.csv'],
  ['Zoë O’Malley', 'doorstep-zoe-omalley-2026-11-16.csv'],
  ['../a:b?#%', 'doorstep-a-b-2026-11-16.csv'],
  ['🐶', 'doorstep-2026-11-16.csv'],
])('returns a safe file name for %s', (name, expectedFileName) => {
  expect(getExportFileName({ name }, '2026-11-16')).toBe(expectedFileName);
});
