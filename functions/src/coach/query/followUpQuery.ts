import { addDays, countDaysBetween, type CoachTopic } from '@doorstep/core';
import { ELABORATIONS, type Elaboration } from '../guidance/types';
import { MONTH_SOURCE, WEEKDAY_SOURCE } from './calendar';
import { parseDuration } from './durations';
import type { Period } from './periods';
import { NUMBER_SOURCE } from './text';
import type { Query } from './types';

const LEADING_FILLER =
  /^((ok(ay)?|and|but|so|hm+|well|oh|yes|yeah|right|thanks|please|then|sorry) )+/;
const TRAILING_FILLER =
  /( (then|though|tho|please|exactly|instead|now|either))+$/;

const ELABORATION_PATTERNS: Record<Elaboration, readonly RegExp[]> = {
  reason: [
    /^(why( not| so| is that)?|whys that|how come|really|are you sure)$/,
    /^why (does|would) (that|it) (matter|help|work|be|happen)$/,
    /^(seriously|you sure|how so|why does s?he)$/,
    /^(why do you (say|think) (that|so)|how do you know( that)?)$/,
    /^why was (that|it)( one)?( so)? (bad|hard|worse)$/,
    /^why did (that|it) (happen|go wrong)$/,
    /^what (went wrong|(was that|were they) about|caused (it|that))$/,
    /^((can you )?explain( that| why)?|what do you mean)$/,
    /^i dont (understand|get it)$/,
  ],
  fallback: [
    /^(what )?if (that|it|this) (still )?(doesnt|does not|wont)( work| help)?$/,
    /^(what )?if (not|(that|it|this) (fails|goes badly|goes wrong))$/,
    /^(what )?if ((s?hes|were|its) not|(s?he|we) (isnt|arent|doesnt|dont))( ready)?$/,
    /^(what )?if (i|s?he) cant( do (it|that))?$/,
    /^(i |we |ive |weve |have |already )*tried (that|it|this)\b/,
    /^(that|it) (didnt|doesnt|did not|wont) (work|help)$/,
    /^((it )?did nothing|didnt (help|work)|no luck)$/,
    /^(i cant do that|thats not (possible|an option))$/,
  ],
  more: [
    /^(can you )?((tell me|say) more( about (that|it|this))?|elaborate)$/,
    /^(more( details?| info)?|go on|and|what|now what)$/,
    /^(like what|for example|such as|any (other|more) (tips|ideas|advice))$/,
    /^what else( can (i|we) (do|try))?$/,
    /^anything else( (i|we) (can|should) (do|try|know))?$/,
    /^how( do (i|we) do (that|it))?$/,
    /^what (should|do|can) (i|we) do( about (it|that|this)| differently)?$/,
  ],
};

/** Matches a message that consists only of a date or a duration, such as "what about an hour". */
const BARE_REFERENCE = new RegExp(
  `^((what|how) about |its |itd be |like |about )?((${NUMBER_SOURCE}|${MONTH_SOURCE}|${WEEKDAY_SOURCE}|(yester|to)days?|tomorrows?|(day|week|month|hour|hr|minute|min|second|sec)s?|weekend|night|morning|the|on|in|by|for|of|just|only|maybe|even|last|next|this|that|one|half|and|ago|before|after|st|nd|rd|th|[hms])( |$|(?<=\\d)))+$`,
);
const WHEN_QUESTION =
  /^(when( (can|could|will) (i|we|s?he)( be (able to|ready))?)?|how long( (until|till) (i|we|s?he) can)?)$/;
const MAX_FOLLOW_UP_LENGTH = 60;

const DURATION_TOPICS: readonly CoachTopic[] = [
  'forecast',
  'best-duration',
  'max-time-alone',
  'go-faster',
];

function shiftPeriod(
  { firstDate, lastDate }: Period,
  direction: number,
): Period {
  const dayCount = (countDaysBetween(firstDate, lastDate) + 1) * direction;
  return {
    firstDate: addDays(firstDate, dayCount),
    lastDate: addDays(lastDate, dayCount),
  };
}

/** Reads "how about 20?" in the unit that the previous question used. */
function parseBareNumber(query: Query, previous?: Query): number | undefined {
  const amount = /(?:^|about |and )(\d+)\W*$/.exec(query.text)?.[1];
  const unit = /(?<![a-z])(hour|hr|min|sec)/.exec(previous?.text ?? '')?.[1];
  return amount && unit && previous?.durationSec
    ? parseDuration(`${amount} ${unit}`)
    : undefined;
}

function resolveBareReference(
  query: Query,
  previous?: Query,
): Query | undefined {
  const direction = /\b(before|after)\b/.exec(query.text)?.[1];
  if (query.text.includes('tomorrow')) {
    return { ...query, topic: 'next-session' };
  }
  if (query.deadline && previous?.topic === 'forecast') {
    return {
      ...query,
      topic: 'forecast',
      durationSec: query.durationSec ?? previous.durationSec,
    };
  }
  const durationSec = query.durationSec ?? parseBareNumber(query, previous);
  if (durationSec && !/\b(day|week|month)s\b/.test(query.text)) {
    const topic = DURATION_TOPICS.find(
      candidate => candidate === previous?.topic,
    );
    return { ...query, topic: topic ?? 'must-leave', durationSec };
  }
  if (query.period) {
    const isAboutPlan =
      previous?.topic === 'next-session' && query.text.includes('today');
    return { ...query, topic: isAboutPlan ? 'next-session' : 'last-session' };
  }
  if (direction && previous?.period) {
    const period = shiftPeriod(
      previous.period,
      direction === 'before' ? -1 : 1,
    );
    return { ...query, topic: 'last-session', period };
  }
  return undefined;
}

/** Completes a message that depends on `previous`, such as "why?" or "and yesterday?". */
export function resolveFollowUp(
  query: Query,
  previous?: Query,
): Query | undefined {
  if (query.text.length > MAX_FOLLOW_UP_LENGTH) {
    return undefined;
  }
  const phrase = query.text
    .replace(/\d+(\.\d+)?/g, '0')
    .replace(/[^a-z0]+/g, ' ')
    .trim()
    .replace(LEADING_FILLER, '')
    .replace(TRAILING_FILLER, '');
  const elaboration = ELABORATIONS.find(kind =>
    ELABORATION_PATTERNS[kind].some(pattern => pattern.test(phrase)),
  );
  if (elaboration && previous) {
    return { ...previous, elaboration, isFollowUp: true };
  }
  if (previous?.deadline && query.text.includes('by then')) {
    return { ...query, topic: 'forecast', deadline: previous.deadline };
  }
  if (previous?.durationSec && WHEN_QUESTION.test(phrase)) {
    const { durationSec, isDurationEstimated, deadline } = previous;
    return {
      topic: 'forecast',
      text: query.text,
      durationSec,
      isDurationEstimated,
      deadline,
    };
  }
  // After a report that the dog is unwell, a date or duration says how long that has lasted.
  if (
    previous?.topic === 'urgent-safety' &&
    BARE_REFERENCE.test(phrase.replace(/^since /, ''))
  ) {
    return { ...previous, elaboration: undefined, isFollowUp: true };
  }
  return BARE_REFERENCE.test(phrase)
    ? resolveBareReference(query, previous)
    : undefined;
}
