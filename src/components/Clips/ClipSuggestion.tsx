// PLACEHOLDER
import type { Session, SessionLog } from '@doorstep/core';

export function ClipSuggestion(_props: {
  session: Session;
  onAccept(log: Pick<SessionLog, 'outcome' | 'signs' | 'firstSignSec'>): void;
}): null {
  return null;
}
