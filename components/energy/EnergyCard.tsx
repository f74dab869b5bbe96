import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RemoteSwitch } from '@/components/devices/RemoteSwitch';
import { StepperRow } from '@/components/devices/StepperRow';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useEnergy } from '@/hooks/useEnergy';
import { useFormatter } from '@/hooks/useFormatter';
import { formatEnergyPrice } from '@/lib/devices/format';
import { getPriceStep } from '@/lib/devices/tariffForm';
import type { Energy, PondEquipment } from '@/lib/devices/types';
import { DEVICE_RANGES } from '@/lib/generated/deviceRanges';
import { PriceChart } from './PriceChart';

export function EnergyCard({ equipment }: { equipment: PondEquipment }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { language } = useFormatter().preferences;
  const { getDeviceName } = useDeviceNames();
  const { pondId, devices } = equipment;
  const { query, saveSettings } = useEnergy(pondId);
  const heading = {
    icon: 'lightning-bolt',
    hue: 'orange',
    title: t('energy.title'),
  } as const;
  const openTariff = () => navigation.navigate('TariffForm', { pondId });
  const names = devices
    .filter((device) => device.followsPrice && device.mode === 'auto')
    .map(getDeviceName);

  function renderEnergy({ settings, slots }: Energy) {
    if (!settings)
      return (
        <ListCard>
          <ListRow
            {...heading}
            subtitle={t('energy.setUp')}
            onPress={openTariff}
          />
        </ListCard>
      );
    const formatPrice = (price: number) =>
      formatEnergyPrice(price, settings.currency, language);
    return (
      <ListCard>
        <View className="py-1">
          <ListRow
            {...heading}
            subtitle={
              names.length > 0
                ? t('energy.followers', { names: names.join(', ') })
                : t('energy.noFollowers')
            }
            trailing={
              <RemoteSwitch
                label={heading.title}
                isOn={settings.isEnabled}
                onChange={(isEnabled) =>
                  saveSettings({ ...settings, isEnabled })
                }
              />
            }
          />
          <PriceChart
            slots={slots}
            limit={settings.maxPricePerKwh}
            formatPrice={formatPrice}
          />
        </View>
        <StepperRow
          label={t('energy.limit')}
          value={settings.maxPricePerKwh}
          text={formatPrice(settings.maxPricePerKwh)}
          step={getPriceStep(settings.currency)}
          range={DEVICE_RANGES.pricePerKwh}
          onChange={(maxPricePerKwh) =>
            saveSettings({ ...settings, maxPricePerKwh })
          }
        />
        <ListRow
          title={t('tariff.title')}
          value={t(`tariff.sources.${settings.priceSource}`)}
          onPress={openTariff}
        />
      </ListCard>
    );
  }

  return (
    <QueryContent query={query} skeleton={<SkeletonList count={1} />}>
      {renderEnergy}
    </QueryContent>
  );
}
