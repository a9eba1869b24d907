import { MAX_TARGET_SEC } from '../model/limits';
import type { Dog, LocalDate } from '../model/records';
import { clampTarget, increaseTarget } from '../plan/targets';
import { formatDuration } from '../time/duration';
import { countDaysBetween } from '../time/localDate';
import {
  computeForecast,
  formatForecast,
  type Forecast,
  type Growth,
} from './forecast';

export type GoalStatus =
  | 'reached'
  | 'onTrack'
  | 'uncertain'
  | 'outOfReach'
  | 'overFourHours'
  | 'tooEarly';

export interface GoalAssessment {
  status: GoalStatus;
  goalSec: number;
  goalDate?: LocalDate;
  /** Days until `goalDate`; negative once it has passed. */
  remainingDayCount?: number;
  confirmedCalmSec: number;
  /** `confirmedCalmSec` as a fraction of `goalSec`, from 0 to 1. */
  progress: number;
  forecast?: Forecast;
}

interface GoalEvidence {
  currentCalmSec?: number;
  confirmedCalmSec: number;
  growth?: Growth;
}

/** Counts the plan's increases from `startSec` to `goalSec` when every session is calm. */
function countMinimumSteps(startSec: number, goalSec: number): number {
  let stepCount = 0;
  let targetSec = clampTarget(startSec);
  while (targetSec < clampTarget(goalSec)) {
    targetSec = increaseTarget(targetSec);
    stepCount += 1;
  }
  return stepCount;
}

function getGoalStatus(
  dog: Dog,
  { currentCalmSec, growth }: GoalEvidence,
  goal: Omit<GoalAssessment, 'status'>,
): GoalStatus {
  const { goalSec, forecast, remainingDayCount = Infinity } = goal;
  if (goalSec > MAX_TARGET_SEC) {
    return 'overFourHours';
  }
  if (goal.progress === 1) {
    return 'reached';
  }
  const minDayCount =
    forecast?.minDayCount ??
    countMinimumSteps(currentCalmSec ?? dog.baselineCalmSec, goalSec);
  if (remainingDayCount <= 0 || remainingDayCount < minDayCount) {
    return 'outOfReach';
  }
  if (!growth) {
    return 'tooEarly';
  }
  return forecast && forecast.maxDayCount <= remainingDayCount
    ? 'onTrack'
    : 'uncertain';
}

/** Absent when the dog has no goal. */
export function assessGoal(
  dog: Dog,
  evidence: GoalEvidence,
  currentDate: LocalDate,
): GoalAssessment | undefined {
  const { goalSec, goalDate } = dog;
  if (!goalSec) {
    return undefined;
  }
  const { confirmedCalmSec, growth } = evidence;
  const goal = {
    goalSec,
    goalDate,
    remainingDayCount: goalDate
      ? countDaysBetween(currentDate, goalDate)
      : undefined,
    confirmedCalmSec,
    progress: Math.min(1, confirmedCalmSec / goalSec),
    forecast: computeForecast(growth, goalSec),
  };
  return { ...goal, status: getGoalStatus(dog, evidence, goal) };
}

/** True from the goal's date on, while the goal is not reached. */
export function isGoalOverdue({
  status,
  remainingDayCount = Infinity,
}: GoalAssessment): boolean {
  return status === 'outOfReach' && remainingDayCount <= 0;
}

export function describeGoalAssessment(
  assessment: GoalAssessment,
  dogName: string,
): string {
  const { status, goalSec, forecast } = assessment;
  const goal = formatDuration(goalSec);
  const estimate =
    forecast &&
    `At ${dogName}’s recent pace, ${goal} is about ${formatForecast(forecast)} away`;
  switch (status) {
    case 'reached':
      return `${dogName} has reached your goal of ${goal}. A few sessions a week will keep it familiar.`;
    case 'onTrack':
      return `${estimate}, so you’re on track.`;
    case 'uncertain':
      return estimate
        ? `${estimate}. Your date could be close, so have backup care ready.`
        : `${dogName}’s calm time isn’t growing steadily right now, so it’s hard to say when ${goal} will come.`;
    case 'outOfReach':
      return isGoalOverdue(assessment)
        ? `Your goal date has come, and ${dogName} is still working toward ${goal}. Pick a new date when you’re ready.`
        : `${dogName} is unlikely to be ready for ${goal} by your date. A sitter, daycare or a friend can cover the gap while you keep training.`;
    case 'overFourHours':
      return `Four hours is the longest any dog should be left. For ${goal}, plan a walker, sitter or daycare for ${dogName}.`;
    case 'tooEarly':
      return `It’s too early to say when ${dogName} will reach ${goal}. About two weeks of regular timed absences will show the pace.`;
  }
}
