export * from './guideIds';
export * from './guides';
export * from './messages';
