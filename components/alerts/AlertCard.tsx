import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useAlert } from '@/hooks/useAlerts';
import { useFormatter } from '@/hooks/useFormatter';
import { ALERT_ICONS } from '@/lib/devices/styles';
import type { Alert } from '@/lib/devices/types';

function AlertSummary({ alert }: { alert: Alert }) {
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

export function AlertCard({
  alert,
  onPress,
}: {
  alert: Alert;
  onPress(): void;
}) {
  const { t } = useTranslation('alerts');
  const { advice, acknowledge } = useAlert(alert);
  return (
    <Card borderColor={alert.resolvedAt ? 'border' : 'redBorder'}>
      <Pressable
        role="button"
        onPress={onPress}
        className="gap-2 p-3 active:bg-surfaceMuted"
      >
        <AlertSummary alert={alert} />
        {!alert.ackAt && !alert.resolvedAt && <Text>{advice}</Text>}
      </Pressable>
      {!alert.ackAt && (
        <Button
          isCompact
          variant="tinted"
          icon="check"
          label={t('acknowledge')}
          onPress={acknowledge}
          className="mx-3 mb-3"
        />
      )}
    </Card>
  );
}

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
