import {
  buildSessionSteps,
  CALM_RESULTS_PER_LEVEL,
  computePlan,
  describeLevelSuggestion,
  describePaceSuggestion,
  describePlanReason,
  formatCount,
  getCue,
  getPlanTarget,
  getRepetitionCount,
  MAX_PREDEPARTURE_LEVEL,
  toTimestamp,
  type Plan,
  type SessionTarget,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import type { Facts } from './types';
import { formatOptionalDuration, formatTarget } from './wording';

/** Returns the plan's target, or the easier one that the coach suggests. */
export function getRecommendedTarget({
  plan,
  paceSuggestion,
  suggestedLevel,
}: CoachContext): SessionTarget {
  return getPlanTarget({
    ...plan,
    currentAbsenceSec: paceSuggestion?.targetSec ?? plan.currentAbsenceSec,
    predepartureLevel: suggestedLevel ?? plan.predepartureLevel,
  });
}

function previewCalmPlan(
  { dog, countedSessions, nextSessionDate }: CoachContext,
  target: SessionTarget,
): Plan {
  return computePlan(dog, [
    ...countedSessions,
    {
      ...target,
      id: 'preview',
      dogId: dog.id,
      date: nextSessionDate,
      startedAt: toTimestamp(nextSessionDate, '23:59'),
      status: 'completed',
      actualSec: target.plannedSec,
      reps: getRepetitionCount(target),
      outcome: 'calm',
      signs: [],
    },
  ]);
}

function describeSuggestion({
  dog,
  paceSuggestion,
  suggestedLevel,
}: CoachContext): string | undefined {
  if (paceSuggestion) {
    return describePaceSuggestion(paceSuggestion, dog.name);
  }
  return suggestedLevel
    ? describeLevelSuggestion(suggestedLevel, dog.name)
    : undefined;
}

/** An upper bound: two calm sessions for each level below the last, and one for the last. */
function countRemainingDoorSessions({ predepartureLevel }: Plan): number {
  return (
    CALM_RESULTS_PER_LEVEL * (MAX_PREDEPARTURE_LEVEL - predepartureLevel) + 1
  );
}

function buildStepFacts(context: CoachContext, target: SessionTarget): Facts {
  const { steps, estimatedTotalSec } = buildSessionSteps({
    ...target,
    dogId: context.dog.id,
    date: context.nextSessionDate,
  });
  const warmUpCount = steps.filter(({ kind }) => kind === 'warmUp').length;
  return {
    warmUps: warmUpCount > 0 && formatCount(warmUpCount, 'short warm-up'),
    repetitions: formatCount(getRepetitionCount(target), 'time'),
    rest: formatOptionalDuration(
      steps.find(({ kind }) => kind === 'rest')?.durationSec,
    ),
    sessionLength: formatCount(Math.round(estimatedTotalSec / 60), 'minute'),
  };
}

export function buildPlanFacts(context: CoachContext): Facts {
  const { dog, plan, insights, currentDate, nextSessionDate } = context;
  const target = getRecommendedTarget(context);
  const targetIfCalm = formatTarget(
    getPlanTarget(previewCalmPlan(context, target)),
  );
  const level = target.predepartureLevel;
  const { latestSession } = insights;
  const changeSec =
    target.type === 'absence' && latestSession?.type === 'absence'
      ? plan.currentAbsenceSec - latestSession.plannedSec
      : undefined;
  return {
    ...buildStepFacts(context, target),
    when: nextSessionDate === currentDate ? 'today' : 'tomorrow',
    isDoneToday: nextSessionDate !== currentDate,
    isPaused: plan.isPaused,
    isDoorPractice: target.type === 'predeparture',
    target: formatTarget(target),
    planTarget: formatTarget(getPlanTarget(plan)),
    planReason: describePlanReason(plan.reasonCode, dog.name),
    suggestionReason: describeSuggestion(context),
    targetIfCalm,
    repeatsIfCalm: targetIfCalm === formatTarget(target),
    isPlanLonger: changeSec !== undefined && changeSec > 0,
    isPlanShorter: changeSec !== undefined && changeSec < 0,
    level: level !== undefined && String(plan.predepartureLevel),
    remainingDoorSessions:
      level !== undefined &&
      formatCount(countRemainingDoorSessions(plan), 'calm session'),
    targetLevel: level?.toString(),
    cue: level !== undefined && getCue(level).title.toLowerCase(),
    cueInstruction: level !== undefined && getCue(level).instruction,
  };
}
