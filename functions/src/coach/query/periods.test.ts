import { parseDeadline, parsePeriod } from './periods';
import { normalizeText } from './text';

const SATURDAY = '2027-01-09';

describe('parsePeriod', () => {
  it.each([
    ['this morning', '2027-01-09'],
    ['yesterday’s session', '2027-01-08'],
    ['the day before yesterday', '2027-01-07'],
    ['three days ago', '2027-01-06'],
    ['on Wednesday', '2027-01-06'],
    ['last Saturday', '2027-01-02'],
    ['Jan 3', '2027-01-03'],
    ['28th of December', '2026-12-28'],
    ['on 12/30', '2026-12-30'],
    ['on the 20th', '2026-12-20'],
    ['2026-11-02', '2026-11-02'],
  ])('parses "%s" as %s', (text, date) => {
    expect(parsePeriod(normalizeText(text), SATURDAY)).toEqual({
      firstDate: date,
      lastDate: date,
    });
  });

  it.each([
    ['this week', '2027-01-03', '2027-01-09'],
    ['last week', '2026-12-28', '2027-01-03'],
    ['the past two weeks', '2026-12-27', '2027-01-09'],
    ['last month', '2026-12-01', '2026-12-31'],
    ['in November', '2026-11-01', '2026-11-30'],
  ])('parses "%s" as %s to %s', (text, firstDate, lastDate) => {
    expect(parsePeriod(normalizeText(text), SATURDAY)).toEqual({
      firstDate,
      lastDate,
    });
  });

  it.each(['he sat in the sun', 'we’d like to', 'Feb 31', 'next Monday'])(
    'finds no period in "%s"',
    text => {
      expect(parsePeriod(normalizeText(text), SATURDAY)).toBeUndefined();
    },
  );
});

describe('parseDeadline', () => {
  it.each([
    ['in 3 weeks', '2027-01-30'],
    ['by March', '2027-03-01'],
    ['by Jan 5', '2028-01-05'],
    ['by Friday', '2027-01-15'],
  ])('parses "%s" as %s', (text, date) => {
    expect(parseDeadline(normalizeText(text), SATURDAY)).toBe(date);
  });
});
