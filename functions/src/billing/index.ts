import type { Session } from '@doorstep/core';
import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { object, string } from 'yup';
import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import { recordFreeSession } from './recordFreeSession';
import { syncEntitlement } from './syncEntitlement';

const MAX_RECEIPT_LENGTH = 100_000;

export function createBillingFunctions(
  dependencies: Dependencies,
): Record<string, unknown> {
  return {
    syncEntitlement: createCallable(dependencies, {
      schema: object({ receipt: string().max(MAX_RECEIPT_LENGTH).required() }),
      rateLimit: { name: 'syncEntitlement', maxCallCount: 30, windowSec: 600 },
      handleRequest: ({ receipt }, uid) =>
        syncEntitlement(dependencies, uid, receipt),
    }),

    recordFreeSession: onDocumentWritten(
      { document: 'users/{uid}/sessions/{sessionId}', retry: true },
      ({ data, params }) =>
        recordFreeSession(dependencies, params.uid, {
          before: data?.before.data() as Session | undefined,
          after: data?.after.data() as Session | undefined,
        }),
    ),
  };
}
