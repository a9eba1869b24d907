import { formatCount } from '@doorstep/core';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../hooks/useAccount';
import {
  getUploadJobs,
  getUploadStatuses,
} from '../../monitor/uploads/uploadJobs';
import { MonitorNote } from './MonitorNote';
import { UploadNote } from './UploadNote';

/** Describes one upload and counts the others, so that a long queue leaves room for the camera. */
export function UploadNotes(): ReactElement | null {
  const { store } = useAccount();
  const statuses = useStore(getUploadStatuses(store));
  const jobs = Array.from(useStore(getUploadJobs(store).rows).values()).filter(
    ({ id }) => statuses[id]?.kind !== 'recording',
  );
  const shownJob =
    jobs.find(({ id }) => statuses[id]?.kind === 'uploading') ??
    jobs[jobs.length - 1];
  if (!shownJob) {
    return null;
  }
  return (
    <>
      <UploadNote job={shownJob} status={statuses[shownJob.id]} />
      {jobs.length > 1 && (
        <MonitorNote
          icon={Film}
          message={`${formatCount(jobs.length - 1, 'more clip is', 'more clips are')} waiting on this phone`}
        />
      )}
    </>
  );
}
