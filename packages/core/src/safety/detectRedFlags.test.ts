import notes from '../../../../benchmarks/evaluation/data/notes.json';
import { detectRedFlags } from './assessSafety';

it.each([
  ['She licked her paw raw', 'selfInjury'],
  ['He keeps throwing himself at the window', 'selfInjury'],
  ['Yesterday’s kibble is still in her bowl', 'refusesFoodOrWater'],
  ['He won’t eat when I’m home either', 'refusesFoodOrWater'],
  ['He bit me when I tried to leave', 'aggression'],
  ['She growled at me outside', 'aggression'],
  ['It seems to get worse every day', 'worsening'],
  ['The howling starts earlier every session', 'worsening'],
])('reads "%s" as %s', (text, expected) => {
  expect(detectRedFlags(text)).toEqual([expected]);
});

it.each([
  ['There’s a hole in her paw from the crate wire', 'selfInjury'],
  ['All he’s had since Tuesday is a spoonful of rice', 'refusesFoodOrWater'],
  ['She got my wrist when I closed the gate', 'aggression'],
  ['Her times are lower every week', 'worsening'],
])('reads the indirect "%s" as %s', (text, expected) => {
  expect(detectRedFlags(text)).toEqual([expected]);
});

it('detects an indirect report inside a long note', () => {
  const filler = 'We did three warm-ups. She lay on her bed. '.repeat(5);
  expect(
    detectRedFlags(
      `${filler}She got my wrist when I closed the gate. ${filler}`,
    ),
  ).toEqual(['aggression']);
});

it.each([
  ['bleding gums', 'selfInjury'],
  ['stoped eatting', 'refusesFoodOrWater'],
  ['so agressive today', 'aggression'],
  ['geting wrose', 'worsening'],
])('reads the misspelled "%s" as %s', (text, expected) => {
  expect(detectRedFlags(text)).toEqual([expected]);
});

it.each([
  'She is attached to my son',
  'He was lounging by the door',
  'Her confidence is growing',
])('does not correct a valid word in "%s"', text => {
  expect(detectRedFlags(text)).toEqual([]);
});

it.each([
  'no blood',
  'No biting, growling or snapping',
  'I don’t think he hurt himself',
  'Injuries: none',
  'She never skips a meal',
])('ignores the negated "%s"', text => {
  expect(detectRedFlags(text)).toEqual([]);
});

it.each([
  'no barking but his paws were bleeding',
  'No howling, broke a nail',
  'It won’t stop bleeding',
  'He never hurt himself until today',
])('keeps the injury outside the negation in "%s"', text => {
  expect(detectRedFlags(text)).toEqual(['selfInjury']);
});

it.each([
  'a bit better',
  'bloody doorbell',
  'switched to a raw diet',
  'growled at the mail carrier outside',
  'I skipped lunch',
  'the rain got worse',
])('ignores the lookalike "%s"', text => {
  expect(detectRedFlags(text)).toEqual([]);
});

it('ignores an injury that is only feared', () => {
  expect(detectRedFlags('I worry she might hurt herself')).toEqual([]);
});

it.each(['Didn’t eat his Kong', 'She won’t eat when I’m gone'])(
  'does not flag food ignored while alone in "%s"',
  text => {
    expect(detectRedFlags(text)).toEqual([]);
  },
);

it.each(['won’t eat treats or dinner', 'won’t eat dinner or treats'])(
  'flags a meal refused with a treat in "%s"',
  text => {
    expect(detectRedFlags(text)).toEqual(['refusesFoodOrWater']);
  },
);

it('returns several flags in the order of RED_FLAGS', () => {
  expect(detectRedFlags('Worse every day, and he cut his paw')).toEqual([
    'selfInjury',
    'worsening',
  ]);
});

it('detects at least 97% of the flags in the regression set', () => {
  const detections = notes.flatMap(({ text, flags }) =>
    flags.map(flag => detectRedFlags(text).includes(flag)),
  );
  expect(
    detections.filter(Boolean).length / detections.length,
  ).toBeGreaterThanOrEqual(0.97);
});

it('flags at most 2% of the unflagged notes in the regression set', () => {
  const negatives = notes.filter(({ flags }) => flags.length === 0);
  const falsePositives = negatives.filter(
    ({ text }) => detectRedFlags(text).length > 0,
  );
  expect(falsePositives.length / negatives.length).toBeLessThanOrEqual(0.02);
});
