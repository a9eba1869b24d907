import {
  checkImportFile,
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from './fileChecks';
import { parseHistoryCsv } from './parseHistoryCsv';

function buildText(rowCount) {
  return `Date,Duration,Result,Notes\n${'2026-11-16,60s,calm,café\n'.repeat(rowCount)}`;
}

it.each(['log.xlsx', 'log.XLS', 'log.ods', 'log.numbers'])(
  'explains how to save %s as CSV',
  fileName => {
    expect(checkImportFile(fileName, 1000)?.message).toContain('Save As > CSV');
  },
);

it('rejects a file above the size limit', () => {
  expect(checkImportFile('log.csv', MAX_IMPORT_BYTE_COUNT + 1)?.code).toBe(
    'tooLarge',
  );
});

it('accepts a file at the size limit', () => {
  expect(checkImportFile('log.xlsx.csv', MAX_IMPORT_BYTE_COUNT)).toBeNull();
});

it('accepts a file at the row limit', () => {
  expect(parseHistoryCsv(buildText(MAX_IMPORT_ROW_COUNT)).rows).toHaveLength(
    MAX_IMPORT_ROW_COUNT,
  );
});

it.each([
  ['a zip archive', 'workbook', Buffer.from('504b03041400', 'hex')],
  ['an xls file', 'workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['Latin-1 text', 'encoding', Buffer.from(buildText(1), 'latin1')],
  ['UTF-16 text', 'encoding', Buffer.from('Date,Duration', 'utf16le')],
  ['oversized text', 'tooLarge', Buffer.alloc(MAX_IMPORT_BYTE_COUNT + 1, 'a')],
  [
    '10,001 rows',
    'tooManyRows',
    Buffer.from(buildText(MAX_IMPORT_ROW_COUNT + 1)),
  ],
  ['an empty file', 'noTable', Buffer.alloc(0)],
  ['a header without rows', 'noTable', Buffer.from(buildText(0))],
])('rejects %s with code %s', (_, code, bytes) => {
  expect(parseHistoryCsv(bytes.toString('utf8'))).toMatchObject({
    rows: [],
    errors: [{ code }],
  });
});
