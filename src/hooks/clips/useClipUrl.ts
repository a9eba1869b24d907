import type { Clip } from '@doorstep/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { withTimeout } from '../../api/withTimeout';
import { getClipFilePath } from '../../monitor/uploads/uploadJobs';
import { useServices } from '../../services/Services';
import { useUploadJob } from './useClip';

/** Prefers the local file, which plays before the upload and without a connection. */
export function useClipUrl(clip: Clip): UseQueryResult<string> {
  const { fileSystem, mediaStore } = useServices();
  const job = useUploadJob(clip.id);
  const localPath = job && getClipFilePath(fileSystem, job);
  return useQuery({
    queryKey: ['clipUrl', clip.objectKey, localPath],
    queryFn: () =>
      localPath
        ? fileSystem.getUrl(localPath)
        : withTimeout(mediaStore.getUrl(clip.objectKey)),
    // A storage vendor's URL can expire.
    gcTime: 0,
  });
}
