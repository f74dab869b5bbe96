import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GrowthChart } from '@/components/koi/GrowthChart';
import { Fact } from '@/components/ui/Fact';
import { useFormatter } from '@/hooks/useFormatter';
import { useGrowthPoints } from '@/hooks/useKoi';
import { useRecordsBy } from '@/hooks/useRecords';
import { convertFromMetric, getUnit } from '@/lib/format/units';
import {
  calculateGrowth,
  calculateRecentGrowth,
  type Growth,
} from '@/lib/rules/growth';
import { isPastKoi } from '@/lib/rules/koiFilter';
import type { Koi } from '@/lib/sync/recordTypes';
import { EmptyTab, TabLink } from './TabParts';

export function GrowthTab({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const measurementCount = useRecordsBy('measurement', 'koiId', koi.id).length;
  const points = useGrowthPoints(koi.id);
  const latest = points.at(-1);
  const overallGrowth = calculateGrowth(points);
  const recentGrowth = calculateRecentGrowth(points);

  const currentEmptyKind = latest ? 'single' : 'empty';
  const emptyKind = isPastKoi(koi) ? 'past' : currentEmptyKind;

  function formatRate({ cmPerMonth }: Growth): string {
    const unit = getUnit('length', formatter.preferences);
    const value = formatter.formatNumber(convertFromMetric(cmPerMonth, unit), {
      maxDigits: 2,
    });
    return `${value}\u00a0${unit.symbol}`;
  }

  return (
    <>
      {points.length > 1 ? (
        <View className="gap-2 p-3">
          <GrowthChart points={points} />
          {overallGrowth && recentGrowth && (
            <View className="flex-row flex-wrap gap-2">
              {recentGrowth.monthCount < overallGrowth.monthCount && (
                <Fact
                  icon="trending-up"
                  hue="green"
                  value={formatRate(recentGrowth)}
                  caption={t('growth.lately')}
                  className="grow"
                />
              )}
              <Fact
                icon="chart-timeline-variant"
                hue="blue"
                value={formatRate(overallGrowth)}
                caption={t('growth.overall')}
                className="grow"
              />
            </View>
          )}
        </View>
      ) : (
        <EmptyTab
          icon="chart-line"
          hue="blue"
          title={t(`growth.${emptyKind}Title`)}
          message={t(`growth.${emptyKind}Message`)}
        />
      )}
      {latest && (
        <TabLink
          caption={t(`growth.last.${latest.method}`, {
            date: formatter.formatDate(latest.date),
          })}
          label={t('detail.all', { total: measurementCount })}
          onPress={() =>
            navigation.navigate('KoiHistory', {
              koiId: koi.id,
              kind: 'measurement',
            })
          }
        />
      )}
    </>
  );
}
