import type { Dog, LoggedSession, Session } from '../model/records';
import { toLocalDate, toLocalTime, toTimestamp } from '../time/localDate';
import type { HistoryRow } from './types';

export interface ImportRequest {
  dog: Pick<Dog, 'id'>;
  rows: readonly HistoryRow[];
  /** Must include soft-deleted sessions. Sessions of other dogs are ignored. */
  existingSessions: readonly Session[];
  now: number;
}

export interface ImportedSessions {
  sessions: LoggedSession[];
  /** The number of rows that match an existing session. */
  duplicateCount: number;
  /** The part of `duplicateCount` that matches a deleted session, which stays deleted. */
  deletedCount: number;
}

interface Candidate {
  row: HistoryRow;
  session: LoggedSession;
}

// The product of these two is below Number.MAX_SAFE_INTEGER.
const HASH_MULTIPLIER = 65_599;
const HASH_MODULUS = 68_719_476_731;

/** Stored session ids derive from this value, so its inputs must not change. */
function hashRow(dogId: string, row: HistoryRow): string {
  const text = JSON.stringify([
    dogId,
    getResultKey(row),
    row.startTime,
    row.signs,
    row.firstSignSec,
    row.note,
  ]);
  let hash = 0;
  for (let index = 0; index < text.length; index += 1) {
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(36);
}

function getResultKey(entry: HistoryRow | Session): string {
  return [
    entry.date,
    entry.type,
    entry.predepartureLevel,
    entry.plannedSec,
    entry.actualSec,
    entry.outcome,
  ].join();
}

function getStartedAt({ date, startTime }: HistoryRow, now: number): number {
  const startedAt = toTimestamp(date, startTime);
  // The default of noon can be later than `now` on the current date.
  return !startTime && startedAt > now && date === toLocalDate(now)
    ? now
    : startedAt;
}

function buildCandidates({ dog, rows, now }: ImportRequest): Candidate[] {
  const countsByIdPrefix = new Map<string, number>();
  return rows.map(row => {
    const idPrefix = `import-${row.date}-${hashRow(dog.id, row)}`;
    const occurrenceCount = (countsByIdPrefix.get(idPrefix) ?? 0) + 1;
    countsByIdPrefix.set(idPrefix, occurrenceCount);
    const { predepartureLevel, firstSignSec, note } = row;
    const session: LoggedSession = {
      id: `${idPrefix}-${occurrenceCount}`,
      dogId: dog.id,
      date: row.date,
      startedAt: getStartedAt(row, now),
      type: row.type,
      status: 'completed',
      plannedSec: row.plannedSec,
      actualSec: row.actualSec,
      reps: 1,
      outcome: row.outcome,
      signs: row.signs,
      importedAt: now,
      ...(predepartureLevel !== undefined && { predepartureLevel }),
      ...(firstSignSec !== undefined && { firstSignSec }),
      ...(note !== undefined && { note }),
    };
    return { row, session };
  });
}

/** Offsets equal `startedAt` values by 1 ms each, so that they sort in file order. */
function preserveRowOrder(candidates: readonly Candidate[]): void {
  const countsByStartedAt = new Map<number, number>();
  for (const { session } of candidates) {
    const offsetMs = countsByStartedAt.get(session.startedAt) ?? 0;
    countsByStartedAt.set(session.startedAt, offsetMs + 1);
    session.startedAt += offsetMs;
  }
}

/**
 * Pairs candidates with existing sessions, one to one: first by id, which
 * survives edits in the app, then by result, which survives an edited note in the file.
 */
function findDuplicates(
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

/** Ids depend only on the dog and the row, so imports on two devices converge. */
export function buildImportedSessions(
  request: ImportRequest,
): ImportedSessions {
  const candidates = buildCandidates(request);
  preserveRowOrder(candidates);
  const duplicates = findDuplicates(
    candidates,
    request.existingSessions.filter(({ dogId }) => dogId === request.dog.id),
  );
  return {
    sessions: candidates
      .filter(candidate => !duplicates.has(candidate))
      .map(({ session }) => session),
    duplicateCount: duplicates.size,
    deletedCount: Array.from(duplicates.values()).filter(
      ({ deletedAt }) => deletedAt !== undefined,
    ).length,
  };
}
