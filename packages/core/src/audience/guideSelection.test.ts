import { buildDog, buildSession, FIRST_DATE } from '../testing/builders';
import { addDays } from '../time/localDate';
import { hasStartedSession, selectTodayGuideId } from './guideSelection';

const RESCUE_FIELDS = { isRescue: true, adoptedOn: FIRST_DATE };

describe('selectTodayGuideId', () => {
  it.each([
    ['puppy', 'puppy'],
    ['adult', undefined],
    ['senior', 'senior'],
  ])('for ageBand %s returns %s', (ageBand, expected) => {
    expect(selectTodayGuideId(buildDog({ ageBand }), FIRST_DATE)).toBe(
      expected,
    );
  });

  it.each([
    [0, 'rescueFirstDays'],
    [6, 'rescueFirstDays'],
    [7, 'rescueFirstWeeks'],
    [29, 'rescueFirstWeeks'],
    [30, 'rescueFirstMonths'],
    [119, 'rescueFirstMonths'],
    [120, undefined],
  ])('%i days after the adoption returns %s', (dayCount, expected) => {
    const currentDate = addDays(FIRST_DATE, dayCount);
    expect(selectTodayGuideId(buildDog(RESCUE_FIELDS), currentDate)).toBe(
      expected,
    );
  });

  it('returns no guide for a rescue without an adoption date', () => {
    const dog = buildDog({ isRescue: true });
    expect(selectTodayGuideId(dog, FIRST_DATE)).toBeUndefined();
  });

  it('prefers the rescue guide to the age guide', () => {
    const dog = buildDog({ ...RESCUE_FIELDS, ageBand: 'puppy' });
    expect(selectTodayGuideId(dog, FIRST_DATE)).toBe('rescueFirstDays');
  });

  it('skips a dismissed guide', () => {
    const dog = buildDog({
      ...RESCUE_FIELDS,
      ageBand: 'puppy',
      dismissedGuideIds: ['rescueFirstDays'],
    });
    expect(selectTodayGuideId(dog, FIRST_DATE)).toBe('puppy');
  });
});

describe('hasStartedSession', () => {
  it('ignores imported sessions', () => {
    expect(hasStartedSession([buildSession({ importedAt: 1 })])).toBe(false);
  });

  it('counts an abandoned session', () => {
    expect(hasStartedSession([buildSession({ status: 'abandoned' })])).toBe(
      true,
    );
  });
});
