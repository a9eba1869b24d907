import {
  assessGoal,
  computeForecast,
  countDaysBetween,
  describeGoalAssessment,
  formatForecast,
  MAX_PUPPY_TARGET_SEC,
  MAX_TARGET_SEC,
  MILESTONES,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import type { Query } from '../query/types';
import { getRecommendedTarget } from './planFacts';
import { getComfortableSec, getProgressStatus } from './progressStatus';
import type { Facts } from './types';
import { formatCalendarDate, formatOptionalDuration } from './formatters';

/** An absence up to this multiple of the comfortable time is within a few steps. */
const NEAR_DURATION_RATIO = 1.6;
/** Past this multiple, a forecast extrapolates far beyond the records. */
const DISTANT_DURATION_RATIO = 20;

function describeForecast(
  context: CoachContext,
  targetSec?: number,
): string | undefined {
  const forecast =
    targetSec && getProgressStatus(context) === 'improving'
      ? computeForecast(context.insights.growth, targetSec)
      : undefined;
  return forecast && formatForecast(forecast);
}

/** Returns the longest milestone whose forecast, at the given end of its range, is within `dayCount`. */
function findReachableMilestone(
  { insights }: CoachContext,
  dayCount: number,
  bound: 'minDayCount' | 'maxDayCount',
): string | undefined {
  const milestone = MILESTONES.findLast(
    ({ durationSec }) =>
      (computeForecast(insights.growth, durationSec)?.[bound] ?? Infinity) <=
      dayCount,
  );
  return formatOptionalDuration(milestone?.durationSec);
}

function buildGoalFacts(context: CoachContext): Facts {
  const { dog, insights, currentDate } = context;
  const { goal } = insights;
  return {
    goal: formatOptionalDuration(goal?.goalSec),
    goalDate:
      goal?.goalDate !== undefined &&
      goal.goalDate >= currentDate &&
      formatCalendarDate(goal.goalDate, currentDate),
    goalAssessment: goal && describeGoalAssessment(goal, dog.name),
    goalForecast: describeForecast(context, goal?.goalSec),
    isGoalOutOfReach: goal?.status === 'outOfReach',
    isGoalReached: goal?.status === 'reached',
    isGoalOverLimit: goal?.status === 'overFourHours',
  };
}

export function buildDurationFacts(context: CoachContext, query: Query): Facts {
  const { dog, insights, currentDate } = context;
  const { durationSec: askedSec, deadline } = query;
  const comfortableSec = getComfortableSec(context);
  const targetSec = getRecommendedTarget(context).plannedSec;
  const isPuppy = dog.ageBand === 'puppy';
  const isAskedWithin = (limitSec: number): boolean =>
    askedSec !== undefined && askedSec <= limitSec;
  const deadlineStatus =
    deadline &&
    assessGoal(
      { ...dog, goalSec: askedSec, goalDate: deadline },
      insights,
      currentDate,
    )?.status;
  const deadlineDayCount = countDaysBetween(
    currentDate,
    deadline ?? currentDate,
  );
  const slowMilestone = findReachableMilestone(
    context,
    deadlineDayCount,
    'maxDayCount',
  );
  const fastMilestone = findReachableMilestone(
    context,
    deadlineDayCount,
    'minDayCount',
  );
  const asked = formatOptionalDuration(askedSec);
  return {
    ...buildGoalFacts(context),
    limit: isPuppy ? 'two hours' : 'four hours',
    milestoneForecast: describeForecast(
      context,
      insights.milestones.next?.durationSec,
    ),
    asked,
    hasStatedDuration: asked && !query.isDurationEstimated,
    isAskedDistant:
      asked && !isAskedWithin(comfortableSec * DISTANT_DURATION_RATIO),
    isAskedEstimated: query.isDurationEstimated,
    isAskedComfortable: isAskedWithin(comfortableSec),
    isAskedNear: isAskedWithin(comfortableSec * NEAR_DURATION_RATIO),
    isAskedWithinTarget: isAskedWithin(targetSec),
    isAskedWithinBest: isAskedWithin(insights.bestTime?.durationSec ?? 0),
    isAskedWithinBaseline: isAskedWithin(dog.baselineCalmSec),
    isAskedOverLimit:
      asked && !isAskedWithin(isPuppy ? MAX_PUPPY_TARGET_SEC : MAX_TARGET_SEC),
    askedForecast: describeForecast(context, askedSec),
    deadline: deadline && formatCalendarDate(deadline, currentDate),
    slowMilestone: slowMilestone !== fastMilestone && slowMilestone,
    fastMilestone,
    isDeadlineLikely: deadlineStatus === 'onTrack',
    isDeadlineUnlikely: deadlineStatus === 'outOfReach',
  };
}
