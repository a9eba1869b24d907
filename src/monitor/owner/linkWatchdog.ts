import {
  HEARTBEAT_INTERVAL_SEC,
  LINK_TIMEOUT_SEC,
  LISTENER_TIMEOUT_SEC,
  type MonitorLink,
} from '@doorstep/core';
import { getAssignments } from './assignments';
import type { OwnerContext } from './ownerContext';

/** A poll finds a heartbeat late. From this age, the next poll follows one heartbeat interval later. */
const POLLED_HEARTBEAT_AGE_SEC = LISTENER_TIMEOUT_SEC - HEARTBEAT_INTERVAL_SEC;

interface LinkWatchdog {
  handleHeartbeat(link: MonitorLink): void;
  stopWatchdog(): void;
}

/** Attaches an assigned clip to its session while heartbeats confirm it, and detaches it when they end. */
export function startLinkWatchdog({
  store,
  api,
  clock,
}: OwnerContext): LinkWatchdog {
  const assignments = getAssignments(store);
  // Counted in timer ticks, so that time during which this app is suspended is not a link loss.
  const heartbeatAgeSecByClipId = new Map<string, number>();
  const lastSeenAtByLinkId = new Map<string, number>();
  let isStopped = false;

  function recordHeartbeat(link: MonitorLink, ageSec: number): void {
    lastSeenAtByLinkId.set(link.id, link.lastSeenAt);
    for (const { id, clipId } of assignments.getAllRows()) {
      if (clipId === link.recordingClipId) {
        heartbeatAgeSecByClipId.set(clipId, ageSec);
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
      recordHeartbeat(link, POLLED_HEARTBEAT_AGE_SEC);
    }
  }

  function detectLinkLoss(): void {
    for (const { id, linkId, clipId } of assignments.getAllRows()) {
      const heartbeatAgeSec = (heartbeatAgeSecByClipId.get(clipId) ?? 0) + 1;
      heartbeatAgeSecByClipId.set(clipId, heartbeatAgeSec);
      if (heartbeatAgeSec % LISTENER_TIMEOUT_SEC === 0) {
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

  const timer = setInterval(detectLinkLoss, 1000);
  return {
    handleHeartbeat: link => recordHeartbeat(link, 0),
    stopWatchdog() {
      isStopped = true;
      clearInterval(timer);
    },
  };
}
