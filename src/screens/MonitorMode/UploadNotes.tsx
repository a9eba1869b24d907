import { countDaysBetween, type LocalDate } from '@doorstep/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ApiErrorCode } from '../../api/ApiError';
import { Text, TextLink } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useUploadStatus } from '../../hooks/clips/useClip';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useDogs } from '../../hooks/useRecords';
import {
  getUploadJobs,
  retryUpload,
  type UploadJob,
} from '../../monitor/uploads/uploadJobs';
import { MonitorNote } from './MonitorNote';

const FAILURE_EXPLANATIONS: Partial<Record<ApiErrorCode, string>> = {
  subscriptionRequired: 'That needs a subscription, so it stays on this phone.',
  unavailable: 'That isn’t available yet, so it stays on this phone.',
};

function getClipName(
  date: LocalDate | undefined,
  currentDate: LocalDate,
): string {
  if (date === undefined) {
    return 'a clip';
  }
  return (
    ['today’s clip', 'yesterday’s clip'][countDaysBetween(date, currentDate)] ??
    `the clip from ${formatDate(date, 'short')}`
  );
}

function UploadNote({ job }: { job: UploadJob }): ReactElement | null {
  const { store } = useAccount();
  const status = useUploadStatus(job.id);
  const session = useStore(
    store.sessions.rows,
    rows => rows.get(job.sessionId)?.record,
  );
  const dogs = useDogs();
  const dog = dogs.find(({ id }) => id === session?.dogId);
  const dogSuffix = dog && dogs.length > 1 ? ` for ${dog.name}` : '';
  const clipName = getClipName(session?.date, useCurrentDate()) + dogSuffix;

  switch (status?.kind) {
    case 'recording':
      return null;
    case 'uploading':
      return (
        <MonitorNote
          icon={CloudUpload}
          message={`Uploading ${clipName}`}
          trailing={
            <Text color="onHeroSecondary">
              {Math.round(status.fraction * 100)}%
            </Text>
          }
        />
      );
    case 'failed': {
      const explanation =
        FAILURE_EXPLANATIONS[status.errorCode] ??
        'It’s safe here, and we’ll keep trying.';
      return (
        <MonitorNote
          icon={CloudOff}
          message={`We couldn’t upload ${clipName}. ${explanation}`}
          trailing={
            <TextLink
              label="Retry"
              color="onHero"
              onPress={() => retryUpload(store, job.id)}
            />
          }
        />
      );
    }
    default:
      return (
        <MonitorNote
          icon={CloudUpload}
          message={`Waiting to upload ${clipName}`}
        />
      );
  }
}

export function UploadNotes(): ReactElement[] {
  const jobs = useStore(getUploadJobs(useAccount().store).rows);
  return Array.from(jobs.values(), job => (
    <UploadNote key={job.id} job={job} />
  ));
}
