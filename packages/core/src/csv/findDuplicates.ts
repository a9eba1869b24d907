import type { LoggedSession, Session } from '../model/records';
import { toLocalTime } from '../time/localDate';
import type { HistoryRow } from './types';

/** A row with the session that importing it would add. */
export interface Candidate {
  row: HistoryRow;
  session: LoggedSession;
}

/** Stored session ids derive from this key, so its format must not change. */
export function getResultKey(entry: HistoryRow | Session): string {
  return [
    entry.date,
    entry.type,
    entry.predepartureLevel,
    entry.plannedSec,
    entry.actualSec,
    entry.outcome,
  ].join();
}

/**
 * Pairs candidates with existing sessions, one to one: first by id, which
 * survives edits in the app, then by result, which survives an edited note in the file.
 */
export function findDuplicates(
  candidates: readonly Candidate[],
  existingSessions: readonly Session[],
): Map<Candidate, Session> {
  const duplicates = new Map<Candidate, Session>();
  const sessionsById = new Map(
    existingSessions.map(entry => [entry.id, entry]),
  );
  const unmatchedSessions = new Set(existingSessions);
  for (const candidate of candidates) {
    const { row, session } = candidate;
    const source = sessionsById.get(row.sessionId ?? '');
    // A row copied within an exported file repeats the id of its source.
    const match =
      source?.date === row.date && unmatchedSessions.has(source)
        ? source
        : sessionsById.get(session.id);
    if (match) {
      duplicates.set(candidate, match);
      unmatchedSessions.delete(match);
    }
  }

  const sessionsByResult = new Map<string, Session[]>();
  for (const session of unmatchedSessions) {
    const key = getResultKey(session);
    const group = sessionsByResult.get(key) ?? [];
    group.push(session);
    sessionsByResult.set(key, group);
  }
  for (const candidate of candidates.filter(entry => !duplicates.has(entry))) {
    const { row } = candidate;
    const group = sessionsByResult.get(getResultKey(row)) ?? [];
    const match = group.find(
      ({ startedAt }) =>
        !row.startTime || row.startTime === toLocalTime(startedAt),
    );
    if (match) {
      duplicates.set(candidate, match);
      group.splice(group.indexOf(match), 1);
    }
  }
  return duplicates;
}
