import type { PaceReasonCode, PaceSuggestion } from './types';

const PACE_TEMPLATES: Record<PaceReasonCode, (name: string) => string> = {
  earlySigns: name =>
    `${name}’s signs began before the target last time. This gets you back before they start.`,
  mildSigns: name =>
    `${name} was a little uneasy last time. A shorter absence should feel easy again.`,
  repeatedMild: name =>
    `${name} showed mild signs in the last two absences. An easier one helps more than another try.`,
  recentSetback: name =>
    `The last absence was hard for ${name}. Staying well under that time rebuilds confidence.`,
  signWhileCalm: name =>
    `${name} stayed calm, but you noticed a sign along the way. The same time again will show if it’s comfortable.`,
  secondAttempt: name =>
    `${name} needed more than one try at that length. One more calm day there would make it solid.`,
  firstAbsences: name =>
    `${name} has made a good start. Very small steps for a few days let it settle in.`,
  rebuilding: name =>
    `${name} is building back toward their best time. Smaller steps help it stick.`,
  frequentSetbacks: name =>
    `${name} has had a few harder sessions along the way. Smaller steps should mean more calm days.`,
  longAbsence: name =>
    `At this length, a full step adds several minutes. A smaller one is easier for ${name} to take.`,
  sustainableRate: name =>
    `${name} stayed calm last time. A smaller step is an easier pace to keep up day after day.`,
  longBreak: name =>
    `It’s been a week or more since ${name} practiced, so an easier time is a good way back in.`,
  largeStep: name =>
    `The plan’s next step is a big jump for one day. This one is gentler on ${name}.`,
  puppyLimit: name =>
    `${name} is still a puppy and needs potty breaks, so two hours is plenty for now.`,
  goalReached: name =>
    `${name} has reached your goal. Practicing at that length keeps it familiar.`,
};

/** Explains the result of `suggestTargetDuration` to the owner. */
export function describePaceSuggestion(
  { reasonCode }: PaceSuggestion,
  dogName: string,
): string {
  return PACE_TEMPLATES[reasonCode](dogName);
}

/** Explains the result of `suggestPredepartureLevel` to the owner. */
export function describeLevelSuggestion(
  level: number,
  dogName: string,
): string {
  return `${dogName} showed mild signs three times in a row. Going back to level ${level} should make it feel easy again.`;
}
