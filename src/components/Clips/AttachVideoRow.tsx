// PLACEHOLDER
import type { Session } from '@doorstep/core';

export function AttachVideoRow(_props: { session: Session }): null {
  return null;
}
