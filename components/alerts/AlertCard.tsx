import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAlert } from '@/hooks/useAlerts';
import type { Alert } from '@/lib/devices/types';
import { AlertSummary } from './AlertSummary';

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
        {!alert.resolvedAt && <Text>{advice}</Text>}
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
