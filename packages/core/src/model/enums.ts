export const AGE_BANDS = ['puppy', 'adult', 'senior'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export const ONSET_TIMINGS = [
  'departureCues',
  'withinOneMinute',
  'later',
] as const;
export type OnsetTiming = (typeof ONSET_TIMINGS)[number];

export const SIGNS = [
  'bark',
  'howl',
  'chew',
  'scratchDoor',
  'pace',
  'panic',
  'toileting',
  'drooling',
  'whine',
  'pant',
] as const;
export type Sign = (typeof SIGNS)[number];

export const RED_FLAGS = [
  'selfInjury',
  'refusesFoodOrWater',
  'aggression',
  'worsening',
] as const;
export type RedFlag = (typeof RED_FLAGS)[number];

/** Ordered by ascending severity. */
export const OUTCOMES = ['calm', 'mild', 'distressed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const SESSION_TYPES = ['absence', 'predeparture'] as const;
export type SessionType = (typeof SESSION_TYPES)[number];

export const SESSION_STATUSES = [
  'planned',
  'running',
  'completed',
  'abandoned',
] as const;
export type SessionStatus = (typeof SESSION_STATUSES)[number];
