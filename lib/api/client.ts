import createClient, { type Client } from 'openapi-fetch';
import type { paths } from '@/lib/generated/api';
import { getServices } from '@/lib/services/registry';
import { setOnline } from '@/lib/store/connection';
import { refuseToken, useSessionStore } from '@/lib/store/session';
import { ApiError } from './errors';
import { readResponse, type ApiResult } from './responses';

export type ApiClient = Client<paths>;

const DEFAULT_TIMEOUT_MS = 15_000;
/** For uploads, and for model calls, which the server itself ends after 30 s. */
export const LONG_TIMEOUT_MS = 90_000;

/**
 * Sends one request with the session's token and returns its body. Throws `ApiError`.
 *
 * @example sendRequest((api) => api.GET('/profile'))
 */
export async function sendRequest<Data>(
  createRequest: (api: ApiClient) => Promise<ApiResult<Data>>,
  timeoutMs = DEFAULT_TIMEOUT_MS
): Promise<Data> {
  const { token } = useSessionStore.getState();
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const api = createClient<paths>({
    baseUrl: getServices().apiUrl,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    signal: controller.signal,
  });
  try {
    const data = await readResponse(createRequest(api));
    setOnline(true);
    return data;
  } catch (error) {
    if (error instanceof ApiError) {
      setOnline(error.code !== 'network');
      if (error.status === 401) refuseToken(token, error.code);
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
