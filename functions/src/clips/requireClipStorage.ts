import { HttpsError } from 'firebase-functions/v2/https';
import type { Dependencies } from '../dependencies';
import type { ClipStorage } from './clipStorage';

export function requireClipStorage({ clipStorage }: Dependencies): ClipStorage {
  if (!clipStorage) {
    throw new HttpsError('unimplemented', 'this deployment has no clipStorage');
  }
  return clipStorage;
}
