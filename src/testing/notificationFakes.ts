// PLACEHOLDER
export function createNotificationFakes() {
  return { services: {}, backend: {} };
}
