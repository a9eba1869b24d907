import { SENTENCE_BREAK } from './tokenize';
import type { Span } from './types';

/** Text without punctuation is split at this token count. */
const MAX_SENTENCE_LENGTH = 30;

/** Returns each sentence and each pair of consecutive sentences, so that a long note does not dilute a short report. */
export function listPassages(tokens: readonly string[]): Span[] {
  const sentences: Span[] = [];
  let sentence: Span | undefined;
  tokens.forEach((token, index) => {
    if (token === SENTENCE_BREAK) {
      sentence = undefined;
    } else if (sentence && index - sentence.start < MAX_SENTENCE_LENGTH) {
      sentence.end = index + 1;
    } else {
      sentence = { start: index, end: index + 1 };
      sentences.push(sentence);
    }
  });
  return sentences.flatMap((current, index) => {
    const next = sentences[index + 1];
    return next
      ? [current, { start: current.start, end: next.end }]
      : [current];
  });
}
