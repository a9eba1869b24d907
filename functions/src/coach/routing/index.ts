export * from './routeMessage';
export * from './types';
