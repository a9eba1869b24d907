import type { ReactElement, ReactNode } from 'react';
import { Screen, ScreenHeader } from '../../components/ui';

interface Props {
  footer?: ReactNode;
  children: ReactNode;
}

export function ImportLayout({ footer, children }: Props): ReactElement {
  return (
    <Screen header={<ScreenHeader title="Import history" />} footer={footer}>
      {children}
    </Screen>
  );
}
