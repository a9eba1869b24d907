import { compareSessions } from '../plan/countedSessions';
import { buildDog, buildSession } from '../testing';
import { toTimestamp } from '../time/localDate';
import { buildImportedSessions } from './buildImportedSessions';
import { formatHistoryCsv } from './formatHistoryCsv';
import { parseHistoryCsv } from './parseHistoryCsv';

const NOW = toTimestamp('2026-12-01', '08:00');
const ROW = {
  line: 2,
  date: '2026-11-16',
  type: 'absence',
  plannedSec: 60,
  actualSec: 60,
  outcome: 'calm',
  signs: [],
};

function importRows(rows, overrides = {}) {
  return buildImportedSessions({
    dog: buildDog(),
    rows,
    existingSessions: [],
    now: NOW,
    ...overrides,
  });
}

function exportRows(sessions) {
  return parseHistoryCsv(formatHistoryCsv(buildDog(), sessions)).rows;
}

it('builds a completed session with importedAt', () => {
  expect(importRows([{ ...ROW, startTime: '18:30' }]).sessions).toMatchObject([
    {
      dogId: 'dog-1',
      status: 'completed',
      startedAt: toTimestamp(ROW.date, '18:30'),
      importedAt: NOW,
    },
  ]);
});

it('limits the default start time to now', () => {
  expect(
    importRows([{ ...ROW, date: '2026-12-01' }]).sessions[0].startedAt,
  ).toBe(NOW);
});

it('derives the same id at another time and line', () => {
  expect(
    importRows([{ ...ROW, line: 9 }], { now: NOW + 1 }).sessions[0].id,
  ).toBe(importRows([ROW]).sessions[0].id);
});

it('derives another id for another dog', () => {
  expect(importRows([ROW], { dog: { id: 'dog-2' } }).sessions[0].id).not.toBe(
    importRows([ROW]).sessions[0].id,
  );
});

it('keeps the rows of one date in file order', () => {
  const notes = ['c', 'a', 'd', 'b'];
  const { sessions } = importRows(notes.map(note => ({ ...ROW, note })));
  expect(sessions.sort(compareSessions).map(({ note }) => note)).toEqual(notes);
});

it('adds only the new row of an extended file', () => {
  const existingSessions = importRows([ROW]).sessions;
  expect(
    importRows([{ ...ROW, note: 'new' }, ROW], { existingSessions }),
  ).toMatchObject({ sessions: [{ note: 'new' }], duplicateCount: 1 });
});

it('adds a row that differs from a session only in start time', () => {
  const existingSessions = [buildSession({ date: ROW.date })];
  expect(
    importRows([{ ...ROW, startTime: '18:30' }], { existingSessions }).sessions,
  ).toHaveLength(1);
});

it('ignores a matching session of another dog', () => {
  const existingSessions = [buildSession({ date: ROW.date, dogId: 'dog-2' })];
  expect(importRows([ROW], { existingSessions }).sessions).toHaveLength(1);
});

it('skips a row whose note was edited in the file', () => {
  const existingSessions = importRows([ROW]).sessions;
  expect(
    importRows([{ ...ROW, note: 'edited' }], { existingSessions }).sessions,
  ).toEqual([]);
});

it('skips a row whose session was edited after the import', () => {
  const existingSessions = [
    { ...importRows([ROW]).sessions[0], outcome: 'mild' },
  ];
  expect(importRows([ROW], { existingSessions }).sessions).toEqual([]);
});

it('skips a row whose session was edited after the export', () => {
  const existingSessions = [buildSession({ outcome: 'mild' })];
  expect(
    importRows(exportRows([buildSession()]), { existingSessions }).sessions,
  ).toEqual([]);
});

it('adds an exported row that was copied to another date', () => {
  const existingSessions = [buildSession()];
  const [row] = exportRows(existingSessions);
  expect(
    importRows([{ ...row, date: ROW.date }, row], { existingSessions })
      .sessions,
  ).toMatchObject([{ date: ROW.date }]);
});

it('does not restore a deleted session', () => {
  const existingSessions = [
    { ...importRows([ROW]).sessions[0], deletedAt: NOW },
  ];
  expect(importRows([ROW], { existingSessions })).toEqual({
    sessions: [],
    duplicateCount: 1,
    deletedCount: 1,
  });
});
