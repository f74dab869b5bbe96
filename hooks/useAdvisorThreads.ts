import { useMutation, useQuery } from '@tanstack/react-query';
import {
  loadTestRead,
  removeTestRead,
  storeTestRead,
} from '@/lib/advisor/testReads';
import { hasErrorCode } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/queryClient';
import {
  deleteAdvisorThread,
  fetchAdvisorConversation,
  fetchAdvisorThreads,
  type AdvisorConversation,
  type AdvisorExchange,
  type AdvisorMessage,
} from '@/lib/api/services/advisor';
import { syncNow } from '@/lib/sync/accountSync';
import { useHasToken } from './useSession';

const KEYS = {
  threads: ['advisor', 'threads'],
  conversation: (threadId: string) => ['advisor', 'conversation', threadId],
  testRead: (answerId: string) => ['advisor', 'testRead', answerId],
};

export function useAdvisorThreads() {
  return useQuery({
    queryKey: KEYS.threads,
    queryFn: fetchAdvisorThreads,
    enabled: useHasToken(),
  });
}

/** The data is null until the thread's first question is answered. */
export function useAdvisorConversation(threadId: string) {
  return useQuery({
    queryKey: KEYS.conversation(threadId),
    queryFn: () =>
      fetchAdvisorConversation(threadId).catch((error: unknown) => {
        if (hasErrorCode(error, 'notFound')) return null;
        throw error;
      }),
    enabled: useHasToken(),
  });
}

/** Records that `threadId` was just made up on this phone, so that there is nothing to load. */
export function cacheNewThread(threadId: string): void {
  queryClient.setQueryData(KEYS.conversation(threadId), null);
}

export function useTestRead(answerId: string) {
  return useQuery({
    queryKey: KEYS.testRead(answerId),
    queryFn: () => loadTestRead(answerId),
    staleTime: Infinity,
  });
}

/** Shows `exchange` on every screen without waiting for another request. */
export async function cacheExchange(exchange: AdvisorExchange): Promise<void> {
  const { thread, question, answer } = exchange;
  const queryKey = KEYS.conversation(thread.id);
  if (question.waterTest) {
    queryClient.setQueryData(KEYS.testRead(answer.id), exchange);
    await storeTestRead(exchange);
  }
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<AdvisorConversation | null>(
    queryKey,
    (conversation) => {
      const messages = conversation?.messages ?? [];
      const isCached = messages.some(({ id }) => id === question.id);
      return {
        thread,
        messages: isCached ? messages : [...messages, question, answer],
      };
    }
  );
  // The cache may lack earlier messages, if they failed to load or came from another phone.
  void queryClient.invalidateQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey: KEYS.threads });
}

export function useDeleteAdvisorThread(
  threadId: string,
  messages: readonly AdvisorMessage[]
) {
  return useMutation({
    mutationFn: () => deleteAdvisorThread(threadId),
    // The sync removes the links from water tests to the deleted answers.
    onSuccess: () =>
      Promise.allSettled([
        queryClient.invalidateQueries({ queryKey: KEYS.threads }),
        syncNow(),
        ...messages.map(({ id }) => removeTestRead(id)),
      ]),
  });
}
