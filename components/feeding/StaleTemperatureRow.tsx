import { useTranslation } from 'react-i18next';
import { Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { usePondTemperature } from '@/hooks/usePondReadings';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { isTemperatureStale } from '@/lib/rules/feeding';

/** Warns, below today's ration, that the ration follows an old temperature. */
export function StaleTemperatureRow({ pondId }: { pondId: string }) {
  const { t } = useTranslation('feeding');
  const { formatAge, formatQuantity } = useFormatter();
  const temperature = usePondTemperature(pondId);
  const openTestForm = useOpenWaterTestForm(pondId);
  const now = useNow();
  if (!temperature || !isTemperatureStale(temperature.takenAt, now))
    return null;

  return (
    <>
      <Divider />
      <ListRow
        icon="thermometer-alert"
        hue="amber"
        title={t('today.measureTemperature')}
        subtitle={t('today.staleTemperature', {
          temperature: formatQuantity('temperature', temperature.value),
          age: formatAge(temperature.takenAt),
        })}
        onPress={() => openTestForm()}
      />
    </>
  );
}
