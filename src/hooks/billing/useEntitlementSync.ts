// PLACEHOLDER
export function useEntitlementSync(): void {}
