import type { Row, RowSchema } from './table';

/** Concurrent edits of these array fields are merged as a union. */
const APPEND_ONLY_FIELDS = ['vetAdviceAcknowledgedAt', 'dismissedGuideIds'];

type Fields = Record<string, unknown>;

export interface PendingEdit {
  id: string;
  fields: string[];
}

/** A record together with its sync state, so that one write stores both. */
export interface SyncedRow<T extends Row = Row> {
  id: string;
  record: T;
  /** Local edits that the server has not confirmed, oldest first. */
  pendingEdits: PendingEdit[];
  /** The ids of the latest edits, from any device, that the server applied. */
  appliedEditIds: string[];
}

export function createSyncedRowSchema<T extends Row>(
  recordSchema: RowSchema<T>,
): RowSchema<SyncedRow<T>> {
  return {
    validateSync(value, options) {
      const row = value as SyncedRow<T>;
      const record = recordSchema.validateSync(row.record, options);
      if (
        row.id !== record.id ||
        !Array.isArray(row.appliedEditIds) ||
        !row.pendingEdits.every(edit => Array.isArray(edit.fields))
      ) {
        throw new TypeError(`row ${row.id} has an invalid sync state`);
      }
      return row;
    },
  };
}

export function isSynced(row: SyncedRow): boolean {
  return row.pendingEdits.length === 0;
}

export function getChangedFields(previous: object, next: object): string[] {
  return Object.keys({ ...previous, ...next }).filter(
    field =>
      JSON.stringify((previous as Fields)[field]) !==
      JSON.stringify((next as Fields)[field]),
  );
}

/** Returns the current value of each pending field; `undefined` for a removed one. */
export function getPendingValues(row: SyncedRow): Fields {
  const record: Fields = { ...row.record };
  return Object.fromEntries(
    row.pendingEdits
      .flatMap(edit => edit.fields)
      .map(field => [field, record[field]]),
  );
}

/** Drops the pending edits up to the latest one in `appliedEditIds`. */
export function confirmEdits<T extends Row>(
  row: SyncedRow<T>,
  appliedEditIds: string[],
): SyncedRow<T> {
  const lastAppliedIndex = row.pendingEdits
    .map(edit => appliedEditIds.includes(edit.id))
    .lastIndexOf(true);
  return {
    ...row,
    appliedEditIds,
    pendingEdits: row.pendingEdits.slice(lastAppliedIndex + 1),
  };
}

/** Applies the unconfirmed fields of `localRow` on top of the server's record. */
export function mergeRemoteRecord(
  localRow: SyncedRow | undefined,
  remoteRecord: Row,
  appliedEditIds: string[],
): SyncedRow {
  if (!localRow) {
    return {
      id: remoteRecord.id,
      record: remoteRecord,
      pendingEdits: [],
      appliedEditIds,
    };
  }
  const row = confirmEdits(localRow, appliedEditIds);
  const pendingValues = getPendingValues(row);
  const remoteValues: Fields = { ...remoteRecord };
  for (const field of APPEND_ONLY_FIELDS) {
    const [remoteItems, localItems] = [
      remoteValues[field],
      pendingValues[field],
    ];
    if (Array.isArray(remoteItems) && Array.isArray(localItems)) {
      pendingValues[field] = [...new Set([...remoteItems, ...localItems])];
    }
  }
  // `completed` is final, so a discard from a device that was behind cannot undo a log.
  if (remoteValues.status === 'completed') {
    delete pendingValues.status;
  }
  return { ...row, record: { ...remoteRecord, ...pendingValues } };
}
