import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ApiError } from '@/lib/api/errors';
import {
  importWaterTests,
  type ImportRequest,
} from '@/lib/api/services/waterTestImport';
import { IMPORT_LIMITS } from '@/lib/generated/importLimits';
import type { ImportOptions } from '@/lib/rules/importOptions';
import { getServices } from '@/lib/services/registry';
import type { PickedDocument } from '@/lib/services/types';
import { requestSync, syncNow } from '@/lib/sync/accountSync';
import { createRecordId } from '@/lib/sync/writes';
import { useSocketEvent } from './useConnection';

const PREVIEW_TEST_COUNT = 5;

export interface ImportFile extends PickedDocument {
  /** Tells two picks of one file name apart. */
  id: string;
}

export type WaterTestImport = ReturnType<typeof useWaterTestImport>;

/** Resolves to null if the keeper cancels. An oversized file is refused before any upload. */
export async function pickImportFile(): Promise<ImportFile | null> {
  const document = await getServices().documents.pickDocument();
  if (!document) return null;
  if (document.content.size > IMPORT_LIMITS.fileBytes)
    throw new ApiError(
      413,
      'spreadsheetTooLarge',
      `file has ${document.content.size} bytes`
    );
  return { ...document, id: createRecordId() };
}

export function useWaterTestImport(pondId: string, file: ImportFile) {
  const [options, setOptions] = useState<ImportOptions>({});
  const [progress, setProgress] = useState<{
    done: number;
    total: number;
  } | null>(null);
  const request: ImportRequest = { pondId, file: file.content, options };

  useSocketEvent('importProgress', (event) => {
    if (event.pondId === pondId)
      setProgress({ done: event.readRowCount, total: event.totalRowCount });
  });

  async function sendFile(dryRun: boolean) {
    setProgress(null);
    // The server must know the pond, and the tests that the file may duplicate.
    await syncNow();
    return importWaterTests(request, { dryRun, maxTests: PREVIEW_TEST_COUNT });
  }

  const preview = useQuery({
    queryKey: ['importPreview', pondId, file.id, options],
    queryFn: () => sendFile(true),
    placeholderData: (previous) => previous,
    // Each refetch would upload the file again.
    staleTime: 'static',
  });
  const commit = useMutation({
    mutationFn: () => sendFile(false),
    onSuccess: requestSync,
  });

  return { options, setOptions, progress, preview, commit };
}
