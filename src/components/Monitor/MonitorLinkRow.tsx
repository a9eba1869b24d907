import { isMonitorIdle, type MonitorLink } from '@doorstep/core';
import Video from 'lucide-react-native/icons/video';
import { useEffect, type ReactElement } from 'react';
import { useLiveMonitors } from '../../hooks/monitor/useLiveMonitors';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  findSelectedLink,
  getLiveMonitors,
} from '../../monitor/owner/liveMonitors';
import { ListGroup, ListRow, useSheet } from '../ui';
import { MonitorPickerSheet } from './MonitorPickerSheet';

function describeSelection(
  selectedLink: MonitorLink | undefined,
  links: readonly MonitorLink[],
): string {
  if (selectedLink) {
    return `${selectedLink.deviceName} will record`;
  }
  if (links.some(isMonitorIdle)) {
    return 'Not recording. Tap to choose a monitor.';
  }
  const [busyLink] = links;
  return busyLink
    ? `${busyLink.deviceName} is busy recording another session`
    : 'Optional: use a spare phone as a camera';
}

export function MonitorLinkRow(): ReactElement {
  const { setState } = getLiveMonitors(useAccount().store);
  const monitors = useLiveMonitors();
  const isOnline = useIsOnline();
  const sheet = useSheet();
  const selectedLink = findSelectedLink(monitors);

  // A choice applies to one session.
  useEffect(() => setState({ chosenLinkId: undefined }), [setState]);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Video}
          tone={selectedLink && isOnline ? 'calm' : 'info'}
          title="Link monitor device"
          subtitle={
            isOnline
              ? describeSelection(selectedLink, monitors.links)
              : 'You’re offline, so a monitor can’t record.'
          }
          onPress={sheet.open}
        />
      </ListGroup>
      <MonitorPickerSheet
        controller={sheet}
        links={monitors.links}
        selectedLinkId={selectedLink?.id}
        onSelect={link => setState({ chosenLinkId: link?.id ?? null })}
      />
    </>
  );
}
