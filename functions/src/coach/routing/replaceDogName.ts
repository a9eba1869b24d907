/** After one of these, a name is a common noun: "should Kong have a frozen kong?" */
const NOUN_MODIFIERS = 'a|an|the|his|her|their|some|any|of|frozen|stuffed';

function escapeRegExp(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|/]/g, '\\$&');
}

/** Replaces `dogName` with the pronoun that the phrasings use. */
export function replaceDogName(text: string, dogName: string): string {
  const name = escapeRegExp(dogName.trim());
  if (!name) {
    return text;
  }
  const mention = new RegExp(
    `(?<![\\p{L}\\d'’]|\\b(?:${NOUN_MODIFIERS}) )${name}(['’]s)?(?![\\p{L}\\d])`,
    'giu',
  );
  return text.replace(mention, 'he');
}
