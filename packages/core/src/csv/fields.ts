export const CSV_FIELDS = [
  'date',
  'actualSec',
  'plannedSec',
  'unit',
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
  unit: 'Unit',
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

export function isDurationField(field: CsvField | null): boolean {
  return (
    field === 'actualSec' || field === 'plannedSec' || field === 'firstSignSec'
  );
}

/** Each duration can have its own unit column. Any other field has one column at most. */
export function isRepeatableField(field: CsvField | null): boolean {
  return field === 'unit';
}
