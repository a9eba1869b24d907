import { countDaysBetween, type LocalDate } from '@doorstep/core';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Text, TextLink } from '../../components/ui';
import { formatDate } from '../../format/dates';
import { useAccount } from '../../hooks/useAccount';
import { useCurrentDate } from '../../hooks/useClockValue';
import { useDogs } from '../../hooks/useRecords';
import {
  retryUpload,
  type UploadErrorCode,
  type UploadJob,
  type UploadStatus,
} from '../../monitor/uploads/uploadJobs';
import { MonitorNote } from './MonitorNote';

const FAILURE_EXPLANATIONS: Partial<Record<UploadErrorCode, string>> = {
  subscriptionRequired:
    'Uploading needs a subscription, so it stays on this phone.',
  unavailable: 'Uploading isn’t available yet, so it stays on this phone.',
};

interface Props {
  job: UploadJob;
  status: UploadStatus | undefined;
}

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

function useClipName({ sessionId }: UploadJob): string {
  const session = useStore(
    useAccount().store.sessions.rows,
    rows => rows.get(sessionId)?.record,
  );
  const dogs = useDogs();
  const dog = dogs.find(({ id }) => id === session?.dogId);
  const dogSuffix = dog && dogs.length > 1 ? ` for ${dog.name}` : '';
  return getClipName(session?.date, useCurrentDate()) + dogSuffix;
}

export function UploadNote({ job, status }: Props): ReactElement {
  const { store } = useAccount();
  const clipName = useClipName(job);

  switch (status?.kind) {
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
