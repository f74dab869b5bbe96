import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AutomationSettings } from '@/components/devices/AutomationSettings';
import { DeviceControls } from '@/components/devices/DeviceControls';
import { DeviceQueryScreen } from '@/components/devices/DeviceQueryScreen';
import { EquipmentNotices } from '@/components/devices/EquipmentNotices';
import { PlugGuide } from '@/components/devices/PlugGuide';
import { SafetyNotice } from '@/components/devices/SafetyNotice';
import { ScheduleList } from '@/components/devices/ScheduleList';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useGatewayActions } from '@/hooks/useGateways';
import { useRecord } from '@/hooks/useRecords';
import { needsCalibration } from '@/lib/devices/equipment';
import type { DeviceContext, PlugAddress } from '@/lib/devices/types';
import type { ScreenProps } from '@/lib/navigation/routes';

export function DeviceScreen({ route }: ScreenProps<'Device'>) {
  const { t } = useTranslation('devices');
  return (
    <DeviceQueryScreen
      deviceId={route.params.deviceId}
      skeleton={<SkeletonList />}
      title={t('title')}
    >
      {(context) => <DeviceDetail context={context} />}
    </DeviceQueryScreen>
  );
}

function DeviceDetail({ context }: { context: DeviceContext }) {
  const { t } = useTranslation(['devices', 'common']);
  const navigation = useNavigation();
  const { device, gateway, equipment } = context;
  const pond = useRecord('pond', equipment.pondId);
  const { getDeviceName, getGatewayName } = useDeviceNames();
  const { removeDevice, renewPlugAddress } = useGatewayActions(gateway.id);
  const [address, setAddress] = useState<PlugAddress | null>(null);
  const name = getDeviceName(device);
  const isPlug = gateway.kind === 'plug';
  const hardware = isPlug ? t('plug.name') : getGatewayName(gateway, equipment);

  return (
    <Screen
      overline={pond ? `${pond.name} · ${hardware}` : hardware}
      title={name}
    >
      <ScreenScroll>
        <EquipmentNotices equipment={equipment} gateways={[gateway]} />
        <DeviceControls context={context} />
        <AutomationSettings context={context} />
        {device.channel !== 'topup' && !needsCalibration(device) && (
          <ScheduleList device={device} />
        )}
        <SafetyNotice channel={device.channel} />
        <ListCard>
          <ListRow
            icon="tune"
            hue="slate"
            title={t('settings.title')}
            onPress={() =>
              navigation.navigate('DeviceSettings', { deviceId: device.id })
            }
          />
          {isPlug && (
            <ListRow
              icon="key-outline"
              hue="slate"
              title={t('plug.renew')}
              onPress={() => renewPlugAddress().then(setAddress)}
            />
          )}
          <ListRow
            icon="link-variant-off"
            isDestructive
            title={t('common:actions.remove')}
            onPress={() => removeDevice(name, context)}
          />
        </ListCard>
      </ScreenScroll>
      <Sheet
        isOpen={address !== null}
        title={t('plug.connect')}
        onClose={() => setAddress(null)}
      >
        {address && <PlugGuide address={address} />}
      </Sheet>
    </Screen>
  );
}
