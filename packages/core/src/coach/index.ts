export * from './guideIds';
export * from './messages';
