import { idSchema } from '@doorstep/core';
import {
  onDocumentUpdated,
  onDocumentWritten,
  type Change,
  type DocumentSnapshot,
} from 'firebase-functions/v2/firestore';
import { object } from 'yup';
import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { createUpload, createUploadSchema } from './createUpload';
import { readClip } from './readClip';
import {
  handleClipChange,
  handleSessionChange,
  type RecordChange,
} from './triggers';

/** The temporary directory is held in memory, so an instance takes one clip at a time. */
const ANALYSIS_OPTIONS = {
  memory: '2GiB',
  concurrency: 1,
  timeoutSeconds: 540,
} as const;

function toRecordChange<T>(
  change: Change<DocumentSnapshot> | undefined,
): RecordChange<T> {
  return {
    before: change?.before.data() as T | undefined,
    after: change?.after.data() as T | undefined,
  };
}

export function createClipFunctions(
  dependencies: Dependencies,
): Record<string, unknown> {
  return {
    createUpload: createCallable(dependencies, {
      schema: createUploadSchema,
      rateLimit: { name: 'createUpload', maxCallCount: 60, windowSec: 600 },
      handleRequest: ({ clipId }, uid) =>
        createUpload(dependencies, uid, clipId),
    }),

    readClip: createCallable(dependencies, {
      schema: object({ sessionId: idSchema.required() }),
      rateLimit: { name: 'readClip', maxCallCount: 60, windowSec: 600 },
      options: ANALYSIS_OPTIONS,
      handleRequest: ({ sessionId }, uid) =>
        readClip(dependencies, uid, sessionId),
    }),

    processClip: onDocumentWritten(
      {
        document: 'users/{uid}/clips/{clipId}',
        retry: true,
        ...ANALYSIS_OPTIONS,
      },
      ({ params, data }) =>
        handleClipChange(dependencies, params.uid, toRecordChange(data)),
    ),

    deleteSessionClips: onDocumentUpdated(
      { document: 'users/{uid}/sessions/{sessionId}', retry: true },
      ({ params, data }) =>
        handleSessionChange(dependencies, params.uid, toRecordChange(data)),
    ),
  };
}
