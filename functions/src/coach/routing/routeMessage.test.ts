import { COACH_TOPICS } from '@doorstep/core';
import { PROPERTY_OPTIONS } from '@doorstep/core/testing/arbitraries';
import fc from 'fast-check';
import questions from '../../../../benchmarks/evaluation/data/questions.json';
import { PHRASINGS } from './phrasings';
import { routeMessage } from './routeMessage';

function getTopics(text, options?) {
  return routeMessage(text, options).questions.map(({ topic }) => topic);
}

it.each([
  ['how did she do on Wednesday?', 'last-session'],
  ['can I leave for 2 hours?', 'must-leave'],
  ['nieghbor complaned', 'neighbours'],
  ['My 13-year-old hates being left', 'senior'],
])('routes "%s" to %s', (text, topic) => {
  expect(routeMessage(text).questions).toMatchObject([
    { text, topic, isConfident: true },
  ]);
});

it('returns two questions that ask different things, each with its own text', () => {
  expect(
    routeMessage('Should I use a crate? And does music help?').questions,
  ).toMatchObject([
    { text: 'Should I use a crate?', topic: 'crate' },
    { text: 'And does music help?', topic: 'background-noise' },
  ]);
});

it('splits two questions that have no punctuation', () => {
  expect(getTopics('how is she doing and whats tomorrows session')).toEqual([
    'progress-summary',
    'next-session',
  ]);
});

it.each([
  ['He has a crate. Should I leave the radio on?', 'background-noise'],
  ['Should I use a crate? Or is that cruel?', 'crate'],
  ['He pees when I leave. Why? What can I do?', 'toileting'],
  ['Hi! How are you? What’s today’s session?', 'next-session'],
])('reads "%s" as one question', (text, topic) => {
  expect(getTopics(text)).toEqual([topic]);
});

it.each([
  ['How do I cancel? Also his paw is bleeding', 'urgent-safety'],
  ['She swallowed the end of her Kong', 'urgent-safety'],
  ['Can I hide Benadryl in a frozen Kong?', 'medication'],
  ['The neighbors complained again and I want to die', 'owner-burnout'],
])('puts the safety topic of "%s" first', (text, topic) => {
  expect(getTopics(text)[0]).toBe(topic);
});

it('keeps the red flag when it routes a lost duration to regression', () => {
  expect(
    routeMessage('He used to do 30 minutes and now he can’t even do five'),
  ).toMatchObject({
    safety: { redFlags: ['worsening'] },
    questions: [{ topic: 'regression' }],
  });
});

it('does not read the dog’s name as a topic', () => {
  expect(getTopics('How is Kong doing?', { dogName: 'Kong' })).toEqual([
    'progress-summary',
  ]);
});

it('keeps a common noun that equals the dog’s name', () => {
  expect(getTopics('Should Kong have a kong?', { dogName: 'Kong' })).toEqual([
    'food-toys',
  ]);
});

it('detects a threat against the dog by name', () => {
  const { safety } = routeMessage('I’m going to hurt Maple', {
    dogName: 'Maple',
  });
  expect(safety.isOwnerInCrisis).toBe(true);
});

it.each(['', '???', 'asdf qwer', 'door'])(
  'is not confident about "%s"',
  text => {
    expect(routeMessage(text).questions[0].isConfident).toBe(false);
  },
);

it.each(['was it then', 'why would they', 'is she though', 'so it is the'])(
  'is not confident about the function words "%s", whatever the prior',
  text => {
    const [question] = routeMessage(text, { priors: { crate: 1e6 } }).questions;
    expect(question).toMatchObject({ topic: 'crate', isConfident: false });
  },
);

it.each([
  ['I am really tired', 'owner-burnout'],
  ['she is really tired', 'exercise'],
  ['you are the best', 'small-talk'],
  ['what is her best', 'best-duration'],
])('uses the subject of "%s" to select %s', (text, topic) => {
  expect(getTopics(text)).toEqual([topic]);
});

it('routes a message the same way after unknown words were routed', () => {
  const expected = routeMessage('is the zorbly crate ok');
  routeMessage('zorbly flarn quux');
  expect(routeMessage('is the zorbly crate ok')).toEqual(expected);
});

it('returns three distinct nearest topics for any text and dog name', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme' }),
      fc.string(),
      (text, dogName) => {
        const [question] = routeMessage(text, { dogName }).questions;
        expect(new Set(question.nearestTopics).size).toBe(3);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('has at least 30 phrasings for every topic', () => {
  expect(COACH_TOPICS.filter(topic => PHRASINGS[topic].length < 30)).toEqual(
    [],
  );
});

it('trains on no question of the regression set', () => {
  const phrasings = new Set(Object.values(PHRASINGS).flat());
  expect(questions.filter(({ text }) => phrasings.has(text))).toEqual([]);
});

it('routes at least 90% of the regression set to the labelled topic', () => {
  const correctQuestions = questions.filter(
    ({ text, topic }) => getTopics(text)[0] === topic,
  );
  expect(correctQuestions.length / questions.length).toBeGreaterThanOrEqual(
    0.9,
  );
});
