import { CSV_ENCODING_ERROR, MAX_IMPORT_BYTE_COUNT } from '@doorstep/core';
import { readSpreadsheet } from './readSpreadsheet';

function createFileSystem(overrides = {}) {
  return {
    getSizeBytes: jest.fn(async () => 4),
    readText: jest.fn(async () => 'Date'),
    removeFile: jest.fn(async () => {}),
    ...overrides,
  };
}

function buildFile(overrides = {}) {
  return {
    name: 'log.csv',
    copyToCache: jest.fn(async () => '/cache/copy'),
    ...overrides,
  };
}

it('removes the copy after reading it', async () => {
  const fileSystem = createFileSystem();
  expect(await readSpreadsheet(fileSystem, buildFile())).toBe('Date');
  expect(fileSystem.removeFile).toHaveBeenCalledWith('/cache/copy');
});

it.each([
  ['workbook', { name: 'log.xlsx' }],
  ['tooLarge', { sizeBytes: MAX_IMPORT_BYTE_COUNT + 1 }],
])('returns %s without copying the file', async (code, fields) => {
  const file = buildFile(fields);
  expect(await readSpreadsheet(createFileSystem(), file)).toMatchObject({
    code,
  });
  expect(file.copyToCache).not.toHaveBeenCalled();
});

it('does not read an oversized file whose size was not reported', async () => {
  const fileSystem = createFileSystem({
    getSizeBytes: async () => MAX_IMPORT_BYTE_COUNT + 1,
  });
  expect(await readSpreadsheet(fileSystem, buildFile())).toMatchObject({
    code: 'tooLarge',
  });
  expect(fileSystem.readText).not.toHaveBeenCalled();
});

it('returns the encoding error when decoding fails', async () => {
  const fileSystem = createFileSystem({
    readText: () => Promise.reject(new Error('invalid UTF-8')),
  });
  expect(await readSpreadsheet(fileSystem, buildFile())).toBe(
    CSV_ENCODING_ERROR,
  );
});
