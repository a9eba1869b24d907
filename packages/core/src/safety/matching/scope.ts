import { CLAUSE_BREAK, SENTENCE_BREAK } from './tokenize';
import type { Match } from './types';

function createWordSet(words: string): Set<string> {
  return new Set(words.split(/\s+/));
}

const NEGATIONS = createWordSet(`no not never without zero neither nor nothing
  none didnt doesnt dont hasnt havent hadnt isnt wasnt werent arent wont wouldnt`);

const HYPOTHETICAL_MARKERS = createWordSet(
  `might could may prevent avoid risk case used`,
);
const FUTURE_MARKERS = createWordSet(
  'will would hell shell hed theyll going gonna',
);
const WORRY_WORDS = createWordSet(
  'worried worry scared afraid terrified concerned fear nervous',
);

/** Words that a marker’s scope passes over: "never seen any signs of blood". */
const TRANSPARENT_WORDS = createWordSet(`a an any the his her their him them it
  be been being get gets getting got gotten going gone become to of at all in
  ever even once really actually exactly remotely that sign signs trace hint drop
  evidence history see seen saw show shows shown showed showing notice noticed
  find found try tried tries seem seems seemed look looks like think say had
  more longer further new other actual visible obvious real single`);

/** Words that start a new statement. "Won’t stop bleeding" affirms the bleeding. */
const SCOPE_TERMINATORS =
  createWordSet(`${SENTENCE_BREAK} and but though although
  however yet so then now just only except apart until till because when while
  after since why how what if stop stopped stopping quit believe sure this such`);

const SUBJECT_PRONOUNS = createWordSet('he she they hes shes theyre i im we');

/** "He never growled until today" reports that he did. */
const NEGATION_REVERSALS =
  /^(\w+ ){0,4}(until|till|before (today|this|now|yesterday)|like this|before (, )?but)\b/;
const TRAILING_DENIALS =
  /^([,.] )?(none|nope|(has |is |was )?(not|never|isnt|wasnt) (been )?an? (issue|problem|concern))\b/;

const MAX_SCOPE_LENGTH = 12;
const LOOKAHEAD_LENGTH = 8;
const LIST_ITEM_LENGTH = 3;

function getFollowingText(tokens: string[], match: Match): string {
  return tokens.slice(match.end, match.end + LOOKAHEAD_LENGTH).join(' ');
}

/** True for the second and third items of "no cuts, scrapes or blood". */
function isListItem(tokens: string[], match: Match): boolean {
  return (
    tokens.slice(Math.max(0, match.start - 2), match.start).includes('or') ||
    /^(, \w+ ){0,2}(, )?n?or\b/.test(getFollowingText(tokens, match))
  );
}

/** Returns the preceding words that can qualify `match`, nearest first. */
function getScope(tokens: string[], match: Match): string[] {
  const scope: string[] = [];
  let remainingWordCount = 1;
  for (
    let index = match.start - 1;
    index >= 0 && remainingWordCount >= 0 && scope.length < MAX_SCOPE_LENGTH;
    index -= 1
  ) {
    const token = tokens[index] ?? '';
    const isNewSubject =
      SUBJECT_PRONOUNS.has(token) &&
      !['think', 'say', 'like', 'case'].includes(tokens[index - 1] ?? '');
    if (
      isNewSubject ||
      SCOPE_TERMINATORS.has(token) ||
      (token === CLAUSE_BREAK && !isListItem(tokens, match))
    ) {
      break;
    }
    scope.push(token);
    if (token === 'or' || token === CLAUSE_BREAK) {
      remainingWordCount = LIST_ITEM_LENGTH;
    } else if (!TRANSPARENT_WORDS.has(token)) {
      remainingWordCount -= 1;
    }
  }
  return scope;
}

function getGapWords(tokens: string[], { termSpans }: Match): string[] {
  return termSpans.flatMap((span, index) =>
    tokens.slice(span.end, termSpans[index + 1]?.start ?? span.end),
  );
}

export function isNegated(tokens: string[], match: Match): boolean {
  return [...getScope(tokens, match), ...getGapWords(tokens, match)].some(
    word => NEGATIONS.has(word),
  )
    ? !NEGATION_REVERSALS.test(getFollowingText(tokens, match))
    : TRAILING_DENIALS.test(getFollowingText(tokens, match));
}

/** True for "might hurt himself" and "used to growl", but not "might have hurt himself". */
export function isHypothetical(tokens: string[], match: Match): boolean {
  const scope = getScope(tokens, match);
  if (scope.includes('have') || scope.includes('be')) {
    return false;
  }
  const isWorry = tokens
    .slice(Math.max(0, match.start - MAX_SCOPE_LENGTH), match.start)
    .some(word => WORRY_WORDS.has(word));
  return scope.some(
    word =>
      HYPOTHETICAL_MARKERS.has(word) || (isWorry && FUTURE_MARKERS.has(word)),
  );
}
