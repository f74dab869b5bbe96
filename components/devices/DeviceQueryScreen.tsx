import {
  QueryScreen,
  type QueryScreenProps,
} from '@/components/ui/QueryScreen';
import { useEquipment } from '@/hooks/useEquipment';
import { listDeviceContexts } from '@/lib/devices/equipment';
import type { DeviceContext } from '@/lib/devices/types';

export function DeviceQueryScreen({
  deviceId,
  ...screen
}: { deviceId: string } & Omit<QueryScreenProps<DeviceContext>, 'query'>) {
  const query = useEquipment(
    (ponds) =>
      listDeviceContexts(ponds).find(({ device }) => device.id === deviceId) ??
      null
  );
  return <QueryScreen query={query} {...screen} />;
}
