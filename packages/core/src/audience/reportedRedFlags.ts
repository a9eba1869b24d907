import type { CoachQuestion } from '../coach/messages';
import { RED_FLAGS, type RedFlag } from '../model/enums';
import type { LocalDate, Session } from '../model/records';
import { compareSessions } from '../plan/countedSessions';
import { detectRedFlags } from '../safety';
import { toLocalDate } from '../time/localDate';

/** Bounds the cost of text matching on a long history. */
const MAX_SCANNED_TEXT_COUNT = 30;
/** Matches a clause such as "Is he getting worse", but not "Has been getting worse". */
const YES_NO_QUESTION_PATTERN =
  /(^|[.!?,\n]) ?(am|is|are|has|have|do|does|did|could) (?!been|got|getting)[^.!?,\n]*/gi;

interface DatedText {
  date: LocalDate;
  text: string;
}

/** The latest text that reports `redFlag`. */
interface ReportedRedFlag extends DatedText {
  redFlag: RedFlag;
}

/** `texts` are ordered oldest first. */
function findReportedRedFlags(
  texts: readonly DatedText[],
  detectInText: (text: string) => RedFlag[],
): ReportedRedFlag[] {
  const reports = texts
    .slice(-MAX_SCANNED_TEXT_COUNT)
    .reverse()
    .flatMap(entry =>
      detectInText(entry.text).map(redFlag => ({ ...entry, redFlag })),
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
    detectRedFlags,
  );
}

/** Omits `worsening` when `text` only asks about it, which the log answers. */
function detectStatedRedFlags(text: string): RedFlag[] {
  const statements = text.replace(YES_NO_QUESTION_PATTERN, '$1');
  return detectRedFlags(text).filter(
    redFlag =>
      redFlag !== 'worsening' || detectRedFlags(statements).includes(redFlag),
  );
}

export function findQuestionRedFlags(
  questions: readonly CoachQuestion[],
): ReportedRedFlag[] {
  return findReportedRedFlags(
    [...questions]
      .sort((first, second) => first.createdAt - second.createdAt)
      .map(({ createdAt, text }) => ({ date: toLocalDate(createdAt), text })),
    detectStatedRedFlags,
  );
}
