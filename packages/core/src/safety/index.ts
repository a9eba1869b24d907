export * from './assessSafety';
export * from './detectRedFlags';
export * from './safetyText';
