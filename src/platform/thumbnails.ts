import { Platform } from 'react-native';
import { createThumbnail } from 'react-native-create-thumbnail';
import type { Thumbnails } from '../services/media';
import { FILE_SCHEME, toFilePath } from './files/fileUrl';

const MAX_EDGE_PX = 854;
/** The Android module converts the position to microseconds in a 32-bit integer. */
const MAX_POSITION_SEC = 2_147;

/** The iOS module takes a local file as a path, the Android module as a URL. */
function toNativeSource(videoUrl: string): string {
  return Platform.OS === 'ios' && videoUrl.startsWith(FILE_SCHEME)
    ? toFilePath(videoUrl)
    : videoUrl;
}

export const nativeThumbnails: Thumbnails = {
  async createThumbnail({ videoUrl, positionSec, cacheKey }) {
    const { path } = await createThumbnail({
      url: toNativeSource(videoUrl),
      timeStamp: Math.min(positionSec, MAX_POSITION_SEC) * 1000,
      cacheName: cacheKey,
      maxWidth: MAX_EDGE_PX,
      maxHeight: MAX_EDGE_PX,
    });
    return path.startsWith(FILE_SCHEME) ? path : FILE_SCHEME + path;
  },
};
