import {
  buildSessionSteps,
  computePlan,
  describeLevelSuggestion,
  describePaceSuggestion,
  describePlanReason,
  formatCount,
  getPlanTarget,
  getRepetitionCount,
  toTimestamp,
  type Plan,
  type SessionTarget,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import type { Facts } from './types';
import { formatOptionalDuration, formatTarget } from './formatters';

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

function buildTargetFacts(context: CoachContext, target: SessionTarget): Facts {
  const { dog, plan, insights, currentDate, nextSessionDate } = context;
  const targetIfCalm = formatTarget(
    getPlanTarget(previewCalmPlan(context, target)),
  );
  const { latestSession } = insights;
  const changeSec =
    target.type === 'absence' && latestSession?.type === 'absence'
      ? plan.currentAbsenceSec - latestSession.plannedSec
      : 0;
  return {
    when: nextSessionDate === currentDate ? 'today' : 'tomorrow',
    target: formatTarget(target),
    targetLevel: target.predepartureLevel?.toString(),
    planTarget: formatTarget(getPlanTarget(plan)),
    planReason: describePlanReason(plan.reasonCode, dog.name),
    suggestionReason: describeSuggestion(context),
    targetIfCalm,
    repeatsIfCalm: targetIfCalm === formatTarget(target),
    isPlanLonger: changeSec > 0,
    isPlanShorter: changeSec < 0,
  };
}

function clearValues(facts: Facts): Facts {
  return Object.fromEntries(Object.keys(facts).map(name => [name, undefined]));
}

export function buildPlanFacts(context: CoachContext): Facts {
  const { plan, openSession, currentDate, nextSessionDate } = context;
  const target = getRecommendedTarget(context);
  const targetFacts = buildTargetFacts(context, target);
  return {
    ...buildStepFacts(context, target),
    // The next target depends on the result of the open session.
    ...(openSession ? clearValues(targetFacts) : targetFacts),
    openTarget: openSession && formatTarget(openSession),
    isAwaitingLog: openSession?.status === 'completed',
    isDoneToday: nextSessionDate !== currentDate,
    isPaused: plan.isPaused,
  };
}
