import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useDeviceActions, useDeviceStatus } from '@/hooks/useDevice';
import { useRecord } from '@/hooks/useRecords';
import { needsCalibration } from '@/lib/devices/equipment';
import { CHANNEL_STYLES } from '@/lib/devices/styles';
import type { Device, DeviceContext } from '@/lib/devices/types';
import { RemoteSwitch } from './Controls';
import { FeedNowButton } from './FeedNowButton';
import { TopupSwitch } from './TopupCard';

/** With any other reason a rule holds the output, and a switch would misstate the mode. */
const SWITCHABLE_REASONS: Device['reason'][] = ['manual', 'paused', 'notReady'];

interface DeviceGridProps {
  contexts: readonly DeviceContext[];
  showsPond?: boolean;
}

export function DeviceGrid({ contexts, showsPond }: DeviceGridProps) {
  return (
    <View className="flex-row flex-wrap gap-3">
      {contexts.map((context) => (
        <DeviceTile
          key={context.device.id}
          context={context}
          showsPond={showsPond}
        />
      ))}
    </View>
  );
}

function DeviceTile({
  context,
  showsPond,
}: {
  context: DeviceContext;
  showsPond?: boolean;
}) {
  const navigation = useNavigation();
  const { device, equipment } = context;
  const { name, text, color, isOnline } = useDeviceStatus(context);
  const pond = useRecord('pond', showsPond ? equipment.pondId : undefined);
  const { icon, hue } = CHANNEL_STYLES[device.channel];
  return (
    <Card
      className="grow basis-2/5"
      borderColor={color === 'red' ? 'redBorder' : 'border'}
    >
      <Pressable
        role="button"
        aria-label={[name, pond?.name, text].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Device', { deviceId: device.id })}
        className="grow p-3 active:bg-surfaceMuted"
      >
        <IconCircle name={icon} hue={isOnline ? hue : 'slate'} />
        <Text variant="bold" numberOfLines={2} className="pt-1.5">
          {name}
        </Text>
        <Text variant="small" color={color}>
          {text}
        </Text>
        {pond && (
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            className="pt-0.5"
          >
            {pond.name}
          </Text>
        )}
      </Pressable>
      <View
        pointerEvents="box-none"
        className="absolute right-3 top-2 h-11 justify-center"
      >
        <TileControl context={context} />
      </View>
    </Card>
  );
}

function TileControl({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const { device } = context;
  const { name, isOnline } = useDeviceStatus(context);
  const { setMode } = useDeviceActions(context);
  if (needsCalibration(device)) return null;
  if (device.channel === 'feeder')
    return <FeedNowButton context={context} isCompact />;
  if (device.channel === 'topup') return <TopupSwitch context={context} />;
  if (device.mode !== 'auto' && SWITCHABLE_REASONS.includes(device.reason))
    return (
      <RemoteSwitch
        label={name}
        isOn={isOnline && device.isOn === true}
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
