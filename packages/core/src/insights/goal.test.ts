import { buildDog, FIRST_DATE } from '../testing';
import { addDays } from '../time/localDate';
import { assessGoal, describeGoalAssessment } from './goal';
import { computeInsightsAfter } from './testing/computeInsightsAfter';

const IMPROVING = {
  currentCalmSec: 300,
  confirmedCalmSec: 300,
  growth: { currentCalmSec: 300, dailyRate: 0.05 },
};
const FLAT = { ...IMPROVING, growth: { currentCalmSec: 300, dailyRate: 0 } };
const NO_HISTORY = { confirmedCalmSec: 0 };

it('is absent without a goal', () => {
  expect(assessGoal(buildDog(), IMPROVING, FIRST_DATE)).toBeUndefined();
});

describe.each([
  ['calm time matches the goal', 'reached', IMPROVING, 300, 10],
  ['the forecast ends before the date', 'onTrack', IMPROVING, 1800, 150],
  ['there is a forecast and no date', 'onTrack', IMPROVING, 1800, null],
  ['the date is within the forecast', 'uncertain', IMPROVING, 1800, 40],
  ['the trend is flat', 'uncertain', FLAT, 1800, 150],
  ['the forecast starts after the date', 'outOfReach', IMPROVING, 1800, 14],
  ['all-calm steps would be too slow', 'outOfReach', NO_HISTORY, 1800, 14],
  ['the date has passed', 'outOfReach', IMPROVING, 1800, -1],
  ['the goal is 8 h', 'overFourHours', IMPROVING, 28800, 150],
  ['there is no history', 'tooEarly', NO_HISTORY, 1800, 150],
])('when %s', (_, expectedStatus, evidence, goalSec, dayCount) => {
  const goalDate =
    dayCount === null ? undefined : addDays(FIRST_DATE, dayCount);
  const assessment = assessGoal(
    buildDog({ goalSec, goalDate }),
    evidence,
    FIRST_DATE,
  );

  it(`has status ${expectedStatus}`, () => {
    expect(assessment.status).toBe(expectedStatus);
  });

  it('names the dog in its description', () => {
    expect(describeGoalAssessment(assessment, 'Maple')).toContain('Maple');
  });
});

it.each(['mild', 'distressed'])(
  'is not reached by a %s absence longer than goalSec',
  outcome => {
    const { goal } = computeInsightsAfter([{ plannedSec: 7200, outcome }], {
      baselineCalmSec: 7200,
      goalSec: 3600,
    });
    expect(goal).toMatchObject({ status: 'tooEarly', progress: 0 });
  },
);

it('asks for a new date on the goal date itself', () => {
  const dog = buildDog({ goalSec: 1800, goalDate: FIRST_DATE });
  expect(
    describeGoalAssessment(assessGoal(dog, IMPROVING, FIRST_DATE), 'Maple'),
  ).toContain('Pick a new date');
});
