import type { CoachQuestion } from '../coach/messages';
import { RED_FLAGS, type RedFlag } from '../model/enums';
import type { LocalDate, Session } from '../model/records';
import { compareSessions } from '../plan/countedSessions';
import { detectRedFlags } from '../safety';
import { toLocalDate } from '../time/localDate';

/** Bounds the cost of text matching on a long history. */
const MAX_SCANNED_TEXT_COUNT = 30;

interface DatedText {
  date: LocalDate;
  text: string;
}

/** The latest text that reports `redFlag`. */
export interface ReportedRedFlag extends DatedText {
  redFlag: RedFlag;
}

/** `texts` are ordered oldest first. */
function findReportedRedFlags(texts: readonly DatedText[]): ReportedRedFlag[] {
  const reports = texts
    .slice(-MAX_SCANNED_TEXT_COUNT)
    .reverse()
    .flatMap(entry =>
      detectRedFlags(entry.text).map(redFlag => ({ ...entry, redFlag })),
    );
  return RED_FLAGS.flatMap(
    redFlag => reports.find(report => report.redFlag === redFlag) ?? [],
  );
}

export function findNoteRedFlags(
  sessions: readonly Session[],
): ReportedRedFlag[] {
  return findReportedRedFlags(
    sessions
      .filter(session => session.note)
      .sort(compareSessions)
      .map(({ date, note = '' }) => ({ date, text: note })),
  );
}

export function findQuestionRedFlags(
  questions: readonly CoachQuestion[],
): ReportedRedFlag[] {
  return findReportedRedFlags(
    [...questions]
      .sort((first, second) => first.createdAt - second.createdAt)
      .map(({ createdAt, text }) => ({ date: toLocalDate(createdAt), text })),
  );
}
