export function respondWithError(status, code, details = {}) {
  return Response.json({ code, message: code, details }, { status });
}

async function readBody(request) {
  const isJson = request.headers.get('Content-Type') === 'application/json';
  return isJson ? request.json() : undefined;
}

/**
 * Answers `fetch` from `handlers`, keyed like `GET /vets`. A handler is a body, or a function of
 * `{ body, query }` that returns a body or a `Response`. Any other request fails as it does offline.
 */
export function installFakeApi(handlers) {
  const requests = [];
  globalThis.fetch = async (request) => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const details = {
      route,
      body: await readBody(request),
      query: Object.fromEntries(url.searchParams),
    };
    requests.push(details);
    if (!(route in handlers)) throw new TypeError('Network request failed');
    const handler = handlers[route];
    const result =
      typeof handler === 'function' ? await handler(details) : handler;
    if (result instanceof Response) return result.clone();
    return result === null
      ? new Response(null, { status: 204 })
      : Response.json(result);
  };
  return requests;
}

/** Handlers of a server that accepts every operation and has nothing new. */
export function createSyncHandlers(getProfile, getRecord) {
  return {
    'GET /profile': getProfile,
    'GET /inbox/unread': { unreadCount: 0 },
    'GET /equipment': { ponds: [] },
    'GET /alerts': { alerts: [] },
    'GET /transfers': { transfers: [] },
    'GET /sync': { changes: [], cursor: 1, hasMore: false, epoch: 'epoch' },
    'POST /sync': ({ body }) => ({
      results: body.operations.map(({ id, recordType, recordId }) => ({
        id,
        status: 200,
        error: null,
        record: getRecord(recordType, recordId) ?? null,
      })),
    }),
  };
}
