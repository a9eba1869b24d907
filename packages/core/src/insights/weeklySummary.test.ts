import {
  computeInsightsAfter,
  DOOR_ENTRIES,
} from './testing/computeInsightsAfter';
import { describeWeeklySummary } from './weeklySummary';

describe('weekly summary', () => {
  it.each([
    [
      '6 of 7 sessions were calm, and Maple’s calm time grew from 100 s to 3 min 21 s.',
      [87, 100, 115, 132, 152, { plannedSec: 175, outcome: 'mild' }, 175, 201],
      0,
    ],
    [
      '5 of 5 sessions were calm, and Maple moved up from level 1 to level 3 of door practice.',
      DOOR_ENTRIES,
      0,
    ],
    ['Maple was calm in 1 of 2 sessions this week.', ['calm', 'mild'], 0],
    ['Maple had one session this week, with mild signs.', ['mild'], 0],
    [
      'No sessions this week. One short, easy session gets Maple going again.',
      ['calm'],
      7,
    ],
    [
      'After Maple’s first session, you’ll see how the week is going here.',
      [],
      0,
    ],
  ])('reads "%s"', (expectedText, entries, restDayCount) => {
    const { weeklySummary } = computeInsightsAfter(entries, { restDayCount });
    expect(
      describeWeeklySummary(weeklySummary, 'Maple').replace(/\s/g, ' '),
    ).toBe(expectedText);
  });
});
