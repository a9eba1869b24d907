import {
  addDays,
  computeInsights,
  computePlan,
  computeStreak,
  findCompletedSession,
  getCountedSessions,
  isOpenSession,
  suggestPredepartureLevel,
  suggestTargetDuration,
  type Insights,
  type LocalDate,
  type LoggedSession,
  type PaceSuggestion,
  type Plan,
  type Session,
} from '@doorstep/core';
import type { AccountHistory, StoredMessage, StoredReply } from './types';

const RECENT_SESSION_COUNT = 30;

interface CoachContextInput extends AccountHistory {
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
  /** The session of `currentDate`, while it is running or awaiting its log. */
  openSession?: Session;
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
    openSession: sessions.find(
      session => session.date === currentDate && isOpenSession(session),
    ),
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

/** Returns the context of the owner's other dog `dogId`, with the same conversation. */
export function buildOtherDogContext(
  context: CoachContext,
  dogId?: string,
): CoachContext | undefined {
  const history = context.otherHistories.find(({ dog }) => dog.id === dogId);
  return (
    history && buildCoachContext({ ...context, ...history, otherHistories: [] })
  );
}
