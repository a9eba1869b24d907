export * from './builders';
export * from './clipBuilders';
export * from './random';
export * from './simulateHistory';
