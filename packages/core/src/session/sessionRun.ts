import { array, number, object, string, type ObjectSchema } from 'yup';
import { MAX_RECORDED_SEC } from '../model/limits';
import type { Session } from '../model/records';
import { durationSchema, idSchema, timestampSchema } from '../model/schemas';
import {
  buildSessionSteps,
  isDepartureStep,
  type CueStep,
  type DepartureStep,
  type SessionStep,
} from './buildSessionSteps';
import type { SessionMeasurements } from './transitions';

const RUN_END_REASONS = ['finished', 'cameBack', 'distressed'] as const;
export type RunEndReason = (typeof RUN_END_REASONS)[number];

export interface DepartureInterval {
  startedAt: number;
  endedAt: number;
}

/**
 * The runner's position in a session. It holds timestamps and no counters, so
 * it stays correct while the app is suspended or terminated.
 */
export interface SessionRun {
  /** The id of the session. */
  id: string;
  stepIndex: number;
  stepStartedAt: number;
  /** The finished departures, oldest first. */
  departures: DepartureInterval[];
  firstSignSec?: number;
  endReason?: RunEndReason;
}

export const sessionRunSchema: ObjectSchema<SessionRun> = object({
  id: idSchema.required(),
  stepIndex: number().integer().min(0).required(),
  stepStartedAt: timestampSchema.required(),
  departures: array(
    object({
      startedAt: timestampSchema.required(),
      endedAt: timestampSchema.required(),
    }),
  ).required(),
  firstSignSec: durationSchema,
  endReason: string().oneOf(RUN_END_REASONS),
});

export function createRun(session: Session): SessionRun {
  return {
    id: session.id,
    stepIndex: 0,
    stepStartedAt: session.startedAt,
    departures: [],
  };
}

export function getCurrentStep(session: Session, run: SessionRun): SessionStep {
  const { steps } = buildSessionSteps(session);
  const step = steps[run.stepIndex];
  if (!step) {
    throw new RangeError(
      `run.stepIndex must be below ${steps.length}, received ${run.stepIndex}`,
    );
  }
  return step;
}

/** Returns the timestamp at which the current step's countdown reaches zero. */
export function getStepDeadline(session: Session, run: SessionRun): number {
  return run.stepStartedAt + getCurrentStep(session, run).durationSec * 1000;
}

/** The result is never negative, even when the device clock moves backwards. */
export function getStepElapsedSec(run: SessionRun, now: number): number {
  const elapsedSec = Math.floor((now - run.stepStartedAt) / 1000);
  return Math.min(MAX_RECORDED_SEC, Math.max(0, elapsedSec));
}

export function hasTargetElapsed(
  session: Session,
  run: SessionRun,
  now: number,
): boolean {
  return (
    getCurrentStep(session, run).kind === 'target' &&
    now >= getStepDeadline(session, run)
  );
}

function closeDeparture(
  session: Session,
  run: SessionRun,
  now: number,
): DepartureInterval[] {
  if (!isDepartureStep(getCurrentStep(session, run))) {
    return run.departures;
  }
  const endedAt = run.stepStartedAt + getStepElapsedSec(run, now) * 1000;
  return [...run.departures, { startedAt: run.stepStartedAt, endedAt }];
}

export function endRun(
  session: Session,
  run: SessionRun,
  endReason: RunEndReason,
  now: number,
): SessionRun {
  return { ...run, departures: closeDeparture(session, run, now), endReason };
}

/** Moves to the next step, or ends the run after the last one. */
export function advanceRun(
  session: Session,
  run: SessionRun,
  now: number,
): SessionRun {
  const stepIndex = run.stepIndex + 1;
  if (stepIndex === buildSessionSteps(session).steps.length) {
    return endRun(session, run, 'finished', now);
  }
  return {
    ...run,
    stepIndex,
    stepStartedAt: now,
    departures: closeDeparture(session, run, now),
  };
}

/** Keeps the earliest mark. */
export function markFirstSign(run: SessionRun, now: number): SessionRun {
  return {
    ...run,
    firstSignSec: run.firstSignSec ?? getStepElapsedSec(run, now),
  };
}

export function measureRun(
  session: Session,
  run: SessionRun,
): SessionMeasurements {
  if (session.type === 'predeparture') {
    const { steps } = buildSessionSteps(session);
    const completedSteps =
      run.endReason === 'finished' ? steps : steps.slice(0, run.stepIndex);
    return {
      actualSec: 0,
      completedCueCount: completedSteps.filter(step => step.kind === 'cue')
        .length,
    };
  }
  const lastDeparture = run.departures[run.departures.length - 1];
  return {
    actualSec: lastDeparture
      ? (lastDeparture.endedAt - lastDeparture.startedAt) / 1000
      : 0,
    firstSignSec: run.firstSignSec,
  };
}

/** Returns the current step or, during a rest, the one that follows it. */
export function getUpcomingExercise(
  session: Session,
  run: SessionRun,
): CueStep | DepartureStep {
  const step = getCurrentStep(session, run);
  return step.kind === 'rest'
    ? getUpcomingExercise(session, { ...run, stepIndex: run.stepIndex + 1 })
    : step;
}
