import {
  describePlanReason,
  describePlanTarget,
  replayHistory,
  type Dog,
  type Session,
} from '@doorstep/core';

/** Explains what the plan did after `session`, which is one of the dog's `sessions`. */
export function describePlanEffect(
  dog: Dog,
  sessions: readonly Session[],
  session: Session,
): string {
  const transition = replayHistory(dog, sessions).find(
    entry => entry.session.date === session.date,
  );
  if (!transition || session.outcome === undefined) {
    return 'Without a result, this session leaves the plan as it was.';
  }
  const { session: countedSession, nextPlan } = transition;
  if (countedSession.id !== session.id) {
    const choice =
      countedSession.outcome === session.outcome
        ? 'the later one'
        : `the one that was harder for ${dog.name}`;
    return `This one wasn’t counted. There was another session that day, and the plan follows ${choice}.`;
  }
  return `${describePlanReason(nextPlan.reasonCode, dog.name)} Next: ${describePlanTarget(nextPlan)}.`;
}
