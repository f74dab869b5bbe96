import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useIsSocketConnected } from '@/hooks/useConnection';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useProfile } from '@/hooks/useSession';
import type { Gateway, PondEquipment } from '@/lib/devices/types';
import { joinParts } from '@/lib/format/text';

/** The pond's other equipment screens, and its controllers and plugs. */
export function EquipmentLinks({ equipment }: { equipment: PondEquipment }) {
  const { t } = useTranslation(['devices', 'alerts']);
  const navigation = useNavigation();
  const isConnected = useIsSocketConnected();
  const isPremium = useProfile()?.plan === 'premium';
  const { getGatewayName } = useDeviceNames();
  const { pondId } = equipment;

  function openGateway({ id, kind }: Gateway) {
    const device = equipment.devices.find(({ gatewayId }) => gatewayId === id);
    if (kind === 'plug' && device)
      navigation.navigate('Device', { deviceId: device.id });
    else navigation.navigate('Controller', { gatewayId: id });
  }

  return (
    <>
      <Section title={t('sections.more')}>
        <ListCard>
          <ListRow
            icon="chart-line"
            title={t('history.title')}
            subtitle={t('history.subtitle')}
            onPress={() => navigation.navigate('DeviceHistory', { pondId })}
          />
          <ListRow
            icon="bell-ring-outline"
            hue="pink"
            title={t('alerts:thresholds.title')}
            onPress={() => navigation.navigate('AlertThresholds', { pondId })}
          />
          <ListRow
            icon="view-dashboard-outline"
            hue="purple"
            title={t('panels.title')}
            value={isPremium ? undefined : t('panels.premium')}
            onPress={() => navigation.navigate('Panels')}
          />
        </ListCard>
      </Section>
      <Section title={t('sections.hardware')}>
        <ListCard>
          {equipment.gateways.map((gateway) => (
            <ListRow
              key={gateway.id}
              icon={
                gateway.kind === 'plug'
                  ? 'power-plug-outline'
                  : 'router-wireless'
              }
              hue="slate"
              title={getGatewayName(gateway, equipment)}
              subtitle={joinParts([
                gateway.kind === 'plug' && t('plug.name'),
                t(isConnected && gateway.isOnline ? 'online' : 'offline'),
              ])}
              onPress={() => openGateway(gateway)}
            />
          ))}
          <ListRow
            icon="plus"
            title={t('plug.add')}
            onPress={() => navigation.navigate('PlugSetup', { pondId })}
          />
        </ListCard>
      </Section>
    </>
  );
}
