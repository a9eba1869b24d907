export { LONG_BREAK_DAY_COUNT } from './decreaseRules';
export { MAX_PUPPY_TARGET_SEC } from './limits';
export * from './paceText';
export * from './suggestPredepartureLevel';
export * from './suggestTargetDuration';
export type { PaceReasonCode, PaceSuggestion } from './types';
