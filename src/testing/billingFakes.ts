// PLACEHOLDER
export function createBillingFakes() {
  return { services: {}, backend: {} };
}
