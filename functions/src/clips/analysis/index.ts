export * from './analyzeClip';
