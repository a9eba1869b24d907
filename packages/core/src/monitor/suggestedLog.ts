import type { ClipReading } from '../clips/types';
import { OUTCOMES, type Outcome } from '../model/enums';
import type { Session, SessionLog } from '../model/records';

export type SuggestedLog = Pick<
  SessionLog,
  'outcome' | 'signs' | 'firstSignSec'
>;

/** Returns `undefined` when the clip could not be judged. */
export function getSuggestedLog(
  { outcome, signs, firstSignSec }: ClipReading,
  { type, actualSec }: Session,
): SuggestedLog | undefined {
  if (outcome === null) {
    return undefined;
  }
  // An attached video can be longer than the absence, and door practice has no timing.
  const isWithinAbsence =
    type === 'absence' && firstSignSec !== null && firstSignSec <= actualSec;
  return {
    outcome,
    signs,
    firstSignSec: isWithinAbsence ? firstSignSec : undefined,
  };
}

/** Keeps `selectedOutcome` when it is more severe, since a clip can miss what the owner saw. */
export function keepWorseOutcome(
  suggestion: SuggestedLog,
  selectedOutcome: Outcome | undefined,
): SuggestedLog {
  return selectedOutcome &&
    OUTCOMES.indexOf(selectedOutcome) > OUTCOMES.indexOf(suggestion.outcome)
    ? { ...suggestion, outcome: selectedOutcome }
    : suggestion;
}

function getEarlierSec(
  firstSec?: number,
  secondSec?: number,
): number | undefined {
  return firstSec === undefined || secondSec === undefined
    ? (firstSec ?? secondSec)
    : Math.min(firstSec, secondSec);
}

/** Keeps the owner's signs and an earlier `firstSignSec`, since most signs have no detector. */
export function applySuggestedLog(
  session: Omit<SessionLog, 'outcome'>,
  suggestion: SuggestedLog,
): SessionLog {
  return {
    outcome: suggestion.outcome,
    signs: [...new Set([...session.signs, ...suggestion.signs])],
    firstSignSec: getEarlierSec(session.firstSignSec, suggestion.firstSignSec),
    actualSec: session.actualSec,
    note: session.note,
  };
}

export function matchesSuggestedLog(
  session: Session,
  suggestion: SuggestedLog,
): boolean {
  return (
    session.outcome === suggestion.outcome &&
    suggestion.signs.every(sign => session.signs.includes(sign))
  );
}
