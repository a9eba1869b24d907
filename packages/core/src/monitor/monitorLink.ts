import { getCollectionPath } from '../model/documentPaths';
import type { Session } from '../model/records';
import { buildSessionSteps } from '../session/buildSessionSteps';
import { toRecordedSec } from './departures';

export const HEARTBEAT_INTERVAL_SEC = 3;
/** Four missed heartbeats, so that a lost link shows within 15 s. */
export const LINK_TIMEOUT_SEC = 12;
/** A listener can hang when the owner leaves Wi-Fi range, so this long without an event causes a poll. */
export const LISTENER_TIMEOUT_SEC = 4;
/** Allows for long rests and overtime. */
const RECORDING_GRACE_SEC = 15 * 60;

// Both limits are repeated in firestore.rules.
export const MAX_DEVICE_NAME_LENGTH = 30;
export const MAX_STILL_BASE64_LENGTH = 100_000;

/** Holds durations only, because the two phones' clocks can differ. */
export interface RecordingRequest {
  clipId: string;
  sessionId: string;
  /** The time since the session started, when the request was sent. */
  sessionElapsedSec: number;
  /** The monitor stops by itself after this time. */
  maxDurationSec: number;
}

export interface RecordingCommand extends RecordingRequest {
  /** Server time. */
  issuedAt: number;
}

/** The monitor writes every field except `command`, which the owner's phone writes. */
export interface MonitorLink {
  id: string;
  userId: string;
  deviceName: string;
  /** Server time of the latest heartbeat. */
  lastSeenAt: number;
  recordingClipId?: string;
  command?: RecordingCommand;
}

export function getMonitorLinksPath(uid: string): string {
  return getCollectionPath(uid, 'monitorLinks');
}

export function getMonitorStillPath(uid: string, clipId: string): string {
  return `${getCollectionPath(uid, 'monitorStills')}/${clipId}`;
}

export function isMonitorIdle(link: MonitorLink): boolean {
  return link.recordingClipId === undefined;
}

export function isRecordable(session: Session): boolean {
  return (
    session.type === 'absence' &&
    session.status === 'running' &&
    session.deletedAt === undefined
  );
}

export function createRecordingRequest(
  session: Session,
  clipId: string,
  now: number,
): RecordingRequest {
  return {
    clipId,
    sessionId: session.id,
    sessionElapsedSec: toRecordedSec(now - session.startedAt),
    maxDurationSec:
      buildSessionSteps(session).estimatedTotalSec + RECORDING_GRACE_SEC,
  };
}

/** Past this age, the owner's phone has already reported the link as lost. */
export function isCommandStale(
  command: RecordingCommand,
  serverNow: number,
): boolean {
  return serverNow - command.issuedAt > LINK_TIMEOUT_SEC * 1000;
}

export function getSessionElapsedSec(
  command: RecordingCommand,
  serverNow: number,
): number {
  return toRecordedSec(
    command.sessionElapsedSec * 1000 + serverNow - command.issuedAt,
  );
}
