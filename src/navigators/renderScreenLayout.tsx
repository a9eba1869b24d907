import type { ReactElement } from 'react';
import { SessionSnapshotProvider } from '../hooks/useSessionSnapshot';

/** The `screenLayout` of every navigator in a signed-in account. */
export function renderScreenLayout({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  return <SessionSnapshotProvider>{children}</SessionSnapshotProvider>;
}
