export * from './buildImportedSessions';
export * from './fields';
export {
  checkImportFile,
  CSV_ENCODING_ERROR,
  MAX_IMPORT_BYTE_COUNT,
} from './fileChecks';
export * from './formatHistoryCsv';
export * from './parseHistoryCsv';
export type {
  CsvChoice,
  CsvColumn,
  CsvError,
  CsvQuestion,
  HistoryCsvOptions,
  HistoryCsvResult,
  HistoryRow,
} from './types';
