export * from './clip';
export * from './clipFile';
export * from './departures';
export * from './monitorLink';
export * from './suggestedLog';
