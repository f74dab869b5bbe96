import { LONG_TIMEOUT_MS, sendRequest } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

export type StudioCard = Schemas['StudioCardResponse'];

export async function fetchStudioCards() {
  return (await sendRequest((api) => api.GET('/studio-cards'))).cards;
}

export function createStudioCard(body: Schemas['StudioCardRequest']) {
  return sendRequest(
    (api) => api.POST('/studio-card', { body }),
    LONG_TIMEOUT_MS
  );
}

export function setCardVisibility(id: string, isPublic: boolean) {
  return sendRequest((api) =>
    api.PATCH('/studio-cards/{id}', {
      params: { path: { id } },
      body: { isPublic },
    })
  );
}

export function deleteStudioCard(id: string) {
  return sendRequest((api) =>
    api.DELETE('/studio-cards/{id}', { params: { path: { id } } })
  );
}

export function lookUpCard(code: string) {
  return sendRequest((api) =>
    api.GET('/studio-cards/by-code/{code}', { params: { path: { code } } })
  );
}
