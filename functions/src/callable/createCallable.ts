import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
} from 'firebase-functions/v2/https';
import { ValidationError, type Schema } from 'yup';
import type { Dependencies } from '../dependencies';
import { consumeRateLimit, type RateLimit } from './rateLimit';

interface CallableDefinition<Request, Response> {
  schema: Schema<Request>;
  rateLimit: RateLimit;
  options?: CallableOptions;
  /** Only for the function that resumes an interrupted deletion. */
  allowsDeletedAccount?: boolean;
  handleRequest(
    request: Request,
    uid: string,
    token: DecodedIdToken,
  ): Promise<Response>;
}

function validateRequest<Request>(
  schema: Schema<Request>,
  data: unknown,
): Request {
  try {
    return schema.validateSync(data ?? {}, { strict: true });
  } catch (error) {
    throw ValidationError.isError(error)
      ? new HttpsError('invalid-argument', error.message)
      : error;
  }
}

/** Wraps `handleRequest` in authentication, input validation, the tombstone check and a rate limit. */
export function createCallable<Request, Response>(
  dependencies: Dependencies,
  {
    schema,
    rateLimit,
    options = {},
    allowsDeletedAccount = false,
    handleRequest,
  }: CallableDefinition<Request, Response>,
): CallableFunction<unknown, Promise<Response>> {
  // `onCall` verifies the Authorization header's ID token with the Admin SDK.
  return onCall(options, async ({ auth, data }) => {
    if (!auth) {
      throw new HttpsError(
        'unauthenticated',
        'the request has no valid ID token',
      );
    }
    const request = validateRequest(schema, data);
    const { isAccountDeleted } = await consumeRateLimit(
      dependencies,
      auth.uid,
      rateLimit,
    );
    if (isAccountDeleted && !allowsDeletedAccount) {
      throw new HttpsError('unauthenticated', `user ${auth.uid} is deleted`);
    }
    return handleRequest(request, auth.uid, auth.token);
  });
}
