import type { Dog } from '../model/records';
import { assessSafety } from '../safety';

/** Names that are also ordinary words in an owner's message. */
const AMBIGUOUS_NAME =
  /^(ace|april|baby|biscuit|blue|bones|boss|buddy|chance|chase|chewy|coach|cookie|ginger|happy|honey|hope|june|kong|lucky|mark|max|may|peanut|rover|shadow|spot|storm|summer|sunday|sunny|thunder|tiny|will|winter)$/i;
/** Ends the text before part of a longer word, or before a common noun: "a biscuit". */
const NON_NAME_PREFIX = /(\w|\b(a|an|the|his|her|their|some|any) )$/i;
const WORD_END = /^s?(?!\w)/;
const MID_SENTENCE_PREFIX = /[^.?!\s] +$/;
const SUBJECT_PREFIX =
  /((^|\b(how|why|when) )(is|was|did|does|has|can|will)|^and|\bhow['’]?s|\babout) $/i;
const SUBJECT_SUFFIX =
  /^(['’]s\b| (just |still )?((is|was|has|had|did|does|wo|ca)(n['’]?t)?|ate|bit|keeps|\w+ed)\b)/i;
const PRONOUN = /\b(s?hes?|him|his|her)\b/i;
const CLAUSE_BOUNDARY = /[.?!;\n]| but /;

function isUsedAsName(prefix: string, word: string, suffix: string): boolean {
  if (NON_NAME_PREFIX.test(prefix) || !WORD_END.test(suffix)) {
    return false;
  }
  return (
    !AMBIGUOUS_NAME.test(word) ||
    (MID_SENTENCE_PREFIX.test(prefix) && /^[A-Z][a-z]/.test(word)) ||
    SUBJECT_PREFIX.test(prefix) ||
    SUBJECT_SUFFIX.test(suffix)
  );
}

/** Returns the index at which `text` first names `dog`, or -1. */
export function findNameIndex(text: string, { name }: Dog): number {
  const lowercaseText = text.toLowerCase();
  const lowercaseName = name.toLowerCase();
  let index = lowercaseText.indexOf(lowercaseName);
  while (index >= 0) {
    const endIndex = index + name.length;
    if (
      isUsedAsName(
        text.slice(0, index),
        text.slice(index, endIndex),
        text.slice(endIndex),
      )
    ) {
      break;
    }
    index = lowercaseText.indexOf(lowercaseName, endIndex);
  }
  return index;
}

/** Returns the dog that `text` names first, unless a pronoun precedes the name. */
function findFirstNamedDog(
  text: string,
  dogs: readonly Dog[],
): Dog | undefined {
  const pronounIndex = PRONOUN.exec(text)?.index ?? Infinity;
  const [firstMention] = dogs
    .map(dog => ({ dog, index: findNameIndex(text, dog) }))
    .filter(({ index }) => index >= 0 && index < pronounIndex)
    .sort((first, second) => first.index - second.index);
  return firstMention?.dog;
}

function reportsHarmToNamedDog(clause: string, dogs: readonly Dog[]): boolean {
  const dog = findFirstNamedDog(clause, dogs);
  if (!dog) {
    return false;
  }
  const { isEmergency, isOwnerInCrisis, redFlags } = assessSafety(
    clause,
    dog.name,
  );
  return isEmergency || isOwnerInCrisis || redFlags.length > 0;
}

/**
 * Returns the dog that `text` names as its subject. A clause that reports harm
 * takes precedence. Of two dogs with one name, the earlier in `dogs` is returned.
 * A sole dog is the subject of any text.
 */
export function findSubjectDog(
  text: string,
  dogs: readonly Dog[],
): Dog | undefined {
  if (dogs.length === 1) {
    return dogs[0];
  }
  const harmClause = text
    .split(CLAUSE_BOUNDARY)
    .find(clause => reportsHarmToNamedDog(clause, dogs));
  return findFirstNamedDog(harmClause ?? text, dogs);
}
