import type {
  AgeBand,
  OnsetTiming,
  Outcome,
  RedFlag,
  SessionType,
  Sign,
} from './enums';

export const AGE_BAND_LABELS: Record<AgeBand, string> = {
  puppy: 'Puppy',
  adult: 'Adult',
  senior: 'Senior',
};

export const ONSET_TIMING_LABELS: Record<OnsetTiming, string> = {
  departureCues: 'While I get ready to leave',
  withinOneMinute: 'Within a minute of leaving',
  later: 'Later on',
};

export const SIGN_LABELS: Record<Sign, string> = {
  bark: 'Barking',
  howl: 'Howling',
  chew: 'Chewing',
  scratchDoor: 'Scratching door',
  pace: 'Pacing',
  panic: 'Panic',
  toileting: 'Toileting',
  drooling: 'Drooling',
  whine: 'Whining',
  pant: 'Panting',
};

export const RED_FLAG_LABELS: Record<RedFlag, string> = {
  selfInjury: 'Hurts themselves',
  refusesFoodOrWater: 'Refuses food or water',
  aggression: 'Shows aggression',
  worsening: 'Is getting worse',
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  calm: 'Calm',
  mild: 'Mild signs',
  distressed: 'Distressed',
};

export const SESSION_TYPE_LABELS: Record<SessionType, string> = {
  absence: 'Timed absence',
  predeparture: 'Door practice',
};
