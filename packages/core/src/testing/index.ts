export * from './builders';
export * from './random';
export * from './simulateHistory';
