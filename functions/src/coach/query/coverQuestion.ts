import type { CoachContext } from '../context';
import { buildDurationFacts } from '../facts/durationFacts';
import type { Query } from './types';

const ACTION_QUESTION =
  /^((ok(ay)?|so|and|but|well|ugh|oh|no|hm+|great|right)\W+)*(what (do|should|can|am|are) (i|we) (supposed to |meant to |going to |gonna )?do|(now|then) what|what (now|then)|(what are (my|our) |any )?options|(whats )?plan b|any (ideas|suggestions))( (now|then|instead|about (it|that)))?\W*$/;
const COVER_QUERY: Query = {
  topic: 'must-leave',
  text: 'how do i plan cover?',
};

/** Reads "so what do I do?" as a request to plan cover, after a forecast that falls short. */
export function resolveCoverQuestion(
  context: CoachContext,
  { text }: Query,
  previous?: Query,
): Query | undefined {
  if (previous?.topic !== 'forecast' || !ACTION_QUESTION.test(text)) {
    return undefined;
  }
  const facts = buildDurationFacts(context, previous);
  const fallsShort =
    facts.isGoalOutOfReach ||
    facts.isGoalOverLimit ||
    facts.isDeadlineUnlikely ||
    facts.isAskedOverLimit;
  return fallsShort ? COVER_QUERY : undefined;
}
