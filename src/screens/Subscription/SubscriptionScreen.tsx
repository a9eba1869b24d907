// PLACEHOLDER
export function SubscriptionScreen(): null {
  return null;
}
