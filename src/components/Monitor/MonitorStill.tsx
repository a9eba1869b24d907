// PLACEHOLDER
import type { Session } from '@doorstep/core';

export function MonitorStill(_props: { session: Session }): null {
  return null;
}
