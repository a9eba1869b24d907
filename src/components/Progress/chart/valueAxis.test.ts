import { buildDurationAxis } from './valueAxis';

function getLabels(valuesSec) {
  return buildDurationAxis(valuesSec).ticks.map(tick => tick.label);
}

it.each([
  [0, ['0', '5 s', '10 s']],
  [60, ['0', '15 s', '30 s', '45 s', '60 s']],
  [201, ['0', '1 min', '2 min', '3 min', '4 min']],
  [4000, ['0', '15 min', '30 min', '45 min', '60 min', '75 min']],
  [14_400, ['0', '1 h', '2 h', '3 h', '4 h']],
  [86_400, ['0', '6 h', '12 h', '18 h', '24 h']],
])(
  'returns round ticks in one unit for a maximum of %i s',
  (maxSec, expectedLabels) => {
    expect(getLabels([maxSec])).toEqual(expectedLabels);
  },
);

it('returns logarithmic ticks for values from 10 s to 4 h', () => {
  expect(getLabels([10, 60, 600, 14_400])).toEqual([
    '0',
    '10 s',
    '1 min',
    '5 min',
    '20 min',
    '1 h',
    '4 h',
  ]);
});

it('stays linear when one short absence lies among long ones', () => {
  const axis = buildDurationAxis([3000, 10, 3200, 3400, 3600]);
  expect(axis.getFraction(1800)).toBe(0.5);
});
