import { sendRequest } from '@/lib/api/client';

export async function fetchAlerts() {
  return (await sendRequest((api) => api.GET('/alerts'))).alerts;
}

export function acknowledgeAlert(id: string) {
  return sendRequest((api) =>
    api.POST('/alerts/{id}/acknowledge', { params: { path: { id } } })
  );
}
