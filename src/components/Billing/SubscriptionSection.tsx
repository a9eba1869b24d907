// PLACEHOLDER
export function SubscriptionSection(): null {
  return null;
}
