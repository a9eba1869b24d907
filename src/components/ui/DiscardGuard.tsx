import type { ReactElement } from 'react';
import { LeaveGuard } from './LeaveGuard';

export function DiscardGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactElement {
  return (
    <LeaveGuard
      isEnabled={hasUnsavedChanges}
      title="Discard your changes?"
      description="What you entered here will be lost."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
    />
  );
}
