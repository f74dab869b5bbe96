import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { getServices } from '@/lib/services/registry';
import { askConfirmation } from '@/lib/store/dialog';
import { showToast } from '@/lib/store/toast';

/** Shares or saves a picture of the view that holds `cardRef`. */
export function useCardExport(code: string) {
  const { t } = useTranslation(['studio', 'common']);
  const { documents, snapshots, openSettings } = getServices();
  const cardRef = useRef<View>(null);

  function captureCard(): Promise<string> {
    if (!cardRef.current) throw new Error('cardRef is not attached to a view');
    return snapshots.captureView(cardRef.current);
  }

  async function shareCard() {
    const uri = await captureCard();
    await documents.shareFile({
      uri,
      name: `ikemori-${code}.png`,
      mimeType: 'image/png',
    });
  }

  async function saveCard() {
    const outcome = await snapshots.saveToPhotos(await captureCard());
    if (outcome === 'saved') return showToast(t('card.saved'));
    const shouldOpenSettings = await askConfirmation({
      icon: 'image-off-outline',
      title: t('card.saveDenied.title'),
      message: t('card.saveDenied.message'),
      confirmLabel: t('common:actions.openSettings'),
      cancelLabel: t('common:actions.notNow'),
    });
    if (shouldOpenSettings) await openSettings();
  }

  return { cardRef, shareCard, saveCard };
}
