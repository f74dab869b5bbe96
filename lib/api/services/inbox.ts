import { sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export function openThread(listingId: string) {
  const params = { path: { id: listingId } };
  return sendRequest((api) => api.POST('/listings/{id}/thread', { params }));
}

export function fetchThreads(cursor: string | null) {
  return sendRequest((api) =>
    api.GET('/inbox/threads', { params: { query: { cursor } } })
  );
}

export function fetchUnreadCount() {
  return sendRequest((api) => api.GET('/inbox/unread'));
}

export function fetchThread(id: string) {
  return sendRequest((api) =>
    api.GET('/inbox/threads/{id}', { params: { path: { id } } })
  );
}

export function fetchMessages(id: string, before: number | null) {
  const params = { path: { id }, query: { before } };
  return sendRequest((api) =>
    api.GET('/inbox/threads/{id}/messages', { params })
  );
}

export function sendMessage(id: string, body: Schemas['InboxMessageRequest']) {
  return sendRequest((api) =>
    api.POST('/inbox/threads/{id}/messages', { params: { path: { id } }, body })
  );
}

export function markThreadRead(id: string, body: Schemas['InboxReadRequest']) {
  return sendRequest((api) =>
    api.POST('/inbox/threads/{id}/read', { params: { path: { id } }, body })
  );
}

export function setThreadBlock(id: string, body: Schemas['InboxBlockRequest']) {
  return sendRequest((api) =>
    api.PUT('/inbox/threads/{id}/block', { params: { path: { id } }, body })
  );
}

export function reportThread(id: string, body: Schemas['ReportRequest']) {
  return sendRequest((api) =>
    api.POST('/inbox/threads/{id}/report', { params: { path: { id } }, body })
  );
}
