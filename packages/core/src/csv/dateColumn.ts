import type { LocalDate } from '../model/records';
import { isLocalDate } from '../time/localDate';
import { quoteValue, RowError } from './cellText';
import {
  DATE_ORDERS,
  describeDateParts,
  joinDateParts,
  matchDate,
  type DateOrder,
  type DateValue,
} from './dateSyntax';
import type { CellParser, CsvCell, HistoryRow, RequestAnswer } from './types';

type DateCell = CsvCell & DateValue;

const YEAR_CHOICE_COUNT = 5;
/** Adjacent rows this many months apart, such as December and January, may differ in year. */
const YEAR_CHANGE_MONTH_COUNT = 6;

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  monthFirst: 'Month first',
  dayFirst: 'Day first',
  yearFirst: 'Year first',
};

function countDistinctDates(
  { candidates }: DateCell,
  orders: readonly DateOrder[],
): number {
  const dates = orders.map(order => {
    const parts = candidates[order];
    return parts && joinDateParts(parts);
  });
  return new Set(dates).size;
}

function resolveDateOrder(
  cells: readonly DateCell[],
  requestAnswer: RequestAnswer,
): DateOrder | undefined {
  const consistentOrders = DATE_ORDERS.filter(order =>
    cells.every(cell => cell.candidates[order]),
  );
  const orders: DateOrder[] =
    consistentOrders.length > 0 ? consistentOrders : ['monthFirst', 'dayFirst'];
  const example = cells.find(cell => countDistinctDates(cell, orders) > 1);
  if (!example) {
    return orders[0];
  }
  return requestAnswer({
    id: 'dateOrder',
    message: `How are dates like ${quoteValue(example.text)} written?`,
    choices: orders.map(order => {
      const parts = example.candidates[order];
      const suffix = parts ? ` (${describeDateParts(parts)})` : '';
      return { value: order, label: DATE_ORDER_LABELS[order] + suffix };
    }),
  });
}

/** Returns years by line, with one question for each sequence of nearby dates. */
function resolveMissingYears(
  cells: readonly DateCell[],
  order: DateOrder,
  currentDate: LocalDate,
  requestAnswer: RequestAnswer,
): Map<number, number> {
  const choices = Array.from({ length: YEAR_CHOICE_COUNT }, (_, index) => {
    const value = String(Number(currentDate.slice(0, 4)) - index);
    return { value, label: value };
  });
  const yearsByLine = new Map<number, number>();
  let previousMonth = Infinity;
  let answer: string | undefined;
  for (const { line, text, candidates } of cells) {
    const parts = candidates[order];
    if (!parts || parts.year !== undefined) {
      continue;
    }
    if (Math.abs(parts.month - previousMonth) >= YEAR_CHANGE_MONTH_COUNT) {
      answer = requestAnswer({
        id: `year:${line}`,
        message: `Which year is ${quoteValue(text)} on line ${line}?`,
        choices,
      });
    }
    previousMonth = parts.month;
    if (answer) {
      yearsByLine.set(line, Number(answer));
    }
  }
  return yearsByLine;
}

export function createDateParser(
  cells: readonly CsvCell[],
  requestAnswer: RequestAnswer,
  currentDate?: LocalDate,
): CellParser<Pick<HistoryRow, 'date' | 'startTime'>> {
  const dateCells = cells.flatMap(cell => {
    const value = matchDate(cell.text);
    return value ? { ...cell, ...value } : [];
  });
  const cellsByLine = new Map(dateCells.map(cell => [cell.line, cell]));
  const order = resolveDateOrder(dateCells, requestAnswer);
  const yearsByLine =
    order && currentDate
      ? resolveMissingYears(dateCells, order, currentDate, requestAnswer)
      : undefined;

  return ({ line, text }) => {
    const cell = cellsByLine.get(line);
    const parts = order && cell?.candidates[order];
    if (!parts) {
      throw new RowError(
        cell
          ? `${quoteValue(text)} has its day and month in a different order from the other dates.`
          : `${quoteValue(text)} isn’t a date we can read. Write it like Nov 16, 2026.`,
      );
    }
    const year = parts.year ?? yearsByLine?.get(line);
    if (year === undefined) {
      throw new RowError(`${quoteValue(text)} needs a year.`);
    }
    const date = joinDateParts({ ...parts, year });
    if (parts.year === undefined && !isLocalDate(date)) {
      throw new RowError(`${quoteValue(text)} isn’t a date in ${year}.`);
    }
    if (currentDate && date > currentDate) {
      throw new RowError(
        `${describeDateParts({ ...parts, year })} is in the future.`,
      );
    }
    return { date, startTime: cell?.startTime };
  };
}
