import type { MonitorLink } from '@doorstep/core';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useLiveMonitors } from '../../hooks/monitor/useLiveMonitors';
import { useAccount } from '../../hooks/useAccount';
import { assignMonitor } from '../../monitor/owner/assignments';
import { findSingleIdleLink } from '../../monitor/owner/liveMonitors';
import { useServices } from '../../services/Services';
import { Button, useSheet } from '../ui';
import { MonitorPickerSheet } from './MonitorPickerSheet';

interface Props {
  label: string;
  sessionId: string;
}

/** Links a single idle monitor in one tap, and otherwise opens the picker. */
export function LinkMonitorButton({ label, sessionId }: Props): ReactElement {
  const { clock } = useServices();
  const { store } = useAccount();
  const { links } = useLiveMonitors();
  const sheet = useSheet();
  const singleLink = findSingleIdleLink(links);

  function linkMonitor(link: MonitorLink | null): void {
    if (link) {
      assignMonitor(store, sessionId, link, clock.getNow());
    }
  }

  return (
    <>
      <Button
        label={label}
        variant="heroSecondary"
        size="small"
        icon={Video}
        onPress={singleLink ? () => linkMonitor(singleLink) : sheet.open}
      />
      <MonitorPickerSheet
        controller={sheet}
        links={links}
        onSelect={linkMonitor}
      />
    </>
  );
}
