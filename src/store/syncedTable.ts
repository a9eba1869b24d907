import { createId } from './createId';
import { getChangedFields, type SyncedRow } from './syncedRow';
import type { Row, Table } from './table';

/** A table whose local edits are queued for the server. */
export interface SyncedTable<T extends Row> extends Table<SyncedRow<T>> {
  findRecord(id: string): T | undefined;
  /** Throws when `id` is unknown. Deletion is a field, so a known id stays known. */
  getRecord(id: string): T;
  /** Includes deleted records. */
  getAllRecords(): T[];
  /** Creates or replaces `records`, and queues the fields that changed. */
  saveRecords(records: readonly T[]): void;
  /** An `undefined` value in `changes` removes that field. */
  updateRecord(id: string, changes: Partial<T>): void;
}

export function createSyncedTable<T extends Row>(
  table: Table<SyncedRow<T>>,
): SyncedTable<T> {
  function getRecord(id: string): T {
    const row = table.getRow(id);
    if (!row) {
      throw new Error(`no record has id ${id}`);
    }
    return row.record;
  }

  function saveRecords(records: readonly T[]): void {
    const editedRows = records.flatMap(record => {
      const row = table.getRow(record.id);
      const fields = getChangedFields(row?.record ?? {}, record);
      if (fields.length === 0) {
        return [];
      }
      const pendingEdits = [
        ...(row?.pendingEdits ?? []),
        { id: createId(), fields },
      ];
      return [
        {
          id: record.id,
          record,
          pendingEdits,
          appliedEditIds: row?.appliedEditIds ?? [],
        },
      ];
    });
    table.putRows(editedRows);
  }

  return {
    ...table,
    findRecord: id => table.getRow(id)?.record,
    getRecord,
    getAllRecords: () => table.getAllRows().map(row => row.record),
    saveRecords,
    updateRecord: (id, changes) =>
      saveRecords([{ ...getRecord(id), ...changes }]),
  };
}
