import { buildDog, FIRST_DATE } from '../testing/builders';
import { getRunnerTips } from './runnerAdvice';

const SHORT_ABSENCE = { type: 'absence', plannedSec: 60 };

function getGuideIds(dogFields) {
  return getRunnerTips(buildDog(dogFields), SHORT_ABSENCE, FIRST_DATE).map(
    tip => tip.guideId,
  );
}

it('returns no tip for an adult that is not newly adopted', () => {
  expect(getGuideIds({})).toEqual([]);
});

it('returns a tip for each guide that applies', () => {
  expect(
    getGuideIds({ ageBand: 'senior', isRescue: true, adoptedOn: FIRST_DATE }),
  ).toEqual(['rescueFirstDays', 'senior']);
});

it('keeps the tip of a dismissed guide', () => {
  expect(
    getGuideIds({ ageBand: 'puppy', dismissedGuideIds: ['puppy'] }),
  ).toEqual(['puppy']);
});

it.each([
  [{ type: 'predeparture', plannedSec: 0 }, 'keys or shoes'],
  [SHORT_ABSENCE, 'If Maple cries'],
  [{ type: 'absence', plannedSec: 1800 }, 'bladder'],
])('matches the text to target %j', (target, expected) => {
  const [tip] = getRunnerTips(
    buildDog({ ageBand: 'puppy' }),
    target,
    FIRST_DATE,
  );
  expect(tip.text).toContain(expected);
});
