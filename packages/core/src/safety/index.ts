export * from './assessSafety';
export { isTypoOf } from './matching/spelling';
export { tokenizeText } from './matching/tokenize';
export * from './safetyText';
