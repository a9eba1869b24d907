import { httpsCallable, type Functions } from 'firebase/functions';
import { toApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS, withTimeout } from './withTimeout';

/** Calls a Cloud Function with the ID token, and rejects with `ApiError`. */
export async function callFunction<Request, Response>(
  functions: Functions,
  name: string,
  request: Request,
): Promise<Response> {
  // The SDK encodes an undefined field as null, which the request schemas reject.
  const definedFields: Request = JSON.parse(JSON.stringify(request));
  const sendRequest = httpsCallable<Request, Response>(functions, name, {
    timeout: REQUEST_TIMEOUT_MS,
  });
  try {
    // The SDK's timeout does not cover the token refresh that precedes the request.
    const result = await withTimeout(sendRequest(definedFields));
    return result.data;
  } catch (error) {
    throw toApiError(error);
  }
}
