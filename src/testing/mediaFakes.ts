// PLACEHOLDER
export function createMediaFakes() {
  return { services: {}, backend: {} };
}
