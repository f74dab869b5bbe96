import { useIsFocused } from '@react-navigation/native';
import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '@/lib/api/queryClient';
import {
  fetchMessages,
  fetchThread,
  fetchThreads,
  fetchUnreadCount,
  markThreadRead,
  openThread,
  reportThread,
  sendMessage,
  setThreadBlock,
} from '@/lib/api/services/inbox';
import type { Schemas } from '@/lib/api/types';
import { useHasToken } from './useSession';

const INBOX_KEY = 'inbox';

function getThreadKey(threadId: string | undefined) {
  return [INBOX_KEY, 'thread', threadId];
}

export function reloadInbox(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [INBOX_KEY] });
}

export function useThreads() {
  return useInfiniteQuery({
    queryKey: [INBOX_KEY, 'threads'],
    queryFn: ({ pageParam }) => fetchThreads(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.threads),
    enabled: useHasToken(),
  });
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: [INBOX_KEY, 'unread'],
    queryFn: fetchUnreadCount,
    enabled: useHasToken(),
  });
  return data?.unreadCount ?? 0;
}

export function useThread(threadId: string | undefined) {
  return useQuery({
    queryKey: getThreadKey(threadId),
    queryFn: threadId ? () => fetchThread(threadId) : skipToken,
    enabled: useHasToken(),
  });
}

/** The messages of a thread, newest first. Those on screen are marked as read. */
export function useMessages({
  id,
  unreadCount,
}: Schemas['InboxThreadResponse']) {
  const query = useInfiniteQuery({
    queryKey: [INBOX_KEY, 'messages', id],
    queryFn: ({ pageParam }) => fetchMessages(id, pageParam),
    initialPageParam: null as number | null,
    getNextPageParam: ({ messages }) => {
      const oldestNumber = messages.at(-1)?.number ?? 1;
      return oldestNumber > 1 ? oldestNumber : null;
    },
    select: ({ pages }) => pages.flatMap((page) => page.messages),
  });
  const { mutate: markRead } = useMutation({
    mutationFn: (number: number) => markThreadRead(id, { number }),
    onSuccess: reloadInbox,
  });
  const isVisible = useIsFocused() && AppState.currentState !== 'background';
  // Reading `isFetching` renders this hook again after the reload on return to the foreground.
  const latestNumber = query.isFetching ? undefined : query.data?.[0]?.number;
  const lastMarkedNumber = useRef(0);

  useEffect(() => {
    if (!isVisible || unreadCount === 0 || !latestNumber) return;
    if (latestNumber === lastMarkedNumber.current) return;
    lastMarkedNumber.current = latestNumber;
    markRead(latestNumber, { onError: () => (lastMarkedNumber.current = 0) });
  }, [isVisible, unreadCount, latestNumber, markRead]);

  return query;
}

export function useOpenThread() {
  return useMutation({
    mutationFn: openThread,
    onSuccess: (thread) =>
      queryClient.setQueryData(getThreadKey(thread.id), thread),
  });
}

/** Sending the same text again after a failure reuses its key, so it cannot arrive twice. */
export function useSendMessage(threadId: string) {
  const unconfirmed = useRef<Schemas['InboxMessageRequest']>(null);
  return useMutation({
    mutationFn: async (text: string) => {
      if (unconfirmed.current?.text !== text)
        unconfirmed.current = { text, idempotencyKey: randomUUID() };
      await sendMessage(threadId, unconfirmed.current);
      unconfirmed.current = null;
    },
    onSuccess: reloadInbox,
  });
}

export function useSetBlock(threadId: string) {
  return useMutation({
    mutationFn: (isBlocked: boolean) => setThreadBlock(threadId, { isBlocked }),
    onSuccess: reloadInbox,
  });
}

export function useReportThread(threadId: string) {
  return useMutation({
    mutationFn: (report: Schemas['ReportRequest']) =>
      reportThread(threadId, report),
  });
}
