import type { MonitorLink } from '@doorstep/core';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { ListRow } from '../ui';

/** Cannot be selected, because a monitor ignores commands while it records. */
export function BusyMonitorRow({ link }: { link: MonitorLink }): ReactElement {
  return (
    <ListRow
      icon={CircleDot}
      tone="mild"
      title={link.deviceName}
      subtitle="Busy recording another session. It’s free again when that one ends."
    />
  );
}
