import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  resumeInterruptedPick,
  runRecoverablePick,
  useRecoveredPickStore,
} from '@/lib/navigation/photoRecovery';
import { getServices } from '@/lib/services/registry';
import type { PhotoPickResult, PickedPhoto } from '@/lib/services/types';
import { showErrorToast, showToast } from '@/lib/store/toast';
import { usePermissionPrompt } from './usePermissionPrompt';

export type PickedPhotosHandler = (
  photos: [PickedPhoto, ...PickedPhoto[]]
) => unknown;

/**
 * Opens the camera or the gallery, and explains a denied permission or an unreadable file.
 * `onPicked` also receives the photos of a pick that an earlier launch began on this screen.
 */
export function usePhotoPicker(onPicked: PickedPhotosHandler, maxCount = 1) {
  const { t } = useTranslation();
  const { photoPicker } = getServices();
  const routeKey = useRoute().key;
  const showPermissionPrompt = usePermissionPrompt();
  const recoveredResult = useRecoveredPickStore((state) =>
    state.routeKey === routeKey ? state.result : undefined
  );

  async function handleResult(result: PhotoPickResult): Promise<void> {
    if (result.status === 'denied') await showPermissionPrompt('camera');
    if (result.status === 'unreadable')
      showToast(t('photos.unreadable'), 'error');
    if (result.status !== 'picked') return;
    const [firstPhoto, ...otherPhotos] = result.photos;
    if (firstPhoto) await onPicked([firstPhoto, ...otherPhotos]);
  }

  const takeRecoveredResult = useEffectEvent((result: PhotoPickResult) => {
    useRecoveredPickStore.setState({}, true);
    handleResult(result).catch(showErrorToast);
  });
  useEffect(() => {
    if (recoveredResult) takeRecoveredResult(recoveredResult);
  }, [recoveredResult]);

  const runPick = (pickPhotos: () => Promise<PhotoPickResult>) =>
    runRecoverablePick(routeKey, pickPhotos).then(handleResult);
  return {
    takePhoto: () => runPick(photoPicker.takePhoto),
    choosePhotos: () => runPick(() => photoPicker.choosePhotos(maxCount)),
  };
}

/** Resumes, once per launch, a pick during which Android ended the app. */
export function usePhotoRecovery(): void {
  useEffect(() => {
    resumeInterruptedPick().catch(showErrorToast);
  }, []);
}
