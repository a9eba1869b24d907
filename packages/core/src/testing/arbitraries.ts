import fc from 'fast-check';
import { AGE_BANDS, ONSET_TIMINGS, OUTCOMES } from '../model/enums';
import { addDays } from '../time/localDate';
import { buildDog, buildSession, FIRST_DATE } from './builders';

export const PROPERTY_OPTIONS = { seed: 20_260_302, numRuns: 300 };

export const dogArbitrary = fc
  .record({
    ageBand: fc.constantFrom(...AGE_BANDS),
    isRescue: fc.boolean(),
    onsetTiming: fc.constantFrom(...ONSET_TIMINGS),
    baselineCalmSec: fc.integer({ min: 0, max: 20_000 }),
  })
  .map(buildDog);

const outcomeArbitrary = fc.constantFrom(...OUTCOMES);

export const absenceFieldsArbitrary = fc.record({
  outcome: outcomeArbitrary,
  plannedSec: fc.integer({ min: 1, max: 20_000 }),
  actualSec: fc.integer({ min: 0, max: 20_000 }),
  firstSignSec: fc.option(fc.integer({ min: 0, max: 20_000 }), {
    nil: undefined,
  }),
});

const predepartureFieldsArbitrary = fc.record({
  outcome: outcomeArbitrary,
  predepartureLevel: fc.integer({ min: 1, max: 6 }),
});

/** Up to 40 sessions within 60 days of `FIRST_DATE`, unordered and with repeated dates. */
export const historyArbitrary = fc
  .array(
    fc.tuple(
      fc.integer({ min: 0, max: 59 }),
      fc.oneof(absenceFieldsArbitrary, predepartureFieldsArbitrary),
    ),
    { maxLength: 40, size: 'max' },
  )
  .map(entries =>
    entries.map(([dayOffset, fields], index) =>
      buildSession({
        ...fields,
        id: `session-${index}`,
        date: addDays(FIRST_DATE, dayOffset),
      }),
    ),
  );
