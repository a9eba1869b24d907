import type {
  ClipReading,
  CreateUploadRequest,
  CreateUploadResponse,
} from '@doorstep/core';
import type { FirebaseClients } from './firebaseClients';
import { callFunction } from './functionsApi';

export interface ClipApi {
  createUpload(request: CreateUploadRequest): Promise<CreateUploadResponse>;
  /** Returns the stored reading, and analyzes the clip first when there is none. */
  readClip(sessionId: string): Promise<ClipReading>;
}

export function createClipApi({ functions }: FirebaseClients): ClipApi {
  return {
    createUpload: request => callFunction(functions, 'createUpload', request),
    readClip: sessionId => callFunction(functions, 'readClip', { sessionId }),
  };
}
