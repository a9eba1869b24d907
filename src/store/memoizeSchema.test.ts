import { sessionSchema } from '@doorstep/core';
import { buildSession } from '@doorstep/core/testing';
import { PROPERTY_OPTIONS } from '@doorstep/core/testing/arbitraries';
import fc from 'fast-check';
import { memoizeSchema } from './memoizeSchema';

function isAccepted(schema, record) {
  try {
    schema.validateSync(record, { strict: true });
    return true;
  } catch {
    return false;
  }
}

it('accepts exactly the records that the schema accepts', () => {
  const memoizedSchema = memoizeSchema(sessionSchema);
  const fieldArbitrary = fc.constantFrom(...Object.keys(sessionSchema.fields));
  const valueArbitrary = fc.constantFrom(
    undefined,
    null,
    NaN,
    -1,
    5,
    '5',
    'calm',
    '2026-03-02',
    [],
    ['bark'],
    {},
  );
  fc.assert(
    fc.property(fieldArbitrary, valueArbitrary, (field, value) => {
      const record = { ...buildSession(), [field]: value };
      expect(isAccepted(memoizedSchema, record)).toBe(
        isAccepted(sessionSchema, record),
      );
    }),
    { ...PROPERTY_OPTIONS, numRuns: 1000 },
  );
});
