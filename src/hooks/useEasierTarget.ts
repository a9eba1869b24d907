import {
  describeLevelSuggestion,
  describePaceSuggestion,
  suggestPredepartureLevel,
  suggestTargetDuration,
  type Dog,
  type LocalDate,
  type Session,
  type SessionTarget,
} from '@doorstep/core';
import { useMemo } from 'react';
import { memoizeLastCall } from './memoizeLastCall';
import { useSessions } from './useRecords';

export interface EasierTarget {
  target: SessionTarget;
  reason: string;
}

export function findEasierTarget(
  dog: Dog,
  sessions: readonly Session[],
  date: LocalDate,
): EasierTarget | undefined {
  const suggestion = suggestTargetDuration(dog, sessions, date);
  if (suggestion) {
    return {
      target: { type: 'absence', plannedSec: suggestion.targetSec },
      reason: describePaceSuggestion(suggestion, dog.name),
    };
  }
  const predepartureLevel = suggestPredepartureLevel(dog, sessions);
  if (predepartureLevel !== null) {
    return {
      target: { type: 'predeparture', plannedSec: 0, predepartureLevel },
      reason: describeLevelSuggestion(predepartureLevel, dog.name),
    };
  }
  return undefined;
}

const selectEasierTarget = memoizeLastCall(findEasierTarget);

/** Returns the coach's alternative to the plan's target for a session on `date`. */
export function useEasierTarget(
  dog: Dog,
  date: LocalDate,
): EasierTarget | undefined {
  const sessions = useSessions(dog.id);
  return useMemo(
    () => selectEasierTarget(dog, sessions, date),
    [dog, sessions, date],
  );
}
