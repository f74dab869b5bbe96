import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { NumberedStep } from '@/components/ui/NumberedStep';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useEquipment } from '@/hooks/useEquipment';
import type { PlugAddress } from '@/lib/devices/types';
import { showToast } from '@/lib/store/toast';

const STEPS = ['wifi', 'enable', 'tls', 'paste'] as const;

/** The steps that point a Shelly plug at `address`, and whether it has connected. */
export function PlugGuide({ address }: { address: PlugAddress }) {
  const { t } = useTranslation('devices');
  const { data: isOnline } = useEquipment((ponds) =>
    ponds.some(({ gateways }) =>
      gateways.some(
        (gateway) => gateway.id === address.gatewayId && gateway.isOnline
      )
    )
  );

  async function copyAddress() {
    await setStringAsync(address.url);
    showToast(t('plug.copied'));
  }

  return (
    <>
      <View role="status" className="items-start">
        <StatusPill
          status={isOnline ? 'green' : 'grey'}
          icon={isOnline ? undefined : 'timer-sand'}
          label={t(isOnline ? 'plug.connected' : 'plug.waiting')}
        />
      </View>
      <Card className="gap-3 p-3">
        {STEPS.map((step, index) => (
          <NumberedStep key={step} stepNumber={index + 1}>
            <Text>{t(`plug.steps.${step}`)}</Text>
          </NumberedStep>
        ))}
        <View className="gap-1 rounded-control bg-surfaceMuted p-3">
          <Text selectable variant="strong">
            {address.url}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('plug.secret')}
          </Text>
        </View>
        <Button
          variant="tinted"
          icon="content-copy"
          label={t('plug.copy')}
          onPress={copyAddress}
        />
      </Card>
    </>
  );
}
