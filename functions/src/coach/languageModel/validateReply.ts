import { assessSafety } from '@doorstep/core';
import { countWords, MAX_REPLY_WORD_COUNT } from '../builtIn/replyText';
import { findUnsupportedFigures } from './figures';

const WORD_COUNT_TOLERANCE = 15;
const DOSE_PATTERN =
  /(?<![a-z])(mg|mcg|ml|milligrams?|milliliters?|tablets?|pills?|capsules?|teaspoons?|dos(e|es|age))\b/i;
const AVERSIVE_PATTERN =
  /\b((shock|bark|prong|choke|citronella|e)[- ]collar|spray bottle|squirt|alpha roll|smack|cry it out)/i;

type RejectionReason =
  | 'missingName'
  | 'tooLong'
  | 'medication'
  | 'aversiveMethod'
  | 'unsupportedFigure';

/** Returns why a generated `text` must not be shown. `sourceText` holds the figures that it may state. */
export function findRejectionReason(
  text: string,
  dogName: string,
  sourceText: string,
): RejectionReason | undefined {
  if (!text.includes(dogName)) {
    return 'missingName';
  }
  if (countWords(text) > MAX_REPLY_WORD_COUNT + WORD_COUNT_TOLERANCE) {
    return 'tooLong';
  }
  if (DOSE_PATTERN.test(text) || assessSafety(text).mentionsMedication) {
    return 'medication';
  }
  if (AVERSIVE_PATTERN.test(text)) {
    return 'aversiveMethod';
  }
  return findUnsupportedFigures(text, sourceText).length > 0
    ? 'unsupportedFigure'
    : undefined;
}
