import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { ApiError } from '@/lib/api/errors';
import { scanPhoto } from '@/lib/api/services/advisor';
import { getServices } from '@/lib/services/registry';
import type { PickedPhoto } from '@/lib/services/types';
import { useScanStore, type ScanHandler } from '@/lib/store/scan';
import { useSettingsStore } from '@/lib/store/settings';

/** Only a file in the document directory can be uploaded, so a copy exists during the request. */
async function uploadForScan({ uri }: PickedPhoto) {
  const { files } = getServices();
  const path = `scans/${randomUUID()}.jpg`;
  await files.copyFrom(uri, path);
  try {
    const file = await files.readBlob(path);
    if (!file)
      throw new ApiError(410, 'photoFileMissing', `${path} does not exist`);
    return await scanPhoto(
      file,
      useSettingsStore.getState().preferences.language
    );
  } finally {
    await files.removeFile(path);
  }
}

/** `variables` is the photo of the latest scan. */
export function useScan() {
  return useMutation({ mutationFn: uploadForScan });
}

/** Returns a function that opens the Scan screen, which calls `onAccept` with a confirmed result. */
export function useOpenScan(onAccept: ScanHandler): () => void {
  const navigation = useNavigation();
  const handleAccept = useEffectEvent(onAccept);
  // After an interrupted photo pick, the Scan screen reopens above the form without a press.
  useEffect(() => {
    useScanStore.setState({ onAccept: (...result) => handleAccept(...result) });
  }, []);
  return () => {
    useScanStore.setState({ onAccept });
    navigation.navigate('Scan');
  };
}
