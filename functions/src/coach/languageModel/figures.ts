import { parseDuration } from '../query/durations';
import { normalizeText, NUMBER_SOURCE, parseNumber } from '../query/text';

const TIME_UNIT = '(?:hours?|hrs?|h|minutes?|mins?|seconds?|secs?|s)';
const QUANTITY = `(?!a second|a few)(?:${NUMBER_SOURCE}) ?${TIME_UNIT}\\b`;
const DURATION = new RegExp(`\\b${QUANTITY}(?: ${QUANTITY})?`, 'g');
const COUNT = new RegExp(
  `\\b(?!an? |one |a few|a couple)(${NUMBER_SOURCE}) ?(%|percent|day|week|month|year|session|absence)|\\d+(?:\\.\\d+)?`,
  'g',
);

/** Returns each figure of `text` in a canonical form, such as "175 s", "3 week" or "19". */
function extractFigures(text: string): string[] {
  const normalizedText = normalizeText(text).replace(
    /(?<=hours?|minutes?) and (?=\d)/g,
    ' ',
  );
  const durations = (normalizedText.match(DURATION) ?? []).map(
    duration => `${parseDuration(duration) ?? 0} s`,
  );
  const counts = [...normalizedText.replace(DURATION, '').matchAll(COUNT)].map(
    ([digits, amount, unit]) =>
      amount
        ? `${parseNumber(amount)} ${unit === 'percent' ? '%' : unit}`
        : digits,
  );
  return [...durations, ...counts];
}

/** Returns the figures of `text` that `sourceText` does not state. */
export function findUnsupportedFigures(
  text: string,
  sourceText: string,
): string[] {
  const supportedFigures = new Set(extractFigures(sourceText));
  return extractFigures(text).filter(figure => !supportedFigures.has(figure));
}
