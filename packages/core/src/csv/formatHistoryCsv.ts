import Papa from 'papaparse';
import {
  OUTCOME_LABELS,
  SESSION_TYPE_LABELS,
  SIGN_LABELS,
} from '../model/labels';
import type { Dog, LocalDate, LoggedSession, Session } from '../model/records';
import { compareSessions, isLoggedSession } from '../plan/countedSessions';
import { toLocalTime } from '../time/localDate';
import { ESCAPED_TEXT_PATTERN } from './cellText';
import { CSV_FIELD_LABELS, isDurationField, type CsvField } from './fields';

type GetValue = (
  session: LoggedSession,
  dog: Dog,
) => string | number | undefined;

const EXPORT_COLUMNS: [CsvField, GetValue][] = [
  ['date', session => session.date],
  ['startTime', session => toLocalTime(session.startedAt)],
  ['dogName', (_, dog) => dog.name],
  ['type', session => SESSION_TYPE_LABELS[session.type]],
  ['predepartureLevel', session => session.predepartureLevel],
  ['plannedSec', session => session.plannedSec],
  ['actualSec', session => session.actualSec],
  ['outcome', session => OUTCOME_LABELS[session.outcome]],
  ['signs', session => session.signs.map(sign => SIGN_LABELS[sign]).join(', ')],
  ['firstSignSec', session => session.firstSignSec],
  ['note', session => session.note],
  ['sessionId', session => session.id],
];

/** Returns the logged sessions of `dog`, oldest first, as text to be written in UTF-8. */
export function formatHistoryCsv(
  dog: Dog,
  sessions: readonly Session[],
): string {
  const headers = EXPORT_COLUMNS.map(
    ([field]) =>
      CSV_FIELD_LABELS[field] + (isDurationField(field) ? ' (seconds)' : ''),
  );
  const rows = sessions
    .filter(isLoggedSession)
    .filter(session => session.dogId === dog.id)
    .sort(compareSessions)
    .map(session =>
      EXPORT_COLUMNS.map(([, getValue]) => getValue(session, dog)),
    );
  const text = Papa.unparse([headers, ...rows], {
    escapeFormulae: ESCAPED_TEXT_PATTERN,
    // LibreOffice also splits unquoted cells on semicolons and tabs by default.
    quotes: (value: unknown) => /[;\t]/.test(String(value)),
  });
  // Without the byte order mark, Excel decodes the file in a legacy code page.
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}

/** Returns an ASCII name, which is valid in every file system and in a `file://` URL. */
export function getExportFileName(
  dog: Pick<Dog, 'name'>,
  currentDate: LocalDate,
): string {
  const words =
    dog.name
      .normalize('NFD')
      .replace(/[\u0300-\u036f'’]/g, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${['doorstep', ...words, currentDate].join('-')}.csv`;
}
