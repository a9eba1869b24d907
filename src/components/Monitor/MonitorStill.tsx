import { isMonitorIdle, type Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLiveMonitors } from '../../hooks/monitor/useLiveMonitors';
import { useAccount } from '../../hooks/useAccount';
import { getAssignments } from '../../monitor/owner/assignments';
import { Column } from '../ui';
import { LinkLostNotice } from './LinkLostNotice';
import { LinkMonitorButton } from './LinkMonitorButton';
import { LiveStill } from './LiveStill';

/** Shows the monitor's live picture in the runner, or the way to get one. */
export function MonitorStill({ session }: { session: Session }): ReactElement {
  const { store } = useAccount();
  const { links } = useLiveMonitors();
  const assignment = useStore(getAssignments(store).rows, rows =>
    rows.get(session.id),
  );

  if (!assignment) {
    return (
      <LinkMonitorButton label="Link monitor device" sessionId={session.id} />
    );
  }
  if (session.monitorLostAt === undefined) {
    return (
      <LiveStill
        key={assignment.clipId}
        assignment={assignment}
        isRecording={session.clipId === assignment.clipId}
      />
    );
  }
  return (
    <Column gap="sm">
      <LinkLostNotice deviceName={assignment.deviceName} />
      {links.some(isMonitorIdle) && (
        <LinkMonitorButton
          label="Link again and restart the clip"
          sessionId={session.id}
        />
      )}
    </Column>
  );
}
