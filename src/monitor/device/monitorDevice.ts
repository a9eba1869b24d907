import {
  HEARTBEAT_INTERVAL_SEC,
  isCommandStale,
  type MonitorLink,
  type RecordingCommand,
} from '@doorstep/core';
import type { Unsubscribe } from '../../services/device';
import { getUploadJobs } from '../uploads/uploadJobs';
import type { DeviceContext } from './deviceContext';
import { loadMonitorSettings } from './monitorSettings';
import { isCommandCanceled, recordClip } from './recordClip';

export interface ActiveRecording {
  clipId: string;
  sessionId: string;
  startedAt: number;
}

interface MonitorDeviceOptions extends DeviceContext {
  requestSync(): void;
  onRecordingChange(recording: ActiveRecording | undefined): void;
  onReachabilityChange(isReachable: boolean): void;
  onCameraError(): void;
}

const MAX_UNANSWERED_HEARTBEAT_COUNT = 2;

/** Announces this device as a monitor and executes commands until the returned function is called. */
export function startMonitorDevice(options: MonitorDeviceOptions): Unsubscribe {
  const { store, api, clock } = options;
  const { id: linkId } = loadMonitorSettings(store);
  const abortController = new AbortController();
  const { signal } = abortController;
  let recordingClipId: string | undefined;
  let handledClipId: string | undefined;
  let isHandlingCommand = false;
  let hasListenerFired = true;
  let unansweredHeartbeatCount = 0;

  /** Resolves to whether the server received the heartbeat. */
  async function sendHeartbeat(): Promise<boolean> {
    if (signal.aborted) {
      return false;
    }
    const { deviceName } = loadMonitorSettings(store);
    const heartbeat = { id: linkId, deviceName, recordingClipId };
    try {
      await api.sendHeartbeat(store.uid, heartbeat);
    } catch {
      return false;
    }
    unansweredHeartbeatCount = 0;
    options.onReachabilityChange(true);
    return true;
  }

  function readLink(): Promise<MonitorLink | undefined> {
    return api.readLink(store.uid, linkId).catch(() => undefined);
  }

  /** Reads the server's clock from a fresh heartbeat. Undefined when the server is unreachable. */
  async function measureClockOffsetMs(): Promise<number | undefined> {
    const sentAt = clock.getNow();
    const link = (await sendHeartbeat()) ? await readLink() : undefined;
    return link && link.lastSeenAt - sentAt;
  }

  function setRecording(recording: ActiveRecording | undefined): void {
    recordingClipId = recording?.clipId;
    options.onRecordingChange(recording);
    sendHeartbeat();
  }

  async function executeCommand(command: RecordingCommand): Promise<void> {
    const { clipId, sessionId } = command;
    const clockOffsetMs = await measureClockOffsetMs();
    if (clockOffsetMs === undefined || signal.aborted) {
      return;
    }
    handledClipId = clipId;
    if (isCommandStale(command, clock.getNow() + clockOffsetMs)) {
      return;
    }
    await recordClip(options, {
      command,
      clockOffsetMs,
      signal,
      onStart: startedAt => setRecording({ clipId, sessionId, startedAt }),
    }).catch(options.onCameraError);
    setRecording(undefined);
  }

  /** The job and the clip reveal a command that was executed before a restart. */
  function isNewCommand({ clipId }: RecordingCommand): boolean {
    const uploadState = store.clips.findRecord(clipId)?.uploadState;
    return (
      clipId !== handledClipId &&
      !getUploadJobs(store).getRow(clipId) &&
      uploadState !== 'done'
    );
  }

  async function handleLink(link: MonitorLink | undefined): Promise<void> {
    const command = link?.command;
    if (
      command &&
      !isHandlingCommand &&
      isNewCommand(command) &&
      !isCommandCanceled(store, command)
    ) {
      isHandlingCommand = true;
      await executeCommand(command);
      isHandlingCommand = false;
    }
  }

  function handleInterval(): void {
    unansweredHeartbeatCount += 1;
    if (unansweredHeartbeatCount > MAX_UNANSWERED_HEARTBEAT_COUNT) {
      options.onReachabilityChange(false);
    } else if (!hasListenerFired) {
      // A listener that missed the last heartbeat may be on a hung connection, so poll.
      readLink().then(handleLink);
      options.requestSync();
    }
    hasListenerFired = false;
    sendHeartbeat();
  }

  const unsubscribe = api.subscribeToLinks(store.uid, links => {
    hasListenerFired = true;
    handleLink(links.find(link => link.id === linkId));
  });
  const timer = setInterval(handleInterval, HEARTBEAT_INTERVAL_SEC * 1000);
  sendHeartbeat();

  return () => {
    abortController.abort();
    clearInterval(timer);
    unsubscribe();
    // A link that stays behind is harmless: without heartbeats it is not live.
    api.removeLink(store.uid, linkId).catch(() => {});
  };
}
