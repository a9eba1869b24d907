export * from './accessStatus';
export * from './deletionStatus';
export * from './entitlement';
export * from './products';
