import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconCircle } from '@/components/ui/Icon';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useAlert } from '@/hooks/useAlerts';
import { ALERT_ICONS } from '@/lib/devices/styles';
import type { Alert } from '@/lib/devices/types';

export function AlertSummary({ alert }: { alert: Alert }) {
  const { t } = useTranslation('alerts');
  const { title, origin } = useAlert(alert);
  const isActive = !alert.resolvedAt;
  return (
    <View className="flex-row gap-3">
      <IconCircle
        name={ALERT_ICONS[alert.type]}
        hue={isActive ? 'red' : 'slate'}
        size={44}
      />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="bold">{title}</Text>
        <Text variant="small" color="textSecondary">
          {origin}
        </Text>
        <StatusPill
          variant="plain"
          status={isActive ? 'red' : 'green'}
          label={t(isActive ? 'active' : 'resolved')}
        />
      </View>
    </View>
  );
}
