export * from './clipReadingSchema';
export * from './clipReadingText';
export * from './types';
