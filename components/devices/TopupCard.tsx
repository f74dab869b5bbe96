import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useDeviceStatus } from '@/hooks/useDeviceStatus';
import { useFormatter } from '@/hooks/useFormatter';
import { getTopupLock, needsCalibration } from '@/lib/devices/equipment';
import { CHANNEL_STYLES } from '@/lib/devices/styles';
import type { DeviceContext, PondEquipment } from '@/lib/devices/types';
import { RemoteSwitch } from './RemoteSwitch';

export function TopupCard({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { device } = context;
  const { text, color, isOnline } = useDeviceStatus(context);
  const { icon, hue } = CHANNEL_STYLES.topup;
  return (
    <Card
      className="gap-2 p-3"
      borderColor={color === 'red' ? 'redBorder' : 'border'}
    >
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          onPress={() => navigation.navigate('Device', { deviceId: device.id })}
          className="min-h-11 flex-1 flex-row items-center gap-2 active:opacity-70"
        >
          <IconCircle name={icon} hue={isOnline ? hue : 'slate'} />
          <View className="flex-1">
            <Text variant="bold">{device.name ?? t('topup.title')}</Text>
            <Text variant="small" color={color}>
              {text}
            </Text>
          </View>
          {needsCalibration(device) && <Icon name="chevron-right" size={22} />}
        </Pressable>
        {!needsCalibration(device) && (
          <View className={isOnline ? 'opacity-100' : 'opacity-40'}>
            <TopupSwitch context={context} />
          </View>
        )}
      </View>
      {!needsCalibration(device) && (
        <TopupUsage equipment={context.equipment} />
      )}
      <TopupLockNotice context={context} />
    </Card>
  );
}

export function TopupSwitch({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const { setMode } = useDeviceActions(context);
  const { device } = context;
  return (
    <RemoteSwitch
      label={t('topup.title')}
      isOn={device.mode === 'auto' && !getTopupLock(device)}
      onChange={(isOn) => setMode(isOn ? 'auto' : 'off')}
    />
  );
}

export function TopupUsage({ equipment }: { equipment: PondEquipment }) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { topupAddedL, topupLimitL } = equipment;
  return (
    <View accessible className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="small" color="textSecondary">
          {t('topup.added')}
        </Text>
        <Text variant="label">
          {t('topup.addedOfLimit', {
            added: formatter.splitQuantity('volume', topupAddedL).value,
            limit: formatter.formatQuantity('volume', topupLimitL),
          })}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-surfaceMuted">
        <View
          className="h-2 rounded-full bg-cyan"
          style={{ width: `${Math.min(topupAddedL / topupLimitL, 1) * 100}%` }}
        />
      </View>
    </View>
  );
}

export function TopupLockNotice({ context }: { context: DeviceContext }) {
  const { t } = useTranslation(['devices', 'alerts']);
  const { setMode } = useDeviceActions(context);
  const lock = getTopupLock(context.device);
  if (!lock) return null;
  return (
    <Notice
      hue="red"
      icon="lock-outline"
      message={t(`alerts:causes.${lock}.advice`)}
    >
      <Button
        isCompact
        variant="outline"
        label={t('topup.reEnable')}
        onPress={() => setMode('auto')}
      />
    </Notice>
  );
}
