import { formatDuration } from '../time/duration';
import type { Plan, PlanReasonCode } from './types';

const REASON_TEMPLATES: Record<PlanReasonCode, (name: string) => string> = {
  initialAbsence: name =>
    `We start at a time ${name} can already manage, so the first session feels easy.`,
  initialDepartureCues: name =>
    `${name} worries before you leave, so we start by making your leaving routine boring.`,
  initialShortBaseline: name =>
    `A few seconds alone is hard for ${name} right now, so we start at the door.`,
  calmIncrease: name =>
    `${name} stayed calm, so the plan takes one small step up.`,
  calmAtCeiling: name =>
    `${name} is calm for four hours, the longest any dog should be left. Now we keep it familiar.`,
  calmEarlyReturn: name =>
    `${name} was calm, but you came back before the target, so we try the same time again.`,
  calmDuringPause: name =>
    `${name} stayed calm while the plan was paused for vet advice, so this step repeats.`,
  mildRepeat: name =>
    `${name} showed mild signs, so we repeat the same time until it feels easy.`,
  distressedDecrease: name =>
    `${name} became distressed, so the plan steps back to an easier time.`,
  distressedAtMinimum: name =>
    `${name} became distressed, so we stay at the shortest absence.`,
  distressedTwice: name =>
    `${name} had two hard sessions in a row, so we rebuild confidence at the door first.`,
  levelFirstCalm: name =>
    `${name} stayed calm. One more calm session at this level and we move up.`,
  levelIncrease: name =>
    `${name} was calm twice at that level, so we add the next step.`,
  levelMildRepeat: name =>
    `${name} showed mild signs, so we stay at this level until it feels easy.`,
  levelMildAtMinimum: name =>
    `${name} showed mild signs, so make the step smaller: just touch your keys, or only reach toward them.`,
  levelDecrease: name => `${name} became distressed, so we go back one level.`,
  levelAtMinimum: name =>
    `${name} became distressed. We stay with the keys: just touching them is enough.`,
  levelsCompleted: name =>
    `${name} is calm with the door closed behind you, so timed absences come next.`,
  absencesResumed: name =>
    `${name} is calm at the door again. The last absence was too hard, so we restart short on purpose and build back from there.`,
};

/** Explains the plan to the owner. */
export function describePlanReason(
  reasonCode: PlanReasonCode,
  dogName: string,
): string {
  return REASON_TEMPLATES[reasonCode](dogName);
}

/** Returns "3 min 21 s" or "door practice, level 3". */
export function describePlanTarget(plan: Plan): string {
  return plan.nextSessionType === 'absence'
    ? formatDuration(plan.currentAbsenceSec)
    : `door practice, level ${plan.predepartureLevel}`;
}

export function describePlanChange(currentPlan: Plan, nextPlan: Plan): string {
  const currentTarget = describePlanTarget(currentPlan);
  const nextTarget = describePlanTarget(nextPlan);
  return nextTarget === currentTarget
    ? `The next session stays at ${nextTarget}`
    : `The next session changes from ${currentTarget} to ${nextTarget}`;
}
