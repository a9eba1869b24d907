import fc from 'fast-check';
import { computePlan } from '../plan/computePlan';
import { FIRST_DATE } from '../testing';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { addDays } from '../time/localDate';
import { suggestTargetDuration } from './suggestTargetDuration';

const dateArbitrary = fc
  .integer({ min: 59, max: 90 })
  .map(dayOffset => addDays(FIRST_DATE, dayOffset));

function assertProperty(predicate) {
  fc.assert(
    fc.property(dogArbitrary, historyArbitrary, dateArbitrary, predicate),
    PROPERTY_OPTIONS,
  );
}

it('suggests only targets shorter than the plan', () => {
  assertProperty((dog, sessions, date) => {
    const suggestion = suggestTargetDuration(dog, sessions, date);
    fc.pre(suggestion !== null);
    expect(suggestion.targetSec).toBeLessThan(
      computePlan(dog, sessions).currentAbsenceSec,
    );
  });
});

it('suggests whole seconds, 10 or more', () => {
  assertProperty((dog, sessions, date) => {
    const suggestion = suggestTargetDuration(dog, sessions, date);
    fc.pre(suggestion !== null);
    expect(suggestion.targetSec).toBeGreaterThanOrEqual(10);
    expect(Number.isInteger(suggestion.targetSec)).toBe(true);
  });
});

it('returns the same suggestion when the unordered input is reversed', () => {
  assertProperty((dog, sessions, date) => {
    expect(suggestTargetDuration(dog, [...sessions].reverse(), date)).toEqual(
      suggestTargetDuration(dog, sessions, date),
    );
  });
});
