import { useTranslation } from 'react-i18next';
import {
  DeviceGrid,
  DeviceGridSkeleton,
} from '@/components/devices/DeviceGrid';
import { EquipmentLinks } from '@/components/devices/EquipmentLinks';
import { EquipmentNotices } from '@/components/devices/EquipmentNotices';
import { LiveReadings } from '@/components/devices/LiveReadings';
import { TopupCard } from '@/components/devices/TopupCard';
import { EnergyCard } from '@/components/energy/EnergyCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { useIsSocketConnected } from '@/hooks/useConnection';
import { usePondEquipment } from '@/hooks/useEquipment';
import { useRecord } from '@/hooks/useRecords';
import { listDeviceContexts } from '@/lib/devices/equipment';
import type { PondEquipment } from '@/lib/devices/types';
import type { ScreenProps } from '@/lib/navigation/routes';

export function DevicesScreen({ route, navigation }: ScreenProps<'Devices'>) {
  const { t } = useTranslation('devices');
  const { pondId } = route.params;
  const pond = useRecord('pond', pondId);
  const query = usePondEquipment(pondId);
  const isConnected = useIsSocketConnected();
  if (!pond) return <MissingRecordScreen title={t('title')} />;

  const isOnline =
    isConnected && query.data?.gateways.some((gateway) => gateway.isOnline);
  const pairing = {
    icon: 'qrcode-scan',
    label: t('controller.pair'),
    onPress: () => navigation.navigate('PairController', { pondId }),
  } as const;
  const emptyState = (
    <EmptyState
      icon="router-wireless"
      title={t('empty.title')}
      message={t('empty.message')}
      action={pairing}
    >
      <Button
        variant="tinted"
        icon="power-plug-outline"
        label={t('plug.add')}
        onPress={() => navigation.navigate('PlugSetup', { pondId })}
      />
    </EmptyState>
  );

  return (
    <Screen
      overline={
        query.data
          ? `${pond.name} · ${t(isOnline ? 'online' : 'offline')}`
          : pond.name
      }
      title={t('title')}
      actions={query.data && <IconButton {...pairing} />}
      headerContent={query.data && <LiveReadings equipment={query.data} />}
    >
      <ScreenScroll>
        <QueryContent query={query} skeleton={<DeviceGridSkeleton />}>
          {(equipment) =>
            equipment ? <Equipment equipment={equipment} /> : emptyState
          }
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}

function Equipment({ equipment }: { equipment: PondEquipment }) {
  const contexts = listDeviceContexts([equipment]);
  const valves = contexts.filter(({ device }) => device.channel === 'topup');
  return (
    <>
      <EquipmentNotices equipment={equipment} />
      <DeviceGrid
        contexts={contexts.filter((context) => !valves.includes(context))}
      />
      {valves.map((context) => (
        <TopupCard key={context.device.id} context={context} />
      ))}
      <EnergyCard equipment={equipment} />
      <EquipmentLinks equipment={equipment} />
    </>
  );
}
