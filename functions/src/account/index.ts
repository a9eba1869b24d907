import { idSchema } from '@doorstep/core';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import { object } from 'yup';
import { createCallable } from '../callable/createCallable';
import type { Dependencies } from '../dependencies';
import {
  assertDeletionAllowed,
  deleteAccount,
  readDeletionStatus,
} from './deleteAccount';

const requestSchema = object({ uid: idSchema.required() }).required();

export function createAccountFunctions(
  dependencies: Dependencies,
): Record<string, unknown> {
  return {
    deleteAccount: createCallable(dependencies, {
      schema: requestSchema,
      rateLimit: { name: 'deleteAccount', maxCallCount: 10, windowSec: 600 },
      options: { timeoutSeconds: 540 },
      allowsDeletedAccount: true,
      async handleRequest(request, uid, token) {
        await assertDeletionAllowed(dependencies, request.uid, token);
        await deleteAccount(dependencies, uid);
      },
    }),

    // Takes no ID token, because a deleted user's phone can no longer obtain one.
    // `maxInstances` bounds the cost, in place of a per-account rate limit.
    getDeletionStatus: onCall({ maxInstances: 2 }, ({ data }) => {
      if (!requestSchema.isValidSync(data, { strict: true })) {
        throw new HttpsError('invalid-argument', 'uid must be a user id');
      }
      return readDeletionStatus(dependencies, data.uid);
    }),
  };
}
