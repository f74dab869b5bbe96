import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useHaveChecksStopped } from '@/hooks/useEquipment';
import { getServices } from '@/lib/services/registry';
import { useAreNotificationsDenied } from '@/lib/store/notificationPermission';

export function ChecksStoppedNotice() {
  const { t } = useTranslation('alerts');
  if (!useHaveChecksStopped()) return null;
  return (
    <Notice
      hue="red"
      icon="alert-octagon"
      title={t('checksStopped.title')}
      message={t('checksStopped.message')}
    />
  );
}

export function NotificationsOffNotice() {
  const { t } = useTranslation(['alerts', 'common']);
  if (!useAreNotificationsDenied()) return null;
  return (
    <Notice
      hue="amber"
      icon="bell-off-outline"
      title={t('notificationsOff.title')}
      message={t('notificationsOff.message')}
    >
      <Button
        isCompact
        variant="outline"
        label={t('common:actions.openSettings')}
        onPress={getServices().openSettings}
      />
    </Notice>
  );
}
