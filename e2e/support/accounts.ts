import { randomUUID } from 'node:crypto';
import { API_URL } from './environment';

export const DEMO_EMAIL = 'demo@ikemori.test';

export function createEmail() {
  return `keeper-${randomUUID().slice(0, 8)}@example.test`;
}

/** Calls the real API and returns its JSON body. Throws on any status but 2xx. */
export async function callApi(
  method,
  path,
  { body = undefined, token = '' } = {}
) {
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      Authorization: `Bearer ${token}`,
      // gunicorn closes an idle connection after 2 s, which races with its reuse.
      Connection: 'close',
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return text && JSON.parse(text);
}

/** Signs in without a code. `columns` are those of the profile: `{ plan: 'premium' }`. */
export async function createAccount(columns = {}) {
  const { token, profile } = await callApi('POST', '/dev/sessions', {
    body: { email: createEmail(), ...columns },
  });
  const call = (method, path, body = undefined) =>
    callApi(method, path, { body, token });

  return {
    token,
    profile,
    email: profile.email,
    call,

    /** Stores a record through sync, and returns its id. */
    async createRecord(recordType, fields) {
      const recordId = randomUUID();
      const operations = [
        { id: randomUUID(), action: 'create', recordType, recordId, fields },
      ];
      const [{ error }] = (await call('POST', '/sync', { operations })).results;
      if (error)
        throw new Error(`Creating ${recordType} failed: ${error.message}`);
      return recordId;
    },

    async listRecords(recordType) {
      const records = [];
      for (
        let page = { cursor: 0, hasMore: true, changes: [] };
        page.hasMore;
      ) {
        page = await call('GET', `/sync?cursor=${page.cursor}`);
        records.push(
          ...page.changes.filter(
            (change) => change.recordType === recordType && change.record
          )
        );
      }
      return records.map(({ record }) => record);
    },
  };
}

export async function readSignInCode(email) {
  const [latestEmail] = await callApi(
    'GET',
    `/dev/emails?to=${encodeURIComponent(email)}`
  );
  return latestEmail.body.match(/\d{6}/)[0];
}
