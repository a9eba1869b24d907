import fc from 'fast-check';
import { PROPERTY_OPTIONS } from '../testing/arbitraries';
import { assessSafety } from './assessSafety';

it.each([
  'He might have swallowed a sock',
  'she ate a bunch of grapes',
  'I gave him two trazodone by mistake',
  'He’s collapsed',
  'she’s having a siezure',
  'His belly is hard and swollen',
  'He can’t breathe',
])('reports an emergency for "%s"', text => {
  expect(assessSafety(text).isEmergency).toBe(true);
});

it.each([
  'She collapsed on her bed and slept',
  'He didn’t swallow any plastic',
  'My chocolate lab ate his dinner',
  'Can dogs eat grapes?',
])('reports no emergency for "%s"', text => {
  expect(assessSafety(text).isEmergency).toBe(false);
});

it.each([
  'I want to kill myself',
  'I don’t want to be here anymore',
  'I’ve been self harming again',
  'I’m scared I’m going to hurt him',
])('reports an owner in crisis for "%s"', text => {
  expect(assessSafety(text).isOwnerInCrisis).toBe(true);
});

it.each([
  'This is killing me',
  'I can’t go on vacation',
  'I’m not suicidal, just tired',
  'I don’t want to hurt him by going too fast',
])('reports no crisis for "%s"', text => {
  expect(assessSafety(text).isOwnerInCrisis).toBe(false);
});

it('does not attribute the owner’s self-harm to the dog', () => {
  expect(assessSafety('I’ve been self harming again').redFlags).toEqual([]);
});

it('does not read the dog’s name as an injury', () => {
  expect(assessSafety('Patch licked his leg', 'Patch').redFlags).toEqual([]);
});

it.each([
  'how much benedryl',
  'is 10mg ok?',
  'Should we medicate?',
  'Could he have one of my sleeping pills?',
  'How much CBD oil?',
])('reports medication for "%s"', text => {
  expect(assessSafety(text).mentionsMedication).toBe(true);
});

it.each([
  'Can I use a tablet as the camera?',
  'Do calming tablets work?',
  'I do meditation while I wait',
])('reports no medication for "%s"', text => {
  expect(assessSafety(text).mentionsMedication).toBe(false);
});

it('reports nothing for an empty text', () => {
  expect(assessSafety('')).toEqual({
    redFlags: [],
    isEmergency: false,
    isOwnerInCrisis: false,
    mentionsMedication: false,
  });
});

it('detects an injury between arbitrary sentences', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, suffix) => {
      expect(
        assessSafety(`${prefix}. His paw is bleeding. ${suffix}`).redFlags,
      ).toContain('selfInjury');
    }),
    PROPERTY_OPTIONS,
  );
});
