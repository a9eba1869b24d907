import type { Clip, Session } from '@doorstep/core';
import { useStore } from 'zustand';
import {
  getUploadJobs,
  getUploadStatuses,
  type UploadJob,
  type UploadStatus,
} from '../../monitor/uploads/uploadJobs';
import { useAccount } from '../useAccount';

export function useSessionClip({ clipId }: Session): Clip | undefined {
  const clip = useStore(useAccount().store.clips.rows, rows =>
    clipId === undefined ? undefined : rows.get(clipId)?.record,
  );
  return clip?.deletedAt === undefined ? clip : undefined;
}

export function useUploadJob(clipId: string): UploadJob | undefined {
  const { store } = useAccount();
  return useStore(getUploadJobs(store).rows, jobs => jobs.get(clipId));
}

export function useUploadStatus(clipId: string): UploadStatus | undefined {
  const { store } = useAccount();
  return useStore(getUploadStatuses(store), statuses => statuses[clipId]);
}
