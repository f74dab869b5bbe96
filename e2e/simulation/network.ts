/** The app's requests over a connection that loses, repeats and forges messages. */
import createClient from 'openapi-fetch';
import { API_URL } from '@/e2e/support/environment';
import { buildMultipartBody, readResponse } from '@/lib/api/responses';
import type { paths } from '@/lib/generated/api';
import { buildPushRequest } from '@/lib/sync/operations';
import type { SyncTransport } from '@/lib/sync/synchronize';
import type { Random } from './random';

const FAULT_WEIGHTS = {
  none: 80,
  droppedRequest: 3,
  droppedResponse: 6,
  repeatedRequest: 3,
  lateDuplicate: 3,
  outage: 2,
  gatewayError: 2,
  captivePortal: 1,
};

export class FaultyNetwork {
  isReliable = false;
  readonly faultCounts: Record<string, number> = {};
  private lateDuplicates: Request[] = [];

  constructor(private readonly random: Random) {}

  /** `onResponseInFlight` runs after the server has answered and before the phone knows. */
  createTransport(
    token: string,
    onResponseInFlight: () => Promise<void>
  ): SyncTransport {
    const api = createClient<paths>({
      baseUrl: API_URL,
      headers: { Authorization: `Bearer ${token}` },
      fetch: async (request) => {
        const response = await this.sendRequest(request);
        await onResponseInFlight();
        return response;
      },
    });
    return {
      pushOperations: (operations, epoch) =>
        readResponse(api.POST('/sync', buildPushRequest(operations, epoch))),
      pullChanges: (cursor) =>
        readResponse(api.GET('/sync', { params: { query: { cursor } } })),
      uploadPhoto: (photoId, file) =>
        readResponse(
          api.POST('/media', { body: buildMultipartBody({ photoId, file }) })
        ),
    };
  }

  /** Delivers copies of requests that their phones have long since seen answered. */
  async deliverLateDuplicates(): Promise<void> {
    for (const request of this.lateDuplicates.splice(0))
      await fetchCompletely(request);
  }

  private async sendRequest(request: Request): Promise<Response> {
    const fault = this.isReliable
      ? 'none'
      : this.random.drawWeighted(FAULT_WEIGHTS);
    this.faultCounts[fault] = (this.faultCounts[fault] ?? 0) + 1;
    if (fault === 'droppedRequest') throw new TypeError('No connection');
    if (fault === 'captivePortal') return new Response('<h1>Log in</h1>');
    if (fault === 'outage') {
      const body = { code: 'serviceUnavailable', message: '', details: {} };
      return Response.json(body, { status: 503 });
    }
    if (fault === 'repeatedRequest') await fetchCompletely(request.clone());
    if (fault === 'lateDuplicate') this.lateDuplicates.push(request.clone());

    const response = await fetchCompletely(request);
    if (fault === 'droppedResponse') throw new TypeError('Connection reset');
    if (fault === 'gatewayError')
      return new Response('<h1>Bad Gateway</h1>', { status: 502 });
    return response;
  }
}

async function fetchCompletely(request: Request): Promise<Response> {
  const response = await fetch(request);
  const body = await response.text();
  if (response.status >= 500) {
    // The app would retry and hide it, so the run is failed here.
    console.error(`${request.url} answered ${response.status}: ${body}`);
    process.exitCode = 1;
  }
  return new Response(body, response);
}
