import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HistoryChart } from '@/components/devices/HistoryChart';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useReadingHistory } from '@/hooks/useEquipment';
import { useRecord } from '@/hooks/useRecords';
import { METRICS } from '@/lib/devices/styles';
import type { HistoryRange } from '@/lib/devices/types';
import type { ScreenProps } from '@/lib/navigation/routes';

const RANGES: HistoryRange[] = ['day', 'week', 'month', 'year'];

export function DeviceHistoryScreen({ route }: ScreenProps<'DeviceHistory'>) {
  const { t } = useTranslation('devices');
  const pond = useRecord('pond', route.params.pondId);
  const [range, setRange] = useState<HistoryRange>('day');
  const query = useReadingHistory(route.params.pondId, range);

  return (
    <Screen
      overline={pond?.name}
      title={t('history.title')}
      headerContent={
        <SegmentedControl
          variant="header"
          label={t('history.range')}
          options={RANGES.map((value) => ({
            value,
            label: t(`history.ranges.${value}`),
          }))}
          value={range}
          onChange={setRange}
        />
      }
    >
      <ScreenScroll>
        <QueryContent
          query={query}
          skeleton={
            <SkeletonCards count={METRICS.length}>
              <SkeletonRow />
              <Skeleton className="mx-3 mb-3 h-40" />
            </SkeletonCards>
          }
        >
          {(history) =>
            history.points.some((point) =>
              METRICS.some((metric) => point[metric] !== null)
            ) ? (
              METRICS.map((metric) => (
                <HistoryChart
                  key={`${range}-${metric}`}
                  history={history}
                  range={range}
                  metric={metric}
                />
              ))
            ) : (
              <EmptyState
                icon="chart-line"
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            )
          }
        </QueryContent>
      </ScreenScroll>
    </Screen>
  );
}
