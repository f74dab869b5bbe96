import { LONG_TIMEOUT_MS, sendRequest } from '@/lib/api/client';

export function fetchServerRecords() {
  return sendRequest((api) => api.GET('/account/export'), LONG_TIMEOUT_MS);
}

export function downloadImage(id: string) {
  return sendRequest(
    (api) =>
      api.GET('/media/{id}', {
        params: { path: { id } },
        parseAs: 'arrayBuffer',
      }),
    LONG_TIMEOUT_MS
  );
}

export function deleteAccount() {
  return sendRequest((api) => api.DELETE('/account'));
}
