import { isMonitorIdle, type MonitorLink } from '@doorstep/core';
import Video from 'lucide-react-native/icons/video';
import VideoOff from 'lucide-react-native/icons/video-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  Banner,
  Button,
  ListGroup,
  ListRow,
  Sheet,
  type SheetController,
} from '../ui';
import { BusyMonitorRow } from './BusyMonitorRow';
import { MonitorSetupSteps } from './MonitorSetupSteps';

interface Props {
  controller: SheetController;
  links: readonly MonitorLink[];
  selectedLinkId?: string;
  /** Receives `null` when the owner chooses not to record. */
  onSelect(link: MonitorLink | null): void;
}

export function MonitorPickerSheet({
  controller,
  links,
  selectedLinkId,
  onSelect,
}: Props): ReactElement {
  const isOnline = useIsOnline();
  const hasLinks = links.length > 0;

  function selectLink(link: MonitorLink | null): void {
    controller.close(() => onSelect(link));
  }

  return (
    <Sheet
      controller={controller}
      title={hasLinks ? 'Choose a monitor' : 'Set up a monitor'}
      description="See a live picture while you’re out, and get a clip that we check for barking and pacing."
    >
      {!isOnline && (
        <Banner
          tone="mild"
          icon={WifiOff}
          message="You’re offline. Both phones need a connection to link."
        />
      )}
      {hasLinks ? (
        <ListGroup>
          {links.map(link =>
            isMonitorIdle(link) ? (
              <ListRow
                key={link.id}
                icon={Video}
                tone="calm"
                title={link.deviceName}
                subtitle="Ready to record"
                selection={{
                  role: 'radio',
                  isSelected: link.id === selectedLinkId,
                }}
                onPress={() => selectLink(link)}
              />
            ) : (
              <BusyMonitorRow key={link.id} link={link} />
            ),
          )}
          <ListRow
            icon={VideoOff}
            tone="neutral"
            title="Don’t record this time"
            selection={{ role: 'radio', isSelected: !selectedLinkId }}
            onPress={() => selectLink(null)}
          />
        </ListGroup>
      ) : (
        <>
          <MonitorSetupSteps />
          <Button label="Got it" onPress={() => controller.close()} />
        </>
      )}
    </Sheet>
  );
}
