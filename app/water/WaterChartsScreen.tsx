import { millisecondsInDay } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChartMarkerLegend } from '@/components/journal/ChartMarkers';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { NoTestsState } from '@/components/water/NoTestsState';
import { WaterChartCard } from '@/components/water/WaterChartCard';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useOpenWaterTestForm } from '@/hooks/usePonds';
import { useRecord, useRecordsBy } from '@/hooks/useRecords';
import { useWaterTests } from '@/hooks/useWaterTests';
import type { ScreenProps } from '@/lib/navigation/routes';
import { WATER_PARAMETERS } from '@/lib/rules/waterStatus';
import { listTestsSince } from '@/lib/water/chartData';
import { listChartMarkers } from '@/lib/water/chartMarkers';

const DAY_COUNTS = [30, 90, 365];

export function WaterChartsScreen({ route }: ScreenProps<'WaterCharts'>) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const { pondId } = route.params;
  const pond = useRecord('pond', pondId);
  const allTests = useWaterTests(pondId);
  const openTestForm = useOpenWaterTestForm(pondId);
  const [dayCount, setDayCount] = useState(90);
  const end = useNow().getTime();
  const start = end - dayCount * millisecondsInDay;
  const tests = useMemo(
    () => listTestsSince(allTests, start),
    [allTests, start]
  );
  const events = useRecordsBy('pondEvent', 'pondId', pondId);
  const markers = useMemo(
    () => listChartMarkers(events, { start, end }),
    [events, start, end]
  );
  if (!pond) return <MissingRecordScreen title={t('charts.title')} />;

  const period = [start, end]
    .map((time) => formatter.formatDate(new Date(time), 'dayWithYear'))
    .join(' – ');
  return (
    <Screen
      overline={pond.name}
      title={t('charts.title')}
      actions={
        <IconButton
          icon="plus"
          label={t('logTest')}
          onPress={() => openTestForm()}
        />
      }
      headerContent={
        <SegmentedControl
          variant="header"
          label={t('charts.period')}
          options={DAY_COUNTS.map((value) => ({
            value,
            label: t('charts.days', { days: value }),
          }))}
          value={dayCount}
          onChange={setDayCount}
        />
      }
    >
      <ScreenList
        data={tests.length > 0 ? WATER_PARAMETERS : []}
        keyExtractor={(parameter) => parameter}
        initialNumToRender={3}
        renderItem={({ item }) => (
          <WaterChartCard
            parameter={item}
            tests={tests}
            markers={markers}
            range={{ start, end }}
          />
        )}
        ListHeaderComponent={
          <View className="gap-1">
            <Text
              variant="small"
              color="textSecondary"
            >{`${period} · ${t('testCount', { count: tests.length })}`}</Text>
            {tests.length > 0 && <ChartMarkerLegend markers={markers} />}
          </View>
        }
        ListEmptyComponent={
          <NoTestsState pondId={pondId} title={t('charts.empty')} />
        }
      />
    </Screen>
  );
}
