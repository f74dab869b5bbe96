import { useTranslation } from 'react-i18next';
import { ChecksStoppedNotice } from '@/components/alerts/AlertNotices';
import { Notice } from '@/components/ui/Notice';
import { useIsSocketConnected } from '@/hooks/useConnection';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useFormatter } from '@/hooks/useFormatter';
import type { Gateway, PondEquipment } from '@/lib/devices/types';

interface EquipmentNoticesProps {
  equipment: PondEquipment;
  gateways?: readonly Gateway[];
}

/** Says why tiles are not live: no socket, stopped checks, or an offline gateway. */
export function EquipmentNotices({
  equipment,
  gateways = equipment.gateways,
}: EquipmentNoticesProps) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { getGatewayName } = useDeviceNames();
  if (!useIsSocketConnected())
    return (
      <Notice
        hue="slate"
        icon="cloud-off-outline"
        message={t('notices.noConnection')}
      />
    );

  function renderOfflineNotice(gateway: Gateway) {
    const name = getGatewayName(gateway, equipment);
    const { lastSeen } = gateway.reading;
    return lastSeen ? (
      <Notice
        key={gateway.id}
        hue="amber"
        icon="wifi-off"
        title={t('notices.offlineTitle', { name })}
        message={t('notices.offline', { age: formatter.formatAge(lastSeen) })}
      />
    ) : (
      <Notice
        key={gateway.id}
        icon="timer-sand"
        title={t('notices.waitingTitle', { name })}
        message={t('notices.waiting')}
      />
    );
  }

  return (
    <>
      <ChecksStoppedNotice />
      {gateways.filter(({ isOnline }) => !isOnline).map(renderOfflineNotice)}
    </>
  );
}
