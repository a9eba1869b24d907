export const GUIDE_IDS = [
  'method',
  'readingSigns',
  'departureCues',
  'setbacks',
  'plateau',
  'realAbsences',
  'camera',
  'neighbors',
  'puppy',
  'senior',
  'rescueFirstDays',
  'rescueFirstWeeks',
  'rescueFirstMonths',
  'professionalHelp',
  'ownerWellbeing',
] as const;
export type GuideId = (typeof GUIDE_IDS)[number];
