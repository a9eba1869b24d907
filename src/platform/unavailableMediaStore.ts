import { ApiError } from '../api/ApiError';
import type { MediaStore } from '../services/media';

async function rejectAsUnavailable(): Promise<never> {
  throw new ApiError('unavailable', 'this build has no MediaStore adapter');
}

/** Used until a deployment supplies an adapter for its storage vendor. */
export const unavailableMediaStore: MediaStore = {
  put: rejectAsUnavailable,
  getUrl: rejectAsUnavailable,
  remove: rejectAsUnavailable,
};
