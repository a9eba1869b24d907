import {
  addDays,
  computeInsights,
  computePlan,
  computeStreak,
  findCompletedSession,
  getCountedSessions,
  suggestPredepartureLevel,
  suggestTargetDuration,
  type Dog,
  type Insights,
  type LocalDate,
  type LoggedSession,
  type PaceSuggestion,
  type Plan,
  type Session,
} from '@doorstep/core';
import type { StoredMessage, StoredReply } from './types';

const RECENT_SESSION_COUNT = 30;

export interface CoachContextInput {
  dog: Dog;
  /** This dog's sessions, in any order. */
  sessions: readonly Session[];
  /** Oldest first. */
  recentMessages: readonly StoredMessage[];
  currentDate: LocalDate;
  timeZone: string;
}

export interface CoachContext extends CoachContextInput {
  /** Oldest first. */
  countedSessions: LoggedSession[];
  /** The last `RECENT_SESSION_COUNT` of `countedSessions`. */
  recentSessions: LoggedSession[];
  /** The replies in `recentMessages` that were written on `currentDate`. */
  sameDayReplies: StoredReply[];
  plan: Plan;
  /** `currentDate`, or the next day once the daily limit is used. */
  nextSessionDate: LocalDate;
  paceSuggestion?: PaceSuggestion;
  suggestedLevel?: number;
  streakDayCount: number;
  insights: Insights;
}

export function buildCoachContext(input: CoachContextInput): CoachContext {
  const { dog, sessions, currentDate, timeZone } = input;
  const countedSessions = getCountedSessions(sessions);
  const nextSessionDate = findCompletedSession(sessions, currentDate)
    ? addDays(currentDate, 1)
    : currentDate;
  return {
    ...input,
    countedSessions,
    recentSessions: countedSessions.slice(-RECENT_SESSION_COUNT),
    sameDayReplies: input.recentMessages
      .filter(message => message.role === 'coach')
      .filter(reply => reply.state.date === currentDate),
    plan: computePlan(dog, countedSessions),
    nextSessionDate,
    paceSuggestion:
      suggestTargetDuration(dog, countedSessions, nextSessionDate) ?? undefined,
    suggestedLevel: suggestPredepartureLevel(dog, countedSessions) ?? undefined,
    streakDayCount: computeStreak(sessions, currentDate),
    insights: computeInsights(dog, countedSessions, currentDate, { timeZone }),
  };
}
