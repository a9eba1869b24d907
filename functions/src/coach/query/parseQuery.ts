import type { CoachContext } from '../context';
import type { RoutedQuestion } from '../routing';
import { replaceDogName } from '../routing/replaceDogName';
import type { OwnerMessage } from '../types';
import { estimateActivityDuration, parseDuration } from './durations';
import { findSessionByNote } from './noteSearch';
import { parseDeadline, parsePeriod } from './periods';
import { normalizeText } from './text';
import type { Query } from './types';

/** Rewords a question from an earlier date, since the guidance reads "today" as the current date. */
function replaceStaleDayWords(normalizedText: string): string {
  return normalizedText
    .replace(/\b(today|tonight|this (morning|afternoon|evening))/g, 'that day')
    .replace(/\btomorrow/g, 'today');
}

/** Resolves the sessions, dates and durations in `question`. Dates count from `askedOn`. */
export function parseQuery(
  question: RoutedQuestion,
  { dog, currentDate, countedSessions }: CoachContext,
  { sessionId, askedOn = currentDate }: OwnerMessage,
): Query {
  const text = normalizeText(replaceDogName(question.text, dog.name));
  const statedSec = parseDuration(text);
  const estimatedSec = statedSec ? undefined : estimateActivityDuration(text);
  return {
    topic: question.topic,
    text: askedOn < currentDate ? replaceStaleDayWords(text) : text,
    sessionId: sessionId ?? findSessionByNote(text, countedSessions)?.id,
    period: parsePeriod(text, askedOn),
    deadline: parseDeadline(text, askedOn),
    durationSec: statedSec ?? estimatedSec,
    isDurationEstimated: estimatedSec !== undefined,
  };
}
