import { useTranslation } from 'react-i18next';
import { getTopupLock } from '@/lib/devices/equipment';
import { describeDeviceStatus } from '@/lib/devices/statusText';
import type { DeviceContext } from '@/lib/devices/types';
import { useIsSocketConnected } from './useConnection';
import { useDeviceNames } from './useDeviceNames';
import { useFormatter } from './useFormatter';

export function useDeviceStatus(context: DeviceContext) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { device, gateway } = context;
  const isOnline = useIsSocketConnected() && gateway.isOnline;
  const hasFault =
    isOnline && (device.hasPowerFault || getTopupLock(device) !== undefined);
  return {
    name: useDeviceNames().getDeviceName(device),
    isOnline,
    text: isOnline ? describeDeviceStatus(context, t, formatter) : t('offline'),
    color: hasFault ? ('red' as const) : ('textSecondary' as const),
  };
}
