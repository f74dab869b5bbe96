import { MutationCache, QueryClient } from '@tanstack/react-query';
import { openUpgradeSheetForError } from '@/lib/store/upgrade';
import { ApiError } from './errors';

export const queryClient = new QueryClient({
  mutationCache: new MutationCache({
    onError(error) {
      if (error instanceof ApiError && error.status === 402)
        openUpgradeSheetForError(error);
    },
  }),
  // Offline, a request fails at once, so that its screen can say "Needs connection".
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, staleTime: 15_000 },
    mutations: { networkMode: 'always' },
  },
});
