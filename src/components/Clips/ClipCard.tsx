// PLACEHOLDER
import type { Session } from '@doorstep/core';

export function ClipCard(_props: { session: Session }): null {
  return null;
}
