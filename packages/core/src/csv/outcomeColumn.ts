import { OUTCOMES, type Outcome } from '../model/enums';
import { OUTCOME_LABELS } from '../model/labels';
import { normalizeValue, quoteValue, RowError } from './cellText';
import type { CellParser, CsvCell, CsvChoice, RequestAnswer } from './types';
import { matchOutcome } from './vocabulary';

/** Covers a rating from 0 to 10. More distinct values indicate free text. */
const MAX_QUESTION_COUNT = 12;
/** Numbers, grades, emoji and words whose meaning depends on the owner's scale. */
const RATING_PATTERN =
  /^([^a-z]+|[a-z][+-]?|yes|no|true|false|none|low|medium|moderate|high)$/;

const CHOICES: CsvChoice<Outcome | 'skip'>[] = [
  ...OUTCOMES.map(value => ({ value, label: OUTCOME_LABELS[value] })),
  { value: 'skip', label: 'Leave these rows out' },
];

/**
 * Requests the meaning of each rating and of each unknown word that the owner
 * uses systematically. A single unknown word among known ones is a row error.
 */
export function createOutcomeParser(
  cells: readonly CsvCell[],
  requestAnswer: RequestAnswer,
): CellParser<Outcome> {
  const countsByValue = new Map<string, number>();
  for (const { text } of cells) {
    const value = normalizeValue(text);
    countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  const values = Array.from(countsByValue.keys()).filter(Boolean);
  const outcomesByValue = new Map<string, Outcome | 'skip' | undefined>(
    values.map(value => [value, matchOutcome(value)]),
  );
  const unknownValues = values.filter(value => !outcomesByValue.get(value));
  const ambiguousValues = unknownValues.filter(
    value =>
      RATING_PATTERN.test(value) ||
      countsByValue.get(value) !== 1 ||
      (unknownValues.length === values.length && cells.length > 1),
  );
  if (ambiguousValues.length <= MAX_QUESTION_COUNT) {
    ambiguousValues.sort(
      (first, second) => (parseFloat(first) || 0) - (parseFloat(second) || 0),
    );
    for (const value of ambiguousValues) {
      const answer = requestAnswer({
        id: `outcome:${value}`,
        message: `How did it go when you wrote ${quoteValue(value)}?`,
        choices: CHOICES,
      });
      outcomesByValue.set(value, answer);
    }
  }

  return ({ text }) => {
    const outcome = outcomesByValue.get(normalizeValue(text));
    if (outcome === 'skip') {
      throw new RowError(`You chose to leave out ${quoteValue(text)} rows.`);
    }
    if (!outcome) {
      throw new RowError(
        `We can’t tell how it went from ${quoteValue(text)}. Write calm, mild or distressed.`,
      );
    }
    return outcome;
  };
}
