const KEYWORDS = `
  bleeding blood bloody injured injury injuries wound himself herself themselves
  broken cracked chipped ripped swollen limping teeth tooth mouth chewed chewing
  licking licked scratched scratching scraped rubbed
  eating eaten drink drinking refuses refused refusing stopped touched touching
  breakfast dinner kibble water appetite barely hardly doesnt didnt hasnt wouldnt
  aggressive aggression aggressively growled growling growls snarled snarling
  snapped lunged lunging attacked attacking biting nipped
  worse worsening getting deteriorating deteriorated escalating downhill backwards
  swallowed collapsed seizure unconscious unresponsive breathing vomiting bloated
  chocolate raisins xylitol antifreeze poison poisoned overdose suicide suicidal
  medication medicine prescription prescribed dosage sedative antidepressants
  tranquilizer fluoxetine prozac trazodone gabapentin clomipramine clomicalm
  benadryl xanax alprazolam diazepam valium sertraline clonidine acepromazine
  melatonin ibuprofen paracetamol tylenol aspirin`
  .trim()
  .split(/\s+/);

/** Valid words that are one edit from a keyword. */
const VALID_WORDS = new Set(
  `aspiring attached attaching attacker backyards baiting bleated blending
  boated breaching breeding broke chapped chopped chowed chowing crackled
  diner drank drunk growing growly grows gutting hardy injure injures lacked
  lacking liked liking locked locking longed longing lounged lounging lucked
  lumping mediation meditation moth mouthy napped overdoes overdone rapped
  reused reuses reusing ribbed rippled robbed sapped scrapped snared snipped
  stepped teethe toot waiter watery wore worsen`.split(/\s+/),
);

/** Frequent misspellings that isTypoOf does not cover. */
const MISSPELLINGS = new Map(
  Object.entries({
    agresive: 'aggressive',
    agresion: 'aggression',
    apatite: 'appetite',
    ingured: 'injured',
    blud: 'blood',
    siezer: 'seizure',
    trazadon: 'trazodone',
    wnot: 'wont',
    zanax: 'xanax',
  }),
);

const MIN_WORD_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 8;
const INFLECTION = /[sd]$/;
const VOWEL_PAIR = /^[aeiouy]{2}$/;

/**
 * True when `word` is `keyword` with one letter added, dropped or transposed,
 * or one vowel replaced (any letter in a long word). The first letter must match.
 */
export function isTypoOf(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 1) {
    return false;
  }
  let index = 1;
  while (index < word.length && word[index] === keyword[index]) {
    index += 1;
  }
  const actual = word.slice(index);
  const expected = keyword.slice(index);
  if (actual.length !== expected.length) {
    return actual.slice(1) === expected || actual === expected.slice(1);
  }
  if (actual.slice(1) === expected.slice(1)) {
    return (
      word.length >= MIN_LONG_WORD_LENGTH ||
      VOWEL_PAIR.test(actual.charAt(0) + expected.charAt(0))
    );
  }
  return actual.charAt(1) + actual.charAt(0) + actual.slice(2) === expected;
}

const KEYWORDS_BY_INITIAL = new Map<string, string[]>();
for (const keyword of KEYWORDS) {
  const initial = keyword.charAt(0);
  KEYWORDS_BY_INITIAL.set(initial, [
    ...(KEYWORDS_BY_INITIAL.get(initial) ?? []),
    keyword,
  ]);
}

function isInflectionOf(word: string, keyword: string): boolean {
  return word.replace(INFLECTION, '') === keyword.replace(INFLECTION, '');
}

/** Returns the safety keyword that `word` misspells, or `word` itself. */
export function correctSpelling(word: string): string {
  const keywords = KEYWORDS_BY_INITIAL.get(word.charAt(0)) ?? [];
  if (
    word.length < MIN_WORD_LENGTH ||
    VALID_WORDS.has(word) ||
    keywords.includes(word)
  ) {
    return word;
  }
  const correction = keywords.find(
    keyword => isTypoOf(word, keyword) && !isInflectionOf(word, keyword),
  );
  return correction ?? MISSPELLINGS.get(word) ?? word;
}
