import {
  computeTotals,
  findBestTime,
  formatCount,
  formatDuration,
  formatList,
  getPlanTarget,
  isLoggedSession,
  replayHistory,
  type LoggedSession,
} from '@doorstep/core';
import type { CoachContext } from '../context';
import type { Period } from '../query/periods';
import { matchesWords } from '../query/text';
import type { Query } from '../query/types';
import type { Facts } from './types';
import {
  describeSession,
  formatCalendarDate,
  formatCalmShare,
  formatDay,
  formatOptionalDuration,
  formatTarget,
  quoteNote,
} from './formatters';

const MAX_LISTED_ABSENCE_COUNT = 3;
const FIRST_SESSION_PATTERN = /(first|1st) (ever )?(session|day|absence)/;
const HARD_SESSION_PATTERN =
  /(bad|hard|rough|worst) (session|day|one)|last (setback|struggle|bark|get upset)|went wrong/;

/** Returns the session that `query` refers to, which is the latest unless it names another. */
export function findAskedSession(
  { sessions, countedSessions }: CoachContext,
  { sessionId, period, text }: Query,
): LoggedSession | undefined {
  if (sessionId) {
    return sessions.filter(isLoggedSession).find(({ id }) => id === sessionId);
  }
  if (period) {
    return countedSessions.find(
      ({ date }) => date === period.firstDate && date === period.lastDate,
    );
  }
  if (matchesWords(FIRST_SESSION_PATTERN, text)) {
    return countedSessions[0];
  }
  const hardSession = matchesWords(HARD_SESSION_PATTERN, text)
    ? countedSessions.findLast(({ outcome }) => outcome !== 'calm')
    : undefined;
  return hardSession ?? countedSessions.at(-1);
}

function describePlanEffect(
  session: LoggedSession,
  { dog, countedSessions }: CoachContext,
): string | undefined {
  const nextPlan = replayHistory(dog, countedSessions).find(
    transition => transition.session.id === session.id,
  )?.nextPlan;
  if (!nextPlan) {
    return undefined;
  }
  const nextTarget = formatTarget(getPlanTarget(nextPlan));
  if (nextTarget === formatTarget(session)) {
    return `The plan then stayed at ${nextTarget}.`;
  }
  return session.outcome === 'calm'
    ? `That moved the plan on to ${nextTarget}.`
    : `The plan then stepped back to ${nextTarget}.`;
}

function describeLaterSessions(
  session: LoggedSession,
  { dog, countedSessions, insights }: CoachContext,
): string | undefined {
  const laterSessions = countedSessions.filter(
    ({ date }) => date > session.date,
  );
  if (laterSessions.length === 0) {
    return undefined;
  }
  const isListable =
    laterSessions.length <= MAX_LISTED_ABSENCE_COUNT &&
    laterSessions.every(
      ({ type, outcome }) => type === 'absence' && outcome === 'calm',
    );
  if (isListable) {
    const durations = laterSessions.map(({ actualSec }) =>
      formatDuration(actualSec),
    );
    return `Since then ${dog.name} has stayed calm for ${formatList(durations)}${insights.bestTime?.isNewBest ? ', a new best' : ''}.`;
  }
  const totals = computeTotals(laterSessions);
  return totals.calmCount === 0
    ? `${dog.name} hasn’t had a calm session since.`
    : `${dog.name} has been calm in ${formatCalmShare(totals) ?? 'the one session'} since then.`;
}

function buildPeriodFacts(
  { dog, countedSessions, currentDate }: CoachContext,
  period?: Period,
): Facts {
  const range = period?.firstDate === period?.lastDate ? undefined : period;
  const sessions = countedSessions.filter(
    ({ date }) => range && date >= range.firstDate && date <= range.lastDate,
  );
  const lastSession = sessions.at(-1);
  const hardestSession =
    sessions.findLast(({ outcome }) => outcome === 'distressed') ??
    sessions.findLast(({ outcome }) => outcome === 'mild');
  return {
    askedDay: period && !range && formatDay(period.firstDate, currentDate),
    asksAboutToday: period?.firstDate === currentDate,
    range:
      range &&
      `from ${formatCalendarDate(range.firstDate, currentDate)} to ${formatCalendarDate(range.lastDate, currentDate)}`,
    isPastRange: range && range.lastDate < currentDate,
    rangeSessionCount: lastSession && formatCount(sessions.length, 'session'),
    rangeCalmShare: formatCalmShare(computeTotals(sessions)),
    rangeOnlySession:
      sessions.length === 1 &&
      lastSession &&
      describeSession(lastSession, dog.name, currentDate),
    rangeBest: formatOptionalDuration(findBestTime(sessions)?.durationSec),
    rangeLastTarget: lastSession && formatTarget(lastSession),
    rangeHardSession:
      hardestSession && describeSession(hardestSession, dog.name, currentDate),
  };
}

export function buildSessionFacts(context: CoachContext, query: Query): Facts {
  const { dog, countedSessions, currentDate } = context;
  const session = findAskedSession(context, query);
  const distressedSession = countedSessions.findLast(
    ({ outcome }) => outcome === 'distressed',
  );
  const date = session?.date ?? query.period?.firstDate ?? currentDate;
  const earlierSession = countedSessions.findLast(
    earlier => earlier.date < date,
  );
  return {
    ...buildPeriodFacts(context, query.sessionId ? undefined : query.period),
    hasSessionId: query.sessionId !== undefined,
    session: session && describeSession(session, dog.name, currentDate),
    sessionTarget: session && formatTarget(session),
    sessionNote: quoteNote(session?.note),
    wasSessionHard: session && session.outcome !== 'calm',
    isSessionBest:
      session && session.id === context.insights.bestTime?.session.id,
    sessionEffect: session && describePlanEffect(session, context),
    laterSessions: session && describeLaterSessions(session, context),
    lastStepBack:
      distressedSession &&
      `${describeSession(distressedSession, dog.name, currentDate)} ${describePlanEffect(distressedSession, context)}`,
    earlierSession:
      earlierSession && describeSession(earlierSession, dog.name, currentDate),
  };
}
