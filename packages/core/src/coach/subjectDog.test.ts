import { assessSafety } from '../safety';
import { buildDog } from '../testing';
import { findSubjectDog } from './subjectDog';

jest.mock('../safety', () => {
  const safety = jest.requireActual('../safety');
  return { ...safety, assessSafety: jest.fn(safety.assessSafety) };
});

const DOGS = ['Maple', 'Luna', 'Biscuit', 'Max', 'Zoë'].map(name =>
  buildDog({ id: name, name }),
);

it.each([
  ['should i crate luna', 'Luna'],
  ['whats lunas record', 'Luna'],
  ['How is Zoë doing?', 'Zoë'],
  ['Can I leave Max for an hour?', 'Max'],
  ['how is biscuit doing', 'Biscuit'],
  ['max just swallowed a sock', 'Max'],
  ['Is Luna ahead of Maple?', 'Luna'],
  ['Maple is fine but Luna swallowed a sock', 'Luna'],
  ['Maple is fine. I’m going to hurt Luna', 'Luna'],
  ['Luna seems off. She swallowed a sock.', 'Luna'],
])('reads the subject of "%s" as %s', (text, expectedName) => {
  expect(findSubjectDog(text, DOGS).name).toBe(expectedName);
});

it.each([
  'Should I leave a biscuit?',
  'Max time alone?',
  'I feel like a lunatic',
  'She bit Luna',
])('finds no named subject in "%s"', text => {
  expect(findSubjectDog(text, DOGS)).toBeUndefined();
});

it('returns a sole dog without running the safety rules', () => {
  const [dog] = DOGS;
  assessSafety.mockClear();
  expect(findSubjectDog('Maple swallowed a sock', [dog])).toBe(dog);
  expect(assessSafety).not.toHaveBeenCalled();
});
