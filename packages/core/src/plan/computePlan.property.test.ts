import fc from 'fast-check';
import { buildSession } from '../testing';
import {
  absenceFieldsArbitrary,
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { computePlan } from './computePlan';

const LATER_DATE = '2026-12-01';

it('keeps the target between 10 s and 4 h', () => {
  fc.assert(
    fc.property(dogArbitrary, historyArbitrary, (dog, sessions) => {
      const { currentAbsenceSec } = computePlan(dog, sessions);
      expect(currentAbsenceSec).toBeGreaterThanOrEqual(10);
      expect(currentAbsenceSec).toBeLessThanOrEqual(14400);
    }),
    PROPERTY_OPTIONS,
  );
});

it('shortens every distressed target above 10 s', () => {
  fc.assert(
    fc.property(
      dogArbitrary,
      historyArbitrary,
      absenceFieldsArbitrary,
      (dog, sessions, fields) => {
        fc.pre(fields.plannedSec > 10);
        const distressedSession = buildSession({
          ...fields,
          date: LATER_DATE,
          outcome: 'distressed',
        });
        expect(
          computePlan(dog, [...sessions, distressedSession]).currentAbsenceSec,
        ).toBeLessThan(fields.plannedSec);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('returns the same plan for any input order', () => {
  const permutationArbitrary = historyArbitrary.chain(sessions =>
    fc.tuple(
      fc.constant(sessions),
      fc.shuffledSubarray(sessions, { minLength: sessions.length }),
    ),
  );
  fc.assert(
    fc.property(
      dogArbitrary,
      permutationArbitrary,
      (dog, [sessions, shuffledSessions]) => {
        expect(computePlan(dog, shuffledSessions)).toEqual(
          computePlan(dog, sessions),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('restores the previous plan when the last session is deleted', () => {
  fc.assert(
    fc.property(
      dogArbitrary,
      historyArbitrary,
      absenceFieldsArbitrary,
      (dog, sessions, fields) => {
        const deletedSession = buildSession({
          ...fields,
          date: LATER_DATE,
          deletedAt: 1,
        });
        expect(computePlan(dog, [...sessions, deletedSession])).toEqual(
          computePlan(dog, sessions),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
