import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useDeviceStatus } from '@/hooks/useDeviceStatus';
import { useFormatter } from '@/hooks/useFormatter';
import {
  getTopupLock,
  isDosing,
  needsCalibration,
} from '@/lib/devices/equipment';
import { formatUpcomingTime } from '@/lib/devices/format';
import { CHANNEL_STYLES } from '@/lib/devices/styles';
import type { DeviceContext, DeviceMode } from '@/lib/devices/types';
import { showErrorToast } from '@/lib/store/toast';
import { FeedNowButton } from './FeedNowButton';
import { TopupLockNotice, TopupUsage } from './TopupCard';

/** The state of a device, its mode and its main action. */
export function DeviceControls({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { device } = context;
  const { text, color, isOnline } = useDeviceStatus(context);
  const { setMode } = useDeviceActions(context);
  const { icon, hue } = CHANNEL_STYLES[device.channel];
  const modes: DeviceMode[] = isDosing(device.channel)
    ? ['off', 'auto']
    : ['off', 'on', 'auto'];
  const isHeldOff = device.reason === 'paused' || getTopupLock(device);
  return (
    <Card className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconCircle name={icon} hue={isOnline ? hue : 'slate'} size={48} />
        <View className="flex-1">
          <Text variant="heading" color={color === 'red' ? 'red' : 'text'}>
            {text}
          </Text>
          {isOnline && device.reason === 'price' && device.reasonUntil && (
            <Text variant="small" color="textSecondary">
              {t('detail.priceResumes', {
                time: formatUpcomingTime(formatter, device.reasonUntil),
              })}
            </Text>
          )}
        </View>
      </View>
      {!needsCalibration(device) && (
        <SegmentedControl
          label={t('modes.label')}
          options={modes.map((mode) => ({
            value: mode,
            label: t(`modes.${mode}`),
          }))}
          value={isHeldOff ? 'off' : device.mode}
          onChange={(mode) => setMode(mode).catch(showErrorToast)}
        />
      )}
      <MainAction context={context} />
    </Card>
  );
}

function MainAction({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const navigation = useNavigation();
  const { device } = context;
  const { keepOff, setMode, startRun } = useDeviceActions(context);
  if (needsCalibration(device))
    return (
      <Button
        icon="tune"
        label={t('detail.setUp')}
        onPress={() =>
          navigation.navigate('DeviceSettings', { deviceId: device.id })
        }
      />
    );
  if (device.channel === 'feeder') return <FeedNowButton context={context} />;
  if (device.reason === 'paused')
    return (
      <Button
        isCompact
        variant="destructive"
        label={t('pause.keepOff')}
        onPress={keepOff}
      />
    );
  if (device.channel !== 'topup') return null;
  if (getTopupLock(device)) return <TopupLockNotice context={context} />;
  return (
    <>
      <TopupUsage equipment={context.equipment} />
      {device.reason === 'filling' ? (
        <Button
          variant="destructive"
          icon="stop"
          label={t('topup.stop')}
          onPress={() => setMode('off')}
        />
      ) : (
        <Button
          icon="water-plus-outline"
          label={t('topup.now')}
          onPress={() => startRun()}
        />
      )}
    </>
  );
}
