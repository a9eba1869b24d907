export * from './detectRedFlags';
