import { LONG_TIMEOUT_MS, sendRequest } from '@/lib/api/client';
import { buildMultipartBody } from '@/lib/api/responses';
import type { Language, Schemas } from '@/lib/api/types';

export type AdvisorQuestion = Schemas['AdvisorQuestion'];
export type AdvisorMessage = Schemas['AdvisorMessageResponse'];
export type AdvisorConversation = Schemas['AdvisorConversation'];
export type AdvisorExchange = Schemas['AdvisorExchange'];
export type ScannedFish = Schemas['ScannedFish'];

export function fetchAdvisorThreads() {
  return sendRequest((api) => api.GET('/advisor/threads'));
}

export function fetchAdvisorConversation(id: string) {
  return sendRequest((api) =>
    api.GET('/advisor/threads/{id}', { params: { path: { id } } })
  );
}

export function deleteAdvisorThread(id: string) {
  return sendRequest((api) =>
    api.DELETE('/advisor/threads/{id}', { params: { path: { id } } })
  );
}

export function fetchAdvisorExchange(id: string) {
  return sendRequest((api) =>
    api.GET('/advisor/messages/{id}', { params: { path: { id } } })
  );
}

export function askAdvisor(body: AdvisorQuestion) {
  return sendRequest(
    (api) => api.POST('/advisor/messages', { body }),
    LONG_TIMEOUT_MS
  );
}

export function scanPhoto(file: Blob, language: Language) {
  return sendRequest(
    (api) =>
      api.POST('/scan', { body: buildMultipartBody({ file, language }) }),
    LONG_TIMEOUT_MS
  );
}
