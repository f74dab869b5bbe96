import { LONG_TIMEOUT_MS, sendRequest } from '@/lib/api/client';
import { ApiError } from '@/lib/api/errors';
import { buildMultipartBody } from '@/lib/api/responses';
import { useSessionStore } from '@/lib/store/session';
import { buildPushRequest } from '@/lib/sync/operations';
import type { SyncTransport } from '@/lib/sync/synchronize';

/** Returns a transport that sends nothing once `accountId` is no longer signed in. */
export function createSyncTransport(accountId: string): SyncTransport {
  const sendAsAccount: typeof sendRequest = async (
    createRequest,
    timeoutMs
  ) => {
    const { profile, token } = useSessionStore.getState();
    if (!token || profile?.id !== accountId) {
      throw new ApiError(
        401,
        'invalidToken',
        `Account ${accountId} is not signed in`
      );
    }
    return sendRequest(createRequest, timeoutMs);
  };

  return {
    pushOperations: (operations, epoch) =>
      sendAsAccount((api) =>
        api.POST('/sync', buildPushRequest(operations, epoch))
      ),
    pullChanges: (cursor) =>
      sendAsAccount(
        (api) => api.GET('/sync', { params: { query: { cursor } } }),
        LONG_TIMEOUT_MS
      ),
    uploadPhoto: (photoId, file) =>
      sendAsAccount(
        (api) =>
          api.POST('/media', { body: buildMultipartBody({ photoId, file }) }),
        LONG_TIMEOUT_MS
      ),
  };
}
