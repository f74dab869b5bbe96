import { useTranslation } from 'react-i18next';
import { getServices } from '@/lib/services/registry';
import { askConfirmation } from '@/lib/store/dialog';

const ICONS = {
  camera: 'camera-off-outline',
  location: 'map-marker-off-outline',
} as const;

/** Returns a function that explains a denied permission and offers the phone's settings. */
export function usePermissionPrompt(): (
  permission: keyof typeof ICONS
) => Promise<void> {
  const { t } = useTranslation();
  return async (permission) => {
    const shouldOpenSettings = await askConfirmation({
      icon: ICONS[permission],
      title: t(`permissions.${permission}.title`),
      message: t(`permissions.${permission}.message`),
      confirmLabel: t('actions.openSettings'),
      cancelLabel: t('actions.notNow'),
    });
    if (shouldOpenSettings) await getServices().openSettings();
  };
}
