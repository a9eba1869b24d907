import {
  OUTCOMES,
  SESSION_TYPES,
  SIGNS,
  type Outcome,
  type SessionType,
  type Sign,
} from '../model/enums';
import { findMatchingKey } from './cellText';

// Every pattern matches a whole value, so "not calm" and "no barking" match nothing.

const OUTCOME_PATTERNS: Record<Outcome, RegExp> = {
  calm: /^((very |stayed )?(calm|good|relaxed|quiet|settled|easy)|great|fine|excellent|perfect|aced( it)?|nailed it|success(ful)?|pass(ed)?|slept|asleep|chill(ed)?|happy|no (signs|stress))$/,
  mild: /^(mild( signs| stress)?|ok(ay)?|meh|so so|cop(ing|ed)|concern(ed)?|unsettled|uneasy|restless|iffy|fair|mixed|borderline|some (signs|stress)|(a bit|a little|slightly|mildly) (anxious|stressed|nervous|worried))$/,
  distressed:
    /^((very |too )?(distress(ed)?|stressed|bad|hard|upset)|panic(ked|king)?|struggl(ed?|ing)|fail(ed|ure)?|poor|terrible|awful|severe|meltdown|over threshold)$/,
};

const SESSION_TYPE_PATTERNS: Record<SessionType, RegExp> = {
  absence: /^((timed )?(absence|departure)|timed|alone( time)?)$/,
  predeparture:
    /^(pre ?departure( cues?| exercise)?|door( practice| work| is a bore)?|(departure )?cues?)$/,
};

const SIGN_PATTERNS: Record<Sign, RegExp> = {
  bark: /^bark(s|ed|ing)?$/,
  howl: /^howl(s|ed|ing)?$/,
  chew: /^chew(s|ed|ing)?$/,
  scratchDoor: /^(door )?scratch(es|ed|ing)?( at)?( the)?( ?door)?$/,
  pace: /^pac(e[sd]?|ing)$/,
  panic: /^panic(s|ked|king)?$/,
  toileting: /^(toilet(ed|ing)?|pee(d|ing)?|poop(ed|ing)?|accident)$/,
  drooling: /^drool(s|ed|ing)?$/,
  whine: /^(whin(e[sd]?|ing)|whimper(s|ed|ing)?|cried|crying)$/,
  pant: /^pant(s|ed|ing)?$/,
};

/** Matches what people type in place of leaving a cell empty. */
export const NULL_VALUE_PATTERN = /^([-–—]*|#?n\/?a|none|null|no|never)$/i;

export function matchOutcome(text: string): Outcome | undefined {
  return findMatchingKey(OUTCOMES, OUTCOME_PATTERNS, text);
}

export function matchSessionType(text: string): SessionType | undefined {
  return findMatchingKey(SESSION_TYPES, SESSION_TYPE_PATTERNS, text);
}

export function matchSigns(text: string): {
  signs: Sign[];
  hasUnmatchedText: boolean;
} {
  const matches = text
    .split(/[,;/|&+\n]|\band\b/i)
    .filter(item => item.trim() !== '')
    .map(item => findMatchingKey(SIGNS, SIGN_PATTERNS, item));
  // The scope of a negation, as in "no barking/howling", is unknown.
  const signs = /\b(no|not|never|without)\b/i.test(text)
    ? []
    : matches.filter(sign => sign !== undefined);
  return {
    signs: Array.from(new Set(signs)),
    hasUnmatchedText: signs.length < matches.length,
  };
}
