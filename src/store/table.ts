import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore } from '../services/device';

export interface Row {
  id: string;
}

export interface RowSchema<T> {
  validateSync(value: unknown, options: { strict: true }): T;
}

export interface TableDefinition<T extends Row> {
  /** Part of the storage key, and so of the storage format. */
  name: string;
  schema: RowSchema<T>;
}

/** Rows that are persisted under one key each and observable in memory. */
export interface Table<T extends Row> {
  rows: StoreApi<ReadonlyMap<string, T>>;
  getRow(id: string): T | undefined;
  getAllRows(): T[];
  /** Throws before writing anything when one of `rows` fails the schema. */
  putRows(rows: readonly T[]): void;
  /** Quarantines each of `rows` that fails the schema. */
  putValidRows(rows: readonly T[]): void;
  removeRow(id: string): void;
  /** Reads stay current during `writeChunks`, but subscribers are notified once, when it settles. */
  batchNotifications(writeChunks: () => Promise<void>): Promise<void>;
}

interface TableOptions<T extends Row> extends TableDefinition<T> {
  keyValueStore: KeyValueStore;
  keyPrefix: string;
  /** Called while loading when a row is damaged, or when a quarantined row has become valid. */
  onMissingRow?(): void;
}

export function openTable<T extends Row>({
  name,
  schema,
  keyValueStore,
  keyPrefix,
  onMissingRow,
}: TableOptions<T>): Table<T> {
  const rowKeyPrefix = `${keyPrefix}${name}/`;
  const quarantineKeyPrefix = `${keyPrefix}damaged/${name}/`;

  function readRow(key: string): T | undefined {
    try {
      return schema.validateSync(
        JSON.parse(keyValueStore.getString(key) ?? ''),
        { strict: true },
      );
    } catch {
      return undefined;
    }
  }

  function loadRows(): Map<string, T> {
    const keys = keyValueStore.getAllKeys();
    const loadedRows = new Map<string, T>();
    // An earlier release quarantines the records that only a later schema accepts.
    for (const key of keys.filter(
      storedKey =>
        storedKey.startsWith(quarantineKeyPrefix) && readRow(storedKey),
    )) {
      onMissingRow?.();
      keyValueStore.remove(key);
    }
    for (const key of keys.filter(storedKey =>
      storedKey.startsWith(rowKeyPrefix),
    )) {
      const row = readRow(key);
      if (row) {
        loadedRows.set(row.id, row);
      } else {
        onMissingRow?.();
        keyValueStore.set(
          key.replace(rowKeyPrefix, quarantineKeyPrefix),
          keyValueStore.getString(key) ?? '',
        );
        keyValueStore.remove(key);
      }
    }
    return loadedRows;
  }

  const rows = createStore<ReadonlyMap<string, T>>(loadRows);
  let openBatchCount = 0;

  function isValidRow(row: T): boolean {
    try {
      schema.validateSync(row, { strict: true });
      return true;
    } catch {
      return false;
    }
  }

  function writeRows(changedRows: readonly T[]): void {
    if (changedRows.length === 0) {
      return;
    }
    const nextRows = new Map(rows.getState());
    for (const row of changedRows) {
      keyValueStore.set(rowKeyPrefix + row.id, JSON.stringify(row));
      nextRows.set(row.id, row);
    }
    rows.setState(nextRows, true);
  }

  return {
    rows: {
      ...rows,
      subscribe: listener =>
        rows.subscribe((nextRows, previousRows) => {
          if (openBatchCount === 0) {
            listener(nextRows, previousRows);
          }
        }),
    },
    getRow: id => rows.getState().get(id),
    getAllRows: () => [...rows.getState().values()],
    putRows(changedRows) {
      changedRows.forEach(row => schema.validateSync(row, { strict: true }));
      writeRows(changedRows);
    },
    putValidRows(changedRows) {
      const validRows = new Set(changedRows.filter(isValidRow));
      writeRows([...validRows]);
      changedRows
        .filter(row => !validRows.has(row))
        .forEach(row =>
          keyValueStore.set(quarantineKeyPrefix + row.id, JSON.stringify(row)),
        );
    },
    async batchNotifications(writeChunks) {
      openBatchCount += 1;
      try {
        await writeChunks();
      } finally {
        openBatchCount -= 1;
        rows.setState(new Map(rows.getState()), true);
      }
    },
    removeRow(id) {
      keyValueStore.remove(rowKeyPrefix + id);
      const nextRows = new Map(rows.getState());
      if (nextRows.delete(id)) {
        rows.setState(nextRows, true);
      }
    },
  };
}
