import { MIN_PREDEPARTURE_LEVEL } from '../model/limits';
import type { Session } from '../model/records';
import { getDayNumber } from '../time/localDate';
import { getCue } from './cues';
import { getRepetitionCount, type SessionTarget } from './repetitions';

const MIN_SESSION_SEC = 15 * 60;
const MIN_WARM_UP_SEC = 2;
const MAX_WARM_UP_SEC = 45;
const MIN_REST_SEC = { absence: 60, predeparture: 30 };
const REST_ROUNDING_SEC = 5;
/** Fractions of the longest allowed warm-up. They alternate so that the dog cannot predict them. */
const WARM_UP_FRACTIONS = [0.35, 0.75, 0.2, 1, 0.5, 0.9, 0.6];

export interface DepartureStep {
  kind: 'warmUp' | 'target';
  durationSec: number;
  /** 1-based position among the session's departures. */
  repetition: number;
}

export interface CueStep {
  kind: 'cue';
  durationSec: number;
  cueLevel: number;
  /** 1-based position among the repetitions of this cue. */
  repetition: number;
}

export interface RestStep {
  kind: 'rest';
  durationSec: number;
}

export type SessionStep = DepartureStep | CueStep | RestStep;

interface SessionSteps {
  steps: SessionStep[];
  estimatedTotalSec: number;
}

type SessionStepsInput = SessionTarget & Pick<Session, 'dogId' | 'date'>;

export function isDepartureStep(step: SessionStep): step is DepartureStep {
  return step.kind === 'warmUp' || step.kind === 'target';
}

function sumDurations(steps: readonly SessionStep[]): number {
  return steps.reduce((totalSec, step) => totalSec + step.durationSec, 0);
}

/** Rotates `WARM_UP_FRACTIONS` by an offset that is fixed for a dog and date. */
function getWarmUpFractions({ dogId, date }: SessionStepsInput): number[] {
  const dogSeed = [...dogId].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const offset = (dogSeed + getDayNumber(date)) % WARM_UP_FRACTIONS.length;
  return [
    ...WARM_UP_FRACTIONS.slice(offset),
    ...WARM_UP_FRACTIONS.slice(0, offset),
  ];
}

function buildDepartures(input: SessionStepsInput): DepartureStep[] {
  const repetitionCount = getRepetitionCount(input);
  const longestWarmUpSec = Math.min(
    MAX_WARM_UP_SEC,
    Math.floor(input.plannedSec / 2),
  );
  const warmUps = getWarmUpFractions(input)
    .slice(0, repetitionCount - 1)
    .map((fraction, index): DepartureStep => ({
      kind: 'warmUp',
      durationSec: Math.max(
        MIN_WARM_UP_SEC,
        Math.round(longestWarmUpSec * fraction),
      ),
      repetition: index + 1,
    }));
  return [
    ...warmUps,
    {
      kind: 'target',
      durationSec: input.plannedSec,
      repetition: repetitionCount,
    },
  ];
}

function buildCues(input: SessionStepsInput): CueStep[] {
  const repetitionCount = getRepetitionCount(input);
  const highestLevel = input.predepartureLevel ?? MIN_PREDEPARTURE_LEVEL;
  const cues: CueStep[] = [];
  for (
    let cueLevel = MIN_PREDEPARTURE_LEVEL;
    cueLevel <= highestLevel;
    cueLevel += 1
  ) {
    for (let repetition = 1; repetition <= repetitionCount; repetition += 1) {
      cues.push({
        kind: 'cue',
        durationSec: getCue(cueLevel).durationSec,
        cueLevel,
        repetition,
      });
    }
  }
  return cues;
}

/** Returns the runner's ordered steps. Rests are sized so that the session lasts at least 15 minutes. */
export function buildSessionSteps(input: SessionStepsInput): SessionSteps {
  const exercises =
    input.type === 'absence' ? buildDepartures(input) : buildCues(input);
  const restCount = Math.max(1, exercises.length - 1);
  const requiredRestSec =
    (MIN_SESSION_SEC - sumDurations(exercises)) / restCount;
  const rest: RestStep = {
    kind: 'rest',
    durationSec: Math.max(
      MIN_REST_SEC[input.type],
      Math.ceil(requiredRestSec / REST_ROUNDING_SEC) * REST_ROUNDING_SEC,
    ),
  };
  const steps = exercises.flatMap((exercise, index): SessionStep[] =>
    index === 0 ? [exercise] : [rest, exercise],
  );
  return { steps, estimatedTotalSec: sumDurations(steps) };
}
