import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { FontScaleLimit } from '@/components/ui/FontScaleLimit';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { ComparedKoi } from '@/hooks/useKoiComparison';
import { convertFromMetric, getUnit } from '@/lib/format/units';
import {
  calculateGrowth,
  calculateRecentGrowth,
  type Growth,
} from '@/lib/rules/growth';
import { SeriesBadge } from './SeriesBadge';

const ROW_CLASSES = 'flex-row items-center gap-2 px-3';
const CELL_CLASSES = 'w-[23%] text-right';

/** Growth per month, with the koi that has lately grown fastest first. */
export function GrowthTable({
  compared,
}: {
  compared: readonly ComparedKoi[];
}) {
  const { t } = useTranslation('compare');
  const getRate = ({ points }: ComparedKoi) =>
    calculateRecentGrowth(points)?.cmPerMonth ?? -Number.MAX_VALUE;
  const ranked = [...compared].sort(
    (first, second) => getRate(second) - getRate(first)
  );
  return (
    <FontScaleLimit>
      <ListCard>
        <View aria-hidden className={`${ROW_CLASSES} bg-surfaceMuted py-2`}>
          <Text
            variant="captionStrong"
            color="textSecondary"
            className="flex-1"
          >
            {t('table.koi')}
          </Text>
          {(['recent', 'overall'] as const).map((column) => (
            <Text
              key={column}
              variant="captionStrong"
              color="textSecondary"
              className={CELL_CLASSES}
            >
              {t(`table.${column}`)}
            </Text>
          ))}
        </View>
        {ranked.map((series) => (
          <GrowthRow key={series.koiId} series={series} />
        ))}
      </ListCard>
    </FontScaleLimit>
  );
}

function GrowthRow({
  series: { koi, points, colorIndex },
}: {
  series: ComparedKoi;
}) {
  const { t } = useTranslation('compare');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const unit = getUnit('length', formatter.preferences);
  const latest = points.at(-1);
  const length = latest
    ? formatter.formatQuantity('length', latest.lengthCm)
    : t('table.notMeasured');

  function formatRate(growth: Growth | null): string {
    if (!growth) return '–';
    const rate = formatter.formatNumber(
      convertFromMetric(growth.cmPerMonth, unit),
      { minDigits: 2 }
    );
    return growth.cmPerMonth > 0 ? `+${rate}` : rate;
  }
  const recent = formatRate(calculateRecentGrowth(points));
  const overall = formatRate(calculateGrowth(points));

  return (
    <Pressable
      role="button"
      aria-label={`${koi.name}, ${length}, ${t('table.recent')} ${recent}, ${t('table.overall')} ${overall}`}
      onPress={() => navigation.navigate('KoiDetail', { koiId: koi.id })}
      className={`${ROW_CLASSES} min-h-14 py-1.5 active:bg-surfaceMuted`}
    >
      <SeriesBadge colorIndex={colorIndex} />
      <View className="flex-1">
        <Text variant="strong" numberOfLines={1}>
          {koi.name}
        </Text>
        <Text variant="small" color="textSecondary">
          {length}
        </Text>
      </View>
      <Text variant="bold" className={CELL_CLASSES}>
        {recent}
      </Text>
      <Text color="textSecondary" className={CELL_CLASSES}>
        {overall}
      </Text>
    </Pressable>
  );
}
