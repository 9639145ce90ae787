import { QueryClient } from '@tanstack/react-query';
import { isRejection } from '../lib/requestError';
import { AREA_KEY, VIEWER_KEY } from './queryKeys';

const MAX_READ_RETRIES = 1;

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (retryCount, error) => retryCount < MAX_READ_RETRIES && !isRejection(error),
      },
      // Mutations are the writes that bypass the queue. Offline, they fail instead of waiting.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  // cacheBudget.ts evicts these by size instead of by age.
  queryClient.setQueryDefaults(AREA_KEY, { gcTime: Infinity });
  queryClient.setQueryDefaults(VIEWER_KEY, { gcTime: Infinity });
  return queryClient;
}
