import {
  canHaveClip,
  idSchema,
  measureDepartures,
  type MonitorLink,
} from '@doorstep/core';
import { boolean, object, string, type ObjectSchema } from 'yup';
import type { AccountStore } from '../../store/accountStore';
import { createId } from '../../store/createId';
import type { Table } from '../../store/table';
import { deleteClip, replaceSessionClip } from '../clipActions';

/** The monitor that films a session which is running on this device. */
export interface MonitorAssignment {
  /** The id of the session. */
  id: string;
  linkId: string;
  deviceName: string;
  clipId: string;
  isCommandSent: boolean;
}

const assignmentSchema: ObjectSchema<MonitorAssignment> = object({
  id: idSchema.required(),
  linkId: idSchema.required(),
  deviceName: string().required(),
  clipId: idSchema.required(),
  isCommandSent: boolean().required(),
});

export function getAssignments(store: AccountStore): Table<MonitorAssignment> {
  return store.getLocalTable<MonitorAssignment>({
    name: 'monitorAssignments',
    schema: assignmentSchema,
  });
}

export function assignMonitor(
  store: AccountStore,
  sessionId: string,
  { id: linkId, deviceName }: MonitorLink,
  now: number,
): void {
  const clipId = createId();
  replaceSessionClip(store, { id: clipId, sessionId, source: 'monitor' }, now);
  getAssignments(store).putRows([
    { id: sessionId, linkId, deviceName, clipId, isCommandSent: false },
  ]);
  store.sessions.updateRecord(sessionId, { monitorLostAt: undefined });
}

/** Copies the departures to the clip, because the run is removed when the session is logged. */
export function closeAssignment(
  store: AccountStore,
  { id: sessionId, clipId }: MonitorAssignment,
  now: number,
): void {
  const session = store.sessions.findRecord(sessionId);
  const run = store.runs.getRow(sessionId);
  const clip = store.clips.findRecord(clipId);
  if (clip && session && canHaveClip(session)) {
    store.clips.updateRecord(clipId, {
      departures: run ? measureDepartures(session, run, now) : [],
    });
  } else if (clip) {
    deleteClip(store, clip, now);
  }
  getAssignments(store).removeRow(sessionId);
}
