import {
  createRecordingRequest,
  HEARTBEAT_INTERVAL_SEC,
  isMonitorIdle,
  isRecordable,
  type Session,
} from '@doorstep/core';
import type { Unsubscribe } from '../../services/device';
import {
  assignMonitor,
  closeAssignment,
  getAssignments,
  type MonitorAssignment,
} from './assignments';
import { startLinkWatchdog } from './linkWatchdog';
import {
  findSelectedLink,
  getLiveMonitors,
  trackLiveMonitors,
} from './liveMonitors';
import type { OwnerContext } from './ownerContext';

/** Covers a session that begins before the first heartbeat after a launch. */
const AUTO_ASSIGN_WINDOW_MS = 2 * HEARTBEAT_INTERVAL_SEC * 1000;

/**
 * Drives the monitors of this device's running sessions. There is no stop
 * command: a monitor stops when sync delivers the ended session.
 */
export function startMonitorControl(context: OwnerContext): Unsubscribe {
  const { store, api, clock } = context;
  const assignments = getAssignments(store);
  const liveMonitors = getLiveMonitors(store);
  const sendingClipIds = new Set<string>();

  function assignSelectedMonitor(sessionId: string): void {
    const session = store.sessions.findRecord(sessionId);
    const link = findSelectedLink(liveMonitors.getState());
    const now = clock.getNow();
    if (
      link &&
      session &&
      isRecordable(session) &&
      now - session.startedAt < AUTO_ASSIGN_WINDOW_MS &&
      !assignments.getRow(sessionId)
    ) {
      assignMonitor(store, sessionId, link, now);
    }
  }

  async function sendCommand(
    session: Session,
    assignment: MonitorAssignment,
  ): Promise<void> {
    const { linkId, clipId } = assignment;
    const isIdle = liveMonitors
      .getState()
      .links.some(link => link.id === linkId && isMonitorIdle(link));
    if (!isIdle || sendingClipIds.has(clipId)) {
      return;
    }
    sendingClipIds.add(clipId);
    try {
      const request = createRecordingRequest(session, clipId, clock.getNow());
      await api.sendCommand(store.uid, linkId, request);
      if (assignments.getRow(session.id) === assignment) {
        assignments.putRows([{ ...assignment, isCommandSent: true }]);
      }
    } catch {
      // The monitor's next heartbeat triggers a retry.
    } finally {
      sendingClipIds.delete(clipId);
    }
  }

  function reconcileAssignments(): void {
    store.runs.getAllRows().forEach(run => assignSelectedMonitor(run.id));
    for (const assignment of assignments.getAllRows()) {
      const session = store.sessions.findRecord(assignment.id);
      if (!session || !isRecordable(session)) {
        closeAssignment(store, assignment, clock.getNow());
      } else if (!assignment.isCommandSent) {
        sendCommand(session, assignment);
      }
    }
  }

  reconcileAssignments();
  const watchdog = startLinkWatchdog(context);
  const subscriptions = [
    store.sessions.rows.subscribe(reconcileAssignments),
    assignments.rows.subscribe(reconcileAssignments),
    liveMonitors.subscribe(reconcileAssignments),
    trackLiveMonitors(store, api, watchdog.handleHeartbeat),
  ];
  return () => {
    watchdog.stopWatchdog();
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
