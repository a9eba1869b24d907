export * from './assessSafety';
export { NUMBERS_BY_WORD } from './matching/numberWords';
export { isTypoOf } from './matching/spelling';
export { tokenizeText } from './matching/tokenize';
export * from './safetyText';
