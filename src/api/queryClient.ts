import { QueryClient } from '@tanstack/react-query';

import { isTransientError } from './ApiError';

const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
    },
    // Offline, a mutation fails at once with a message; writes that can wait use the queue.
    mutations: { networkMode: 'always' },
  },
});
