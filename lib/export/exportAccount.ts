import { ApiError } from '@/lib/api/errors';
import {
  downloadImage,
  fetchServerRecords,
} from '@/lib/api/services/accountData';
import type { Profile } from '@/lib/api/types';
import { formatIsoDay } from '@/lib/format/dates';
import { getServices } from '@/lib/services/registry';
import { getLocalStore, syncNow } from '@/lib/sync/accountSync';
import { RECORD_TYPES } from '@/lib/sync/recordDefinitions';
import { getRecordView } from '@/lib/sync/recordStore';
import { writeExport, type ExportOptions, type ExportResult } from './archive';
import type { RecordLists } from './contents';

function ignoreApiError(error: unknown): null {
  if (error instanceof ApiError) return null;
  throw error;
}

/** Returns a reader of the phone's own file, else of the server's while that can be reached. */
function createImageReader(
  isServerReachable: boolean
): ExportOptions['readImage'] {
  const store = getLocalStore();
  let canDownload = isServerReachable;
  return async (imageId) => {
    const localFile = await store.readPhoto(imageId);
    if (localFile) return new Uint8Array(await localFile.arrayBuffer());
    if (!canDownload) return null;
    try {
      return new Uint8Array(await downloadImage(imageId));
    } catch (error) {
      // Without this, each remaining photo would wait for its own timeout.
      if (error instanceof ApiError && error.code === 'network')
        canDownload = false;
      return ignoreApiError(error);
    }
  };
}

/** Exports all that is available: without a connection, what the phone holds. */
export async function exportAccount(
  profile: Profile,
  options: Pick<ExportOptions, 'onProgress' | 'signal'>
): Promise<ExportResult | null> {
  const { documents } = getServices();
  const serverData = await syncNow()
    .then(fetchServerRecords)
    .catch(ignoreApiError);
  if (options.signal.aborted) return null;
  const view = getRecordView();
  const records = Object.fromEntries(
    RECORD_TYPES.map((type) => [type, view.listRecords(type)])
  ) as RecordLists;
  documents.removeExportFiles();
  return writeExport(
    { profile, records, serverData },
    {
      ...options,
      baseName: `ikemori-${formatIsoDay(new Date())}`,
      readImage: createImageReader(serverData !== null),
      createFile: documents.createExportFile,
    }
  );
}
