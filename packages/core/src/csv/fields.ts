export const CSV_FIELDS = [
  'date',
  'actualSec',
  'plannedSec',
  'outcome',
  'note',
  'signs',
  'firstSignSec',
  'startTime',
  'type',
  'predepartureLevel',
  'dogName',
  'sessionId',
] as const;
export type CsvField = (typeof CSV_FIELDS)[number];

export const CSV_FIELD_LABELS: Record<CsvField, string> = {
  date: 'Date',
  actualSec: 'Time alone',
  plannedSec: 'Target',
  outcome: 'How it went',
  note: 'Note',
  signs: 'Signs',
  firstSignSec: 'First sign',
  startTime: 'Start time',
  type: 'Session type',
  predepartureLevel: 'Door practice level',
  dogName: 'Dog',
  sessionId: 'Doorstep ID',
};
