import type { Session } from '@doorstep/core';
import { normalizeText } from './text';

const MIN_KEYWORD_LENGTH = 5;
const STOP_WORDS = [
  'first',
  'latest',
  'previous',
  'recent',
  'worst',
  'other',
  'whole',
];
const EVENT_REFERENCE =
  /\bthe ((?:(?!the )[a-z]+ ){1,3})(?:day|session)\b|\bthe (?:day|session|one) (?:with|of|when) ([a-z ]+)/;

/** Returns the latest session whose note matches a phrase such as "the garbage truck day". */
export function findSessionByNote(
  normalizedText: string,
  sessions: readonly Session[],
): Session | undefined {
  const [, precedingWords, followingWords] =
    EVENT_REFERENCE.exec(normalizedText) ?? [];
  const keywords = (precedingWords ?? followingWords ?? '')
    .split(' ')
    .filter(
      word => word.length >= MIN_KEYWORD_LENGTH && !STOP_WORDS.includes(word),
    );
  return sessions.findLast(
    ({ note }) =>
      note && keywords.some(keyword => normalizeText(note).includes(keyword)),
  );
}
