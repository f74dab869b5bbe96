import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAlert } from '@/hooks/useAlerts';
import { useFormatter } from '@/hooks/useFormatter';
import type { Alert } from '@/lib/devices/types';
import { AlertSummary } from './AlertSummary';

export function AlertSheet({
  alert,
  onClose,
}: {
  alert: Alert;
  onClose(): void;
}) {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { advice, acknowledge } = useAlert(alert);

  function openDevices() {
    onClose();
    navigation.navigate('Devices', { pondId: alert.pondId });
  }

  function acknowledgeAndClose() {
    onClose();
    return acknowledge();
  }

  return (
    <Sheet isOpen title={t('single')} onClose={onClose}>
      <AlertSummary alert={alert} />
      <View className="gap-2 rounded-card bg-surfaceMuted p-3">
        <Text>{advice}</Text>
        {alert.resolvedAt && (
          <Text variant="small" color="textSecondary">
            {t('resolvedAt', {
              time: formatter.formatDateTime(alert.resolvedAt),
            })}
          </Text>
        )}
      </View>
      {!alert.ackAt && (
        <Button
          icon="check"
          label={t('acknowledge')}
          onPress={acknowledgeAndClose}
        />
      )}
      <Button
        variant="tinted"
        icon="power-plug-outline"
        label={t('openDevices')}
        onPress={openDevices}
      />
    </Sheet>
  );
}
