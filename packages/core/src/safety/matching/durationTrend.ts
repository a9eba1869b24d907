import { matchDurationUnit, SECONDS_PER_UNIT } from '../../csv/durationSyntax';
import { NUMBERS_BY_WORD } from './numberWords';

export type DurationTrend = 'rising' | 'dipping' | 'falling';

interface Quantity {
  amount: number;
  unitSec: number | undefined;
}

const AMOUNTS_BY_WORD = new Map(Object.entries(NUMBERS_BY_WORD));
const ARTICLE = /^an?$/;
/** A number before one of these is not a duration: "two weeks ago". */
const COUNTED_NOUN =
  /^((day|night|week|month|year|time|session|rep|level|meal|dog)s?|warm|bad|good|calm|of|before|am|pm|kg|lbs?)$/;
/** A number after one of these is not a duration: "level 3", "the long one". */
const LABEL_WORD =
  /^(level|week|day|rep|step|the|each|every|long|last|square|for)$/;
const MAX_FALLING_RATIO = 0.5;

/** True for the 20 of "3 min 20 s", which is too small a part to change a trend. */
function isRemainder(tokens: readonly string[], index: number): boolean {
  const previousUnit = matchDurationUnit(tokens[index - 1] ?? '');
  return (
    previousUnit !== undefined &&
    previousUnit !== matchDurationUnit(tokens[index + 1] ?? '')
  );
}

/** Replaces number words with digits, and "twenty five" with "25". */
function convertNumberWords(tokens: readonly string[]): string[] {
  return tokens.flatMap((token, index) => {
    const amount = AMOUNTS_BY_WORD.get(token);
    if (amount === undefined) {
      return token;
    }
    return AMOUNTS_BY_WORD.has(tokens[index - 1] ?? '')
      ? []
      : String(amount + (AMOUNTS_BY_WORD.get(tokens[index + 1] ?? '') ?? 0));
  });
}

function listQuantities(tokens: readonly string[]): Quantity[] {
  return tokens.flatMap((token, index) => {
    const previousToken = tokens[index - 1] ?? '';
    const nextToken = tokens[index + 1] ?? '';
    const isArticle = ARTICLE.test(token);
    const amount = isArticle ? 1 : Number(token);
    if (Number.isNaN(amount) || isRemainder(tokens, index)) {
      return [];
    }
    const unit = matchDurationUnit(nextToken);
    if (unit) {
      return {
        amount: previousToken === 'half' ? amount / 2 : amount,
        unitSec: SECONDS_PER_UNIT[unit],
      };
    }
    return isArticle ||
      COUNTED_NOUN.test(nextToken) ||
      LABEL_WORD.test(previousToken)
      ? []
      : { amount, unitSec: undefined };
  });
}

/**
 * Compares the last duration in `tokens` with the first. A number without a
 * unit takes the preceding unit, or else the first: "15 min, then 8, then 3".
 */
export function findDurationTrend(
  tokens: readonly string[],
): DurationTrend | undefined {
  const quantities = listQuantities(convertNumberWords(tokens));
  const units = quantities.flatMap(({ unitSec }) => unitSec ?? []);
  const first = quantities.shift();
  const last = quantities.pop();
  if (!first || !last) {
    return undefined;
  }
  const firstSec = first.amount * (units[0] ?? 1);
  const lastSec = last.amount * (units.pop() ?? 1);
  if (lastSec >= firstSec) {
    return lastSec > firstSec ? 'rising' : undefined;
  }
  return lastSec <= firstSec * MAX_FALLING_RATIO ? 'falling' : 'dipping';
}
