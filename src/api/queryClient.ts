import { QueryClient } from '@tanstack/react-query';

/** Requests fail at once when offline and are retried by the owner, so no screen waits silently. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always', retry: false },
    },
  });
}
