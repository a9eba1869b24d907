export * from './accessStatus';
export * from './entitlement';
export * from './products';
