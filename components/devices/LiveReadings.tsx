import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsSocketConnected } from '@/hooks/useConnection';
import { useLiveValues } from '@/hooks/useEquipment';
import { useFormatter } from '@/hooks/useFormatter';
import { splitMetric } from '@/lib/devices/format';
import { METRICS } from '@/lib/devices/styles';
import type { Metric, PondEquipment } from '@/lib/devices/types';

const LIVE_LABEL_KEYS = {
  tempC: 'live.temp',
  levelPct: 'live.level',
  powerW: 'live.power',
} as const;

interface LiveReadingProps {
  metric: Metric;
  value: number | null;
  hasFault?: boolean;
  variant?: 'title' | 'display';
}

/** A reading on the navy header. */
export function LiveReading({
  metric,
  value,
  hasFault,
  variant = 'title',
}: LiveReadingProps) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const parts = value === null ? null : splitMetric(formatter, metric, value);
  const idleLabel = t(hasFault ? 'live.fault' : `metrics.${metric}`);
  return (
    <View accessible className="shrink">
      <Text variant={variant} color={parts ? 'onHeader' : 'overline'}>
        {parts?.value ?? '–'}
        {parts && (
          <Text
            variant="small"
            color="overline"
            className="font-normal"
          >{`\u00a0${parts.unit}`}</Text>
        )}
      </Text>
      <View className="flex-row items-center gap-1.5">
        {parts && <View className="h-2 w-2 rounded-full bg-live" />}
        {!parts && hasFault && (
          <Icon name="alert" size={14} color="accentOnHeader" />
        )}
        <Text variant="small" color="overline" className="shrink">
          {parts ? t(LIVE_LABEL_KEYS[metric]) : idleLabel}
        </Text>
      </View>
    </View>
  );
}

export function LiveReadings({ equipment }: { equipment: PondEquipment }) {
  const values = useLiveValues(equipment.pondId);
  const isConnected = useIsSocketConnected();
  const gateways = equipment.gateways.filter(
    ({ isOnline }) => isConnected && isOnline
  );
  const faults = {
    tempC: gateways.some(({ reading }) => reading.hasTempFault),
    levelPct: gateways.some(({ reading }) => reading.hasLevelFault),
    powerW: false,
  };
  return (
    <View className="flex-row gap-2">
      {METRICS.map((metric) => (
        <View key={metric} className="flex-auto">
          <LiveReading
            metric={metric}
            value={values[metric]}
            hasFault={faults[metric]}
          />
        </View>
      ))}
    </View>
  );
}
