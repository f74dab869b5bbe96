import { useTranslation } from 'react-i18next';
import { Fact } from '@/components/ui/Fact';
import { useLiveValues } from '@/hooks/useEquipment';
import { useFormatter } from '@/hooks/useFormatter';
import { usePondWater } from '@/hooks/useWaterTests';
import { formatMetric } from '@/lib/devices/format';

export function PondTemperatureFact({ pondId }: { pondId: string }) {
  const { t } = useTranslation(['ponds', 'devices']);
  const formatter = useFormatter();
  const reading = usePondWater(pondId).readings.tempC;
  const live = useLiveValues(pondId);
  const tempC = live.tempC ?? reading?.value;
  if (tempC === undefined) return null;
  const liveCaption =
    live.levelPct === null
      ? t('devices:live.temp')
      : t('devices:live.withLevel', {
          level: formatMetric(formatter, 'levelPct', live.levelPct),
        });
  return (
    <Fact
      icon="thermometer"
      hue="pink"
      value={formatter.formatQuantity('temperature', tempC)}
      caption={live.tempC === null ? t('atLastTest') : liveCaption}
      className="min-w-[148px] max-w-full"
    />
  );
}
