import type { Clip } from '@doorstep/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../services/Services';

/** Shows the first sign or the middle, because a clip opens on the owner leaving. */
export function useClipThumbnail(
  clip: Clip,
  loadedVideoUrl: string | undefined,
): string | undefined {
  const { thumbnails } = useServices();
  const positionSec =
    clip.reading?.firstSignClipSec ?? Math.floor(clip.durationSec / 2);
  const cacheKey = `${clip.id}-${positionSec}`;
  return useQuery({
    queryKey: ['clipThumbnail', cacheKey],
    queryFn: loadedVideoUrl
      ? () =>
          thumbnails.createThumbnail({
            videoUrl: loadedVideoUrl,
            positionSec,
            cacheKey,
          })
      : skipToken,
  }).data;
}
