import { buildDog, buildSession, FIRST_DATE } from '../testing';
import { addDays } from '../time/localDate';
import { computeInsights } from './computeInsights';
import { describeSustainedDecline } from './decline';
import { computeInsightsAfter } from './testing/computeInsightsAfter';

describe('sustained decline', () => {
  it('refers to a vet after three distressed sessions separated by rest days', () => {
    const sessions = [0, 3, 6].map(dayOffset =>
      buildSession({
        date: addDays(FIRST_DATE, dayOffset),
        outcome: 'distressed',
      }),
    );
    const { sustainedDecline } = computeInsights(
      buildDog(),
      sessions,
      addDays(FIRST_DATE, 7),
    );
    expect(describeSustainedDecline(sustainedDecline, 'Maple')).toMatch(
      /^Maple was distressed in each of the last 3 sessions\..*your vet\.$/,
    );
  });

  it('is detected when mild signs begin earlier and earlier', () => {
    const mildEntries = [250, 200, 150, 120, 90, 60].map(firstSignSec => ({
      plannedSec: 300,
      outcome: 'mild',
      firstSignSec,
    }));
    expect(
      computeInsightsAfter([300, 300, 300, ...mildEntries]).sustainedDecline,
    ).toMatchObject({ kind: 'calmTimeDecrease', fromSec: 300, toSec: 120 });
  });

  it.each([
    ['one setback', [100, 115, 'distressed', 'distressed']],
    ['two calm sessions', [...Array(4).fill('distressed'), 'calm', 'calm']],
    ['shorter calm absences', [600, 600, 600, ...Array(5).fill(60), 'mild']],
  ])('is absent after %s', (_, entries) => {
    expect(computeInsightsAfter(entries).sustainedDecline).toBeUndefined();
  });
});
