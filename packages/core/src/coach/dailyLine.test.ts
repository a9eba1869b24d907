import fc from 'fast-check';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { buildDog, buildHistory } from '../testing/builders';
import { addDays } from '../time/localDate';
import { chooseDailyLine } from './dailyLine';
import {
  buildProgress,
  CURRENT_DATE,
  simulateProgress,
} from './testing/buildProgress';

const progressArbitrary = fc
  .tuple(dogArbitrary, historyArbitrary)
  .map(([dog, sessions]) => buildProgress(dog, sessions));

function getWeekTexts(progress) {
  const firstDate = progress.insights.latestSession?.date ?? CURRENT_DATE;
  return Array.from(
    { length: 7 },
    (_, dayIndex) =>
      chooseDailyLine(progress, addDays(firstDate, dayIndex)).text,
  );
}

it('states the growth in calm time', () => {
  const texts = getWeekTexts(simulateProgress(Array(3).fill('calm')));
  expect(texts.join()).toMatch(/grown from 60\ss to 79\ss/);
});

it('states how long the last recovery took', () => {
  const texts = getWeekTexts(
    simulateProgress(['calm', 'distressed', 'calm', 'calm', 'calm']),
  );
  expect(texts.join()).toMatch(/back at 60\ss within 3 days/);
});

it('suggests a rest day after six sessions in a week', () => {
  const texts = getWeekTexts(simulateProgress(Array(6).fill('calm')));
  expect(texts.join()).toContain('6 of the last 7 days');
});

it.each([
  [4, true],
  [5, false],
])(
  'after %i sessions without a recurring sign, mentions it: %s',
  (calmCount, isMentioned) => {
    const sessions = buildHistory([
      ...Array(3).fill({ signs: ['whine'] }),
      ...Array(calmCount).fill('calm'),
    ]);
    const texts = getWeekTexts(buildProgress(buildDog(), sessions));
    expect(texts.join().includes('Whining')).toBe(isMentioned);
  },
);

it('acknowledges a break of seven days', () => {
  expect(
    chooseDailyLine(simulateProgress(['calm']), addDays(CURRENT_DATE, 7)).title,
  ).toBe('Welcome back');
});

it('does not state growth while vet advice is shown', () => {
  const progress = simulateProgress([
    ...Array(15).fill('calm'),
    ...Array(3).fill('distressed'),
  ]);
  expect(getWeekTexts(progress).join()).not.toContain('grown');
});

it('differs from the previous day’s line for any history', () => {
  fc.assert(
    fc.property(progressArbitrary, progress => {
      getWeekTexts(progress).forEach((text, index, texts) =>
        expect(text).not.toBe(texts[index - 1]),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

it('names the dog for any history', () => {
  fc.assert(
    fc.property(progressArbitrary, progress => {
      getWeekTexts(progress).forEach(text => expect(text).toContain('Maple'));
    }),
    PROPERTY_OPTIONS,
  );
});
