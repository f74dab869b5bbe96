import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryClient } from '@/lib/api/queryClient';
import { acknowledgeAlert, fetchAlerts } from '@/lib/api/services/alerts';
import { formatMetric } from '@/lib/devices/format';
import type { Alert } from '@/lib/devices/types';
import { getServices } from '@/lib/services/registry';
import { useSocketEvent } from './useConnection';
import { useFormatter } from './useFormatter';
import { useRecord } from './useRecords';
import { useHasToken } from './useSession';

const ALERTS_KEY = ['alerts'];

/** The server's order: unacknowledged first, then newest first. */
function compareAlerts(a: Alert, b: Alert): number {
  const acknowledgementOrder = Number(!!a.ackAt) - Number(!!b.ackAt);
  return acknowledgementOrder || Date.parse(b.at) - Date.parse(a.at);
}

function storeAlert(alert: Alert): void {
  queryClient.setQueryData<Alert[]>(
    ALERTS_KEY,
    (alerts) =>
      alerts &&
      [alert, ...alerts.filter(({ id }) => id !== alert.id)].sort(compareAlerts)
  );
}

export function useAlerts() {
  return useQuery({
    queryKey: ALERTS_KEY,
    queryFn: fetchAlerts,
    enabled: useHasToken(),
  });
}

export function useUnacknowledgedAlertCount(): number {
  return useAlerts().data?.filter(({ ackAt }) => !ackAt).length ?? 0;
}

/** The text of `alert`, and its action. */
export function useAlert(alert: Alert) {
  const { t } = useTranslation('alerts');
  const formatter = useFormatter();
  const pond = useRecord('pond', alert.pondId);
  const metric = alert.type === 'levelLow' ? 'levelPct' : 'tempC';
  const values = {
    source: alert.sourceName,
    value:
      alert.value === null ? '' : formatMetric(formatter, metric, alert.value),
  };
  return {
    title: t(`causes.${alert.cause}.title`, values),
    advice: t(`causes.${alert.cause}.advice`, values),
    origin: [pond?.name, formatter.formatDateTime(alert.at)]
      .filter(Boolean)
      .join(' · '),
    acknowledge: async () => storeAlert(await acknowledgeAlert(alert.id)),
  };
}

/** Keeps the alerts current, and shows push messages as notifications. Mounted once. */
export function useAlertUpdates(): void {
  useSocketEvent('alertChanged', ({ alert }) => storeAlert(alert));
  useSocketEvent('pushMessage', ({ title, body, link }) => {
    const { notifications, reportError } = getServices();
    notifications.showNow({ title, body, link }).catch(reportError);
  });
}
