import type { Session } from '@doorstep/core';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement } from 'react';
import { IconTile } from '../ui';
import { ClipNotice } from './ClipNotice';

/** Renders nothing unless the session lost its monitor. */
export function NoClipNotice({
  session,
}: {
  session: Session;
}): ReactElement | null {
  if (session.monitorLostAt === undefined) {
    return null;
  }
  return (
    <ClipNotice
      leading={<IconTile icon={VideoOff} tone="neutral" isRound />}
      title="No clip for this session"
      subtitle="The link to the monitor was lost. If it recorded anything, the clip appears once it uploads."
    />
  );
}
