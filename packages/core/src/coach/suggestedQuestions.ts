import type { Insights } from '../insights';
import type { CoachTopic } from '../model/coachTopics';
import { MAX_TARGET_SEC } from '../model/limits';
import type { Dog } from '../model/records';
import type { Plan } from '../plan/types';
import type { SessionTarget } from '../session/repetitions';
import { formatDuration } from '../time/duration';

export interface DogProgress {
  dog: Dog;
  plan: Plan;
  insights: Insights;
}

/** Returns the owner's goal while it is ahead, and otherwise the next milestone. */
function getForecastTargetSec({ goal, milestones }: Insights): number {
  return goal && goal.progress < 1 && goal.goalSec <= MAX_TARGET_SEC
    ? goal.goalSec
    : (milestones.next?.durationSec ?? MAX_TARGET_SEC);
}

/** Each key is the topic that the coach must answer the question with. */
export const SUGGESTED_QUESTIONS = {
  'professional-help': ({ dog }) =>
    `Should ${dog.name} see a vet or behaviorist?`,
  'last-session': ({ dog }) => `How did ${dog.name}’s last session go?`,
  regression: () => 'Are we going backwards?',
  plateau: () => 'Why are we stuck?',
  'missed-days': () => 'How do we restart after a break?',
  'how-it-works': () => 'How does this training work?',
  'plan-reason': ({ plan }) =>
    plan.nextSessionType === 'absence'
      ? `Why is the next target ${formatDuration(plan.currentAbsenceSec)}?`
      : `Why is the plan at level ${plan.predepartureLevel}?`,
  pattern: () => 'Is there a pattern in the bad days?',
  'new-rescue': () => 'How do I help a new rescue settle in?',
  puppy: () => 'What’s different for a puppy?',
  senior: () => 'What’s different for an older dog?',
  'departure-cues': ({ dog }) => `Why do my keys worry ${dog.name}?`,
  forecast: ({ insights }) =>
    `When could we reach ${formatDuration(getForecastTargetSec(insights))}?`,
  'progress-summary': ({ dog }) => `How is ${dog.name} doing overall?`,
  'reading-signs': () => 'What early signs should I watch for?',
  'warm-ups-and-rests': () => 'How long should we rest between repetitions?',
  'session-frequency': () => 'How many days a week should we train?',
  'greetings-and-goodbyes': ({ dog }) =>
    `How should I greet ${dog.name} when I come back?`,
  'must-leave': () => 'What if I have to go out today?',
} satisfies Partial<Record<CoachTopic, (progress: DogProgress) => string>>;

export type SuggestedTopic = keyof typeof SUGGESTED_QUESTIONS;

/** Returns the question behind “Ask why” for the coach's easier `target`. */
export function formatPaceQuestion(target: SessionTarget): string {
  return target.type === 'absence'
    ? `Why do you suggest ${formatDuration(target.plannedSec)}?`
    : `Why do you suggest level ${target.predepartureLevel}?`;
}
