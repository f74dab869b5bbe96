import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useDeviceStatus } from '@/hooks/useDeviceStatus';
import { needsCalibration } from '@/lib/devices/equipment';
import type { Device, DeviceContext } from '@/lib/devices/types';
import { FeedNowButton } from './FeedNowButton';
import { RemoteSwitch } from './RemoteSwitch';
import { TopupSwitch } from './TopupCard';

/** With any other reason a rule holds the output, and a switch would misstate the mode. */
const SWITCHABLE_REASONS: Device['reason'][] = ['manual', 'paused', 'notReady'];

export function TileControl({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const { device } = context;
  const { name } = useDeviceStatus(context);
  const { setMode } = useDeviceActions(context);
  if (needsCalibration(device)) return null;
  if (device.channel === 'feeder')
    return <FeedNowButton context={context} isCompact />;
  if (device.channel === 'topup') return <TopupSwitch context={context} />;
  if (device.mode !== 'auto' && SWITCHABLE_REASONS.includes(device.reason))
    return (
      <RemoteSwitch
        label={name}
        isOn={device.isOn === true}
        onChange={(isOn) => setMode(isOn ? 'on' : 'off')}
      />
    );
  return (
    <View className="pointer-events-none min-h-7 flex-row items-center gap-1 rounded-full bg-primaryTint px-2.5">
      <Icon
        name={device.mode === 'auto' ? 'autorenew' : 'shield-check-outline'}
        size={16}
        color="primary"
      />
      <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
        {t(`modes.${device.mode}`)}
      </Text>
    </View>
  );
}
