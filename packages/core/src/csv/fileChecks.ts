import Papa from 'papaparse';
import type { CsvError } from './types';

export const MAX_IMPORT_BYTE_COUNT = 5 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 10_000;

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|f?ods|numbers|gsheet)$/i;
/** Starts xlsx, ods and Numbers files. */
const ZIP_SIGNATURE = 'PK\u0003\u0004';
/** The bytes D0 CF 11 that start an xls file, decoded as UTF-8. */
const XLS_SIGNATURE = '\uFFFD\uFFFD\u0011';

const WORKBOOK_ERROR: CsvError = {
  code: 'workbook',
  message:
    'This is a workbook, and Doorstep reads CSV files. In Excel or LibreOffice, choose File > Save As > CSV (UTF-8). In Numbers, choose Export > CSV. In Google Sheets, choose File > Download > CSV. Then pick that file.',
};

const TOO_LARGE_ERROR: CsvError = {
  code: 'tooLarge',
  message:
    'This file is larger than 5 MB. Save just the sheet with your training log as CSV, then pick that file.',
};

/** Also applies when the platform's UTF-8 decoder rejects the file. */
export const CSV_ENCODING_ERROR: CsvError = {
  code: 'encoding',
  message:
    'This file wasn’t saved as UTF-8 text, so some of its characters can’t be read. Save it again as “CSV UTF-8”, then pick that file.',
};

export const TOO_MANY_ROWS_ERROR: CsvError = {
  code: 'tooManyRows',
  message:
    'This file has more than 10,000 rows. Split it into smaller files and import them one at a time.',
};

export const NO_TABLE_ERROR: CsvError = {
  code: 'noTable',
  message:
    'We couldn’t find any sessions in this file. It needs a row for each session, with the date, the time alone and how it went, separated by commas, semicolons or tabs.',
};

/** Checks a file before it is read. A document picker reports unknown values as `null`. */
export function checkImportFile(
  fileName: string | null,
  byteCount: number | null,
): CsvError | null {
  if (fileName !== null && WORKBOOK_NAME_PATTERN.test(fileName)) {
    return WORKBOOK_ERROR;
  }
  return byteCount !== null && byteCount > MAX_IMPORT_BYTE_COUNT
    ? TOO_LARGE_ERROR
    : null;
}

/** Checks the result of decoding a file as UTF-8. */
export function checkImportText(text: string): CsvError | null {
  if (text.startsWith(ZIP_SIGNATURE) || text.startsWith(XLS_SIGNATURE)) {
    return WORKBOOK_ERROR;
  }
  // Each UTF-16 code unit took at least one byte.
  if (text.length > MAX_IMPORT_BYTE_COUNT) {
    return TOO_LARGE_ERROR;
  }
  // After a UTF-8 byte order mark, these characters are content.
  const isMisdecoded =
    !text.startsWith(Papa.BYTE_ORDER_MARK) &&
    (text.includes('\uFFFD') || text.includes('\u0000'));
  return isMisdecoded ? CSV_ENCODING_ERROR : null;
}
