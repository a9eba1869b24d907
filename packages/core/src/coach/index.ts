export * from './dailyLine';
export * from './guideIds';
export * from './guides';
export * from './messages';
export * from './messageSchemas';
export * from './openingTopics';
export * from './splitDurations';
export * from './suggestedQuestions';
