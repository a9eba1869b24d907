// PLACEHOLDER
export function createCoachFakes() {
  return { services: {}, backend: {} };
}
