import type { CoachContext } from '../context';
import { GUIDANCE } from '../guidance';
import { isFunctionWord } from '../routing/grammar';
import { listContentStems, splitWords } from '../routing/words';
import { matchesWords } from './text';
import type { Query } from './types';

/** How a message relates to the previous reply. */
export interface Continuity {
  /** The query that the previous reply answered. */
  query: Query;
  /** The message's subject is in the previous turn: "would that help?". */
  hasBackReference: boolean;
  /** The message matches the pattern of one of the topic's answers. */
  matchesAnswer: boolean;
  /** The message repeats a content word of the previous reply. */
  repeatsWord: boolean;
  /** The message is too short to state a subject of its own. */
  isFragment: boolean;
}

const MAX_FRAGMENT_WORD_COUNT = 4;

const BACK_REFERENCES = [
  // Later in a message, a pronoun usually refers to the message itself.
  /^(\w+ ){0,3}(that|thats|those|they|theyre|them)\b/,
  /^((and|so|ok) )?(is|isnt|does|will|would|wont|could) it\b( \w+){1,3}\W*$/,
  /^(\w+ ){1,5}(it|one|them|em|that|there)( \w+)?\W*$/,
  /^(but|even|not even|still|only) /,
  / (though|tho|instead|then|too|as well|otherwise|either)\W*$/,
];

/** A function word or a question mark tells a fragment from arbitrary text. */
function isFragment(normalizedText: string): boolean {
  const words = splitWords(normalizedText);
  return (
    words.length <= MAX_FRAGMENT_WORD_COUNT &&
    (words.some(isFunctionWord) || normalizedText.endsWith('?'))
  );
}

/** Returns nothing before the day's first answer, and after an unclear or declined message. */
export function assessContinuity(
  { sameDayReplies }: CoachContext,
  normalizedText: string,
): Continuity | undefined {
  const reply = sameDayReplies.findLast(
    ({ state }) => state.query?.topic !== 'small-talk',
  );
  const query = reply?.state.query;
  if (!reply || !query || query.topic === 'off-topic') {
    return undefined;
  }
  const stems = listContentStems(normalizedText);
  const replyStems = listContentStems(reply.text);
  return {
    query,
    hasBackReference: BACK_REFERENCES.some(pattern =>
      pattern.test(normalizedText),
    ),
    matchesAnswer: Object.values(GUIDANCE[query.topic].answers).some(
      ({ pattern }) => pattern && matchesWords(pattern, normalizedText),
    ),
    repeatsWord: stems.some(stem => replyStems.includes(stem)),
    isFragment: isFragment(normalizedText),
  };
}
