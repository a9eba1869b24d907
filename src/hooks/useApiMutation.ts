import {
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';
import { ApiError, toApiError } from '../api/ApiError';
import { withTimeout } from '../api/withTimeout';
import { useServices } from '../services/Services';

/** Runs `sendRequest` with the 20 s timeout, fails at once when offline, and reports every failure as `ApiError`. */
export function useApiMutation<Response, Request = void>(
  sendRequest: (request: Request) => Promise<Response>,
  options?: UseMutationOptions<Response, ApiError, Request>,
): UseMutationResult<Response, ApiError, Request> {
  const { connectivity } = useServices();
  return useMutation({
    ...options,
    async mutationFn(request) {
      if (!connectivity.isOnline()) {
        throw new ApiError('connection', 'the device is offline');
      }
      try {
        return await withTimeout(sendRequest(request));
      } catch (error) {
        throw toApiError(error);
      }
    },
  });
}
