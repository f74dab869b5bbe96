import { sendRequest } from '@/lib/api/client';
import { buildMultipartBody } from '@/lib/api/responses';
import type { Schemas } from '@/lib/api/types';

/** Covers the upload of a full-size file on a slow connection, and the reading of its rows. */
const IMPORT_TIMEOUT_MS = 300_000;

export interface ImportRequest {
  pondId: string;
  file: Blob;
  options: Schemas['ImportOptions'];
}

export function importWaterTests(
  { pondId, file, options }: ImportRequest,
  query: { dryRun: boolean; maxTests: number }
) {
  return sendRequest(
    (api) =>
      api.POST('/ponds/{id}/water-tests/import', {
        params: { path: { id: pondId }, query },
        body: buildMultipartBody({ file, options: JSON.stringify(options) }),
      }),
    IMPORT_TIMEOUT_MS
  );
}
