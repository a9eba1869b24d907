// PLACEHOLDER
import type { Dog } from '@doorstep/core';

export function SubscriptionGate(_props: { dog: Dog }): null {
  return null;
}
