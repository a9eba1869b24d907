import type { AnyObject, ObjectSchema } from 'yup';
import type { RowSchema } from './table';

/**
 * Validates each distinct value of a field once. yup is slow on a whole history,
 * and most values repeat. `schema` must have no test that spans fields.
 */
export function memoizeSchema<T extends AnyObject>(
  schema: ObjectSchema<T>,
): RowSchema<T> {
  const fields = Object.keys(schema.fields).map(name => ({
    name,
    validValues: new Set<string | undefined>(),
  }));
  return {
    validateSync(value, options) {
      const record = value as T;
      for (const { name, validValues } of fields) {
        const json = JSON.stringify(record[name]);
        if (!validValues.has(json)) {
          schema.validateSyncAt(name, record, options);
          validValues.add(json);
        }
      }
      return record;
    },
  };
}
