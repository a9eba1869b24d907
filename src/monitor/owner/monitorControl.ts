import {
  createRecordingRequest,
  HEARTBEAT_INTERVAL_SEC,
  isRecordable,
  LINK_TIMEOUT_SEC,
  type MonitorLink,
  type Session,
} from '@doorstep/core';
import type { MonitorApi } from '../../api/monitorApi';
import type { Clock, Unsubscribe } from '../../services/device';
import type { AccountStore } from '../../store/accountStore';
import {
  assignMonitor,
  closeAssignment,
  getAssignments,
  type MonitorAssignment,
} from './assignments';
import {
  findSelectedLink,
  getLiveMonitors,
  trackLiveMonitors,
} from './liveMonitors';
import { POLL_INTERVAL_SEC } from './watchStills';

/** Covers a session that begins before the first heartbeat after a launch. */
const AUTO_ASSIGN_WINDOW_MS = 2 * HEARTBEAT_INTERVAL_SEC * 1000;

interface MonitorControlOptions {
  store: AccountStore;
  api: MonitorApi;
  clock: Clock;
}

/**
 * Drives the monitors of this device's running sessions. There is no stop
 * command: a monitor stops when sync delivers the ended session.
 */
export function startMonitorControl({
  store,
  api,
  clock,
}: MonitorControlOptions): Unsubscribe {
  const assignments = getAssignments(store);
  const liveMonitors = getLiveMonitors(store);
  const sendingClipIds = new Set<string>();
  // Counted in timer ticks, so that time during which this app is suspended is not a link loss.
  const heartbeatAgeSecByClipId = new Map<string, number>();
  const lastSeenAtByLinkId = new Map<string, number>();
  let isStopped = false;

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
    const isLive = liveMonitors
      .getState()
      .links.some(({ id }) => id === linkId);
    if (!isLive || sendingClipIds.has(clipId)) {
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

  function confirmRecording(link: MonitorLink): void {
    lastSeenAtByLinkId.set(link.id, link.lastSeenAt);
    for (const { id, clipId } of assignments.getAllRows()) {
      if (clipId === link.recordingClipId) {
        heartbeatAgeSecByClipId.delete(clipId);
        store.sessions.updateRecord(id, { clipId, monitorLostAt: undefined });
      }
    }
  }

  async function pollLink(linkId: string): Promise<void> {
    const link = await api.readLink(store.uid, linkId).catch(() => undefined);
    if (!link || isStopped) {
      return;
    }
    const lastSeenAt = lastSeenAtByLinkId.get(linkId);
    if (lastSeenAt === undefined) {
      lastSeenAtByLinkId.set(linkId, link.lastSeenAt);
    } else if (link.lastSeenAt > lastSeenAt) {
      confirmRecording(link);
    }
  }

  function detectLinkLoss(): void {
    for (const { id, linkId, clipId } of assignments.getAllRows()) {
      const heartbeatAgeSec = (heartbeatAgeSecByClipId.get(clipId) ?? 0) + 1;
      heartbeatAgeSecByClipId.set(clipId, heartbeatAgeSec);
      if (heartbeatAgeSec % POLL_INTERVAL_SEC === 0) {
        pollLink(linkId);
      }
      if (heartbeatAgeSec === LINK_TIMEOUT_SEC) {
        store.sessions.updateRecord(id, {
          clipId: undefined,
          monitorLostAt: clock.getNow(),
        });
      }
    }
  }

  reconcileAssignments();
  const timer = setInterval(detectLinkLoss, 1000);
  const subscriptions = [
    store.sessions.rows.subscribe(reconcileAssignments),
    assignments.rows.subscribe(reconcileAssignments),
    liveMonitors.subscribe(reconcileAssignments),
    trackLiveMonitors(store, api, confirmRecording),
  ];
  return () => {
    isStopped = true;
    clearInterval(timer);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
