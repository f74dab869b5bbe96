import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getServices } from '@/lib/services/registry';
import {
  requestNotificationPermission,
  useNotificationPermissionStore,
} from '@/lib/store/notificationPermission';

/** Shown while the phone would not notify. */
export function NotificationNotice() {
  const { t } = useTranslation(['reminders', 'common']);
  const permission = useNotificationPermissionStore(
    (state) => state.permission
  );
  if (permission === null || permission === 'granted') return null;
  const action =
    permission === 'denied'
      ? {
          label: t('common:actions.openSettings'),
          onPress: () => getServices().openSettings(),
        }
      : {
          label: t('permission.allow'),
          onPress: requestNotificationPermission,
        };

  return (
    <Notice
      hue="amber"
      icon="bell-off-outline"
      title={t('permission.title')}
      message={t('permission.message')}
    >
      <Button variant="outline" isCompact {...action} />
    </Notice>
  );
}
