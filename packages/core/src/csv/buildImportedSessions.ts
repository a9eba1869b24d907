import type { Dog, LoggedSession, Session } from '../model/records';
import { toLocalDate, toTimestamp } from '../time/localDate';
import { findDuplicates, getResultKey, type Candidate } from './findDuplicates';
import type { HistoryRow } from './types';

interface ImportRequest {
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
