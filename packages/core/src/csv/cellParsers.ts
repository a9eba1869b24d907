import type { SessionType } from '../model/enums';
import {
  MAX_PREDEPARTURE_LEVEL,
  MIN_PREDEPARTURE_LEVEL,
} from '../model/limits';
import { normalizeWords, quoteValue, RowError } from './cellText';
import { matchStartTime } from './dateSyntax';
import type { CellParser, CsvCell, RequestAnswer } from './types';
import { matchSessionType } from './vocabulary';

export function parseStartTimeCell({ text }: CsvCell): string {
  const startTime = matchStartTime(text);
  if (!startTime) {
    throw new RowError(
      `${quoteValue(text)} isn’t a time of day we can read. Write it like 6:30 PM.`,
    );
  }
  return startTime;
}

export function parseTypeCell({ text }: CsvCell): SessionType {
  const type = matchSessionType(text);
  if (!type) {
    throw new RowError(
      `${quoteValue(text)} isn’t a session type we know. Write absence or door practice.`,
    );
  }
  return type;
}

export function parseLevelCell({ text }: CsvCell): number {
  const level = Number(text.replace(/^level/i, ''));
  if (
    !Number.isInteger(level) ||
    level < MIN_PREDEPARTURE_LEVEL ||
    level > MAX_PREDEPARTURE_LEVEL
  ) {
    throw new RowError(
      `${quoteValue(text)} isn’t a door practice level from ${MIN_PREDEPARTURE_LEVEL} to ${MAX_PREDEPARTURE_LEVEL}.`,
    );
  }
  return level;
}

export function createDogNameValidator(
  cells: readonly CsvCell[],
  requestAnswer: RequestAnswer,
): CellParser<void> {
  const names = new Map(cells.map(({ text }) => [normalizeWords(text), text]));
  const selectedName =
    names.size > 1
      ? requestAnswer({
          id: 'dogName',
          message:
            'This file has more than one dog. Whose sessions should we import?',
          choices: Array.from(names, ([value, label]) => ({ value, label })),
        })
      : undefined;
  return ({ text }) => {
    if (selectedName !== undefined && normalizeWords(text) !== selectedName) {
      throw new RowError(`This row is for another dog, ${quoteValue(text)}.`);
    }
  };
}
