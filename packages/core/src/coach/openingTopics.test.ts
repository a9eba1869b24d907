import fc from 'fast-check';
import { buildDog, buildHistory } from '../testing';
import {
  dogArbitrary,
  historyArbitrary,
  PROPERTY_OPTIONS,
} from '../testing/arbitraries';
import { chooseOpeningTopics } from './openingTopics';
import {
  buildProgress,
  CURRENT_DATE,
  simulateProgress,
} from './testing/buildProgress';

it.each([
  ['how-it-works', 'no sessions', buildProgress(buildDog())],
  [
    'professional-help',
    'a red flag from setup',
    buildProgress(buildDog({ redFlags: ['selfInjury'] })),
  ],
  [
    'professional-help',
    'a paused plan',
    simulateProgress(Array(3).fill('distressed')),
  ],
  [
    'regression',
    'a distressed last session',
    simulateProgress(['calm', 'distressed']),
  ],
  ['last-session', 'a mild last session', simulateProgress(['calm', 'mild'])],
  [
    'missed-days',
    'no session this week',
    simulateProgress(['calm'], '2026-04-20'),
  ],
  [
    'plateau',
    'an unchanged calm time',
    buildProgress(
      buildDog(),
      buildHistory(Array(8).fill('calm'), '2026-04-23'),
    ),
  ],
])('starts with %s for %s', (expectedTopic, _description, progress) => {
  expect(chooseOpeningTopics(progress, CURRENT_DATE)[0]).toBe(expectedTopic);
});

it.each([
  ['puppy', { ageBand: 'puppy' }],
  ['senior', { ageBand: 'senior' }],
  ['new-rescue', { isRescue: true, adoptedOn: '2026-04-10' }],
  ['departure-cues', { onsetTiming: 'departureCues' }],
])('offers %s for %j', (expectedTopic, profile) => {
  expect(
    chooseOpeningTopics(buildProgress(buildDog(profile)), CURRENT_DATE),
  ).toContain(expectedTopic);
});

it('offers a forecast once the history supports one', () => {
  expect(
    chooseOpeningTopics(simulateProgress(Array(12).fill('calm')), CURRENT_DATE),
  ).toContain('forecast');
});

it('offers no forecast for a short history', () => {
  expect(
    chooseOpeningTopics(simulateProgress(Array(3).fill('calm')), CURRENT_DATE),
  ).not.toContain('forecast');
});

it('returns four distinct topics for any history', () => {
  fc.assert(
    fc.property(dogArbitrary, historyArbitrary, (dog, sessions) => {
      const topics = chooseOpeningTopics(
        buildProgress(dog, sessions),
        CURRENT_DATE,
      );
      expect(new Set(topics).size).toBe(4);
    }),
    PROPERTY_OPTIONS,
  );
});
