import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useUnacknowledgedAlertCount } from '@/hooks/useAlerts';
import { useProfile } from '@/hooks/useSession';

export function AlertBell() {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const count = useUnacknowledgedAlertCount();
  if (!useProfile()) return null;
  return (
    <IconButton
      icon="bell-outline"
      label={t('title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Alerts')}
    />
  );
}
