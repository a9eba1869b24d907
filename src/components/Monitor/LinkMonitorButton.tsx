import type { MonitorLink } from '@doorstep/core';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { assignMonitor } from '../../monitor/owner/assignments';
import { useServices } from '../../services/Services';
import { Button, useSheet } from '../ui';
import { MonitorPickerSheet } from './MonitorPickerSheet';

interface Props {
  label: string;
  sessionId: string;
  links: readonly MonitorLink[];
}

/** Links a single live monitor in one tap, and asks when there are several. */
export function LinkMonitorButton({
  label,
  sessionId,
  links,
}: Props): ReactElement {
  const { clock } = useServices();
  const { store } = useAccount();
  const sheet = useSheet();
  const onlyLink = links.length === 1 ? links[0] : undefined;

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
        onPress={onlyLink ? () => linkMonitor(onlyLink) : sheet.open}
      />
      <MonitorPickerSheet
        controller={sheet}
        links={links}
        onSelect={linkMonitor}
      />
    </>
  );
}
