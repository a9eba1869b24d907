import type { Session } from '@doorstep/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLiveMonitors } from '../../hooks/monitor/useLiveMonitors';
import { useAccount } from '../../hooks/useAccount';
import { getAssignments } from '../../monitor/owner/assignments';
import { Column } from '../ui';
import { LinkLostNotice } from './LinkLostNotice';
import { LinkMonitorButton } from './LinkMonitorButton';
import { LiveStill } from './LiveStill';

export function MonitorStill({
  session,
}: {
  session: Session;
}): ReactElement | null {
  const { store } = useAccount();
  const { links } = useLiveMonitors();
  const assignment = useStore(getAssignments(store).rows, rows =>
    rows.get(session.id),
  );

  if (assignment && session.monitorLostAt === undefined) {
    return (
      <LiveStill
        key={assignment.clipId}
        assignment={assignment}
        isRecording={session.clipId === assignment.clipId}
      />
    );
  }
  if (!assignment && links.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {assignment && <LinkLostNotice deviceName={assignment.deviceName} />}
      {links.length > 0 && (
        <LinkMonitorButton
          label={
            assignment
              ? 'Link again and restart the clip'
              : 'Link monitor device'
          }
          sessionId={session.id}
          links={links}
        />
      )}
    </Column>
  );
}
