import { useTranslation } from 'react-i18next';
import type { Device, Gateway, PondEquipment } from '@/lib/devices/types';

export function useDeviceNames() {
  const { t } = useTranslation('devices');
  const getDeviceName = (device: Device) =>
    device.name ?? t(`channels.${device.channel}`);

  function getGatewayName(gateway: Gateway, equipment: PondEquipment): string {
    const device = equipment.devices.find(
      ({ gatewayId }) => gatewayId === gateway.id
    );
    if (gateway.kind === 'plug' && device) return getDeviceName(device);
    return gateway.name ?? t('controller.name');
  }

  return { getDeviceName, getGatewayName };
}
