import { RED_FLAGS, type RedFlag } from '../model/enums';
import type { Session } from '../model/records';
import { compareSessions } from '../plan/countedSessions';
import { detectRedFlags } from '../safety';

/** Bounds the cost of text matching on a long history. */
const MAX_SCANNED_NOTE_COUNT = 30;

export interface NoteRedFlag {
  redFlag: RedFlag;
  /** The latest session whose note reports `redFlag`. */
  session: Session;
}

/** Scans the latest notes of `sessions`, which may come in any order. */
export function findNoteRedFlags(sessions: readonly Session[]): NoteRedFlag[] {
  const matches = sessions
    .filter(session => session.note)
    .sort(compareSessions)
    .slice(-MAX_SCANNED_NOTE_COUNT)
    .reverse()
    .flatMap(session =>
      detectRedFlags(session.note ?? '').map(redFlag => ({ redFlag, session })),
    );
  return RED_FLAGS.flatMap(
    redFlag => matches.find(match => match.redFlag === redFlag) ?? [],
  );
}
