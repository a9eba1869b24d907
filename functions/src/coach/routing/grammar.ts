export type Subject = 'owner' | 'dog' | 'coach' | 'other';

function parseWordList(text: string): string[] {
  return text.split(/\s+/);
}

const FUNCTION_WORDS = new Set(
  parseWordList(`a an the this that thats these those some any all i im ive id
    ill me my we weve us our you your youre he hes hell they them their it its
    am is are was were be been being do does did doing have has had having get
    gets got getting can could will would should shall may might dont doesnt
    didnt isnt arent wasnt havent hasnt cant wont wouldnt not what whats when
    where why how hows which who and or but so if then than as because of to in
    on at for with from by about up there here just even really very too also
    still yet now actually like bit thing things something anything though`),
);

const LINKING_VERB = /^(stop|keep|start|feel|seem|look)(s|p?ed|ing)?$/;

const SUBJECT_PRONOUNS: readonly [Subject, string][] = [
  ['owner', 'i im ive id'],
  ['dog', 'he hes hed hell dog'],
  ['coach', 'you your youre youve'],
  ['other', 'we weve its thats they theyre'],
];

const SUBJECTS_BY_PRONOUN = new Map(
  SUBJECT_PRONOUNS.flatMap(([subject, pronouns]) =>
    parseWordList(pronouns).map(pronoun => [pronoun, subject] as const),
  ),
);

/** `word` is in the form that `splitWords` returns. */
export function isFunctionWord(word: string): boolean {
  return FUNCTION_WORDS.has(word);
}

/** True for a verb that passes its subject on to the next word, as in "I keep crying". */
export function isLinkingVerb(word: string): boolean {
  return LINKING_VERB.test(word);
}

/** Returns whom `word` names, when it is a subject pronoun. */
export function getSubject(word: string): Subject | undefined {
  return SUBJECTS_BY_PRONOUN.get(word);
}
