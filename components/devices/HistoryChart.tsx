import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Card } from '@/components/ui/Card';
import { ChartFrame } from '@/components/ui/ChartFrame';
import { Fact } from '@/components/ui/Fact';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { formatMetric } from '@/lib/devices/format';
import { buildHistoryRows, getHistoryDomain } from '@/lib/devices/history';
import { METRIC_STYLES } from '@/lib/devices/styles';
import type { HistoryRange, Metric, ReadingHistory } from '@/lib/devices/types';
import { convertFromMetric, getUnit } from '@/lib/format/units';

const CHART_HEIGHT = 160;
const LABEL_COUNT = 4;
const LABEL_INTERVAL_HOURS = 6;

interface HistoryChartProps {
  history: ReadingHistory;
  range: HistoryRange;
  metric: Metric;
}

/** Renders nothing for a metric without readings. A tap shows the value at that time. */
export function HistoryChart({ history, range, metric }: HistoryChartProps) {
  const { t } = useTranslation('devices');
  const colors = useColors();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const rows = buildHistoryRows(history, metric);
  const values = rows.flatMap(({ value }) => value ?? []);
  if (values.length === 0) return null;

  const { icon, hue } = METRIC_STYLES[metric];
  const unit = getUnit(
    metric === 'tempC' ? 'temperature' : 'decimal',
    formatter.preferences
  );
  const labelStep = Math.floor((rows.length - 1) / LABEL_COUNT);
  const selected =
    selectedIndex === undefined ? undefined : rows[selectedIndex];
  const summary =
    selected && selected.value !== null
      ? `${formatMetric(formatter, metric, selected.value)} · ${formatter.formatDateTime(selected.date)}`
      : t('history.span', {
          min: formatMetric(formatter, metric, Math.min(...values)),
          max: formatMetric(formatter, metric, Math.max(...values)),
        });

  function formatTimeLabel(date: Date, index: number): string {
    if (range === 'day') {
      const isRound =
        date.getMinutes() === 0 && date.getHours() % LABEL_INTERVAL_HOURS === 0;
      return isRound ? formatter.formatDate(date, 'time') : '';
    }
    const isLabeled = index % labelStep === Math.floor(labelStep / 2);
    return isLabeled ? formatter.formatDate(date, 'shortDay') : '';
  }

  return (
    <Card className="gap-2 p-3">
      <View className="flex-row">
        <Fact
          icon={icon}
          hue={hue}
          value={t(`metrics.${metric}`)}
          caption={summary}
        />
      </View>
      <ChartFrame>
        {(width) => (
          <LineChart
            accessibilityLabel={`${t(`metrics.${metric}`)}: ${summary}`}
            data={rows.map(({ date, value }) => ({
              date,
              value: value === null ? null : convertFromMetric(value, unit),
            }))}
            xKey="date"
            series={[{ yKey: 'value', color: colors[hue], strokeWidth: 2 }]}
            width={width}
            height={CHART_HEIGHT}
            legend={false}
            decimation={false}
            // A line needs neighbouring points, so a short history is drawn with dots.
            dots={values.length < LABEL_COUNT}
            showHorizontalGridLines
            yDomain={getHistoryDomain(
              values.map((value) => convertFromMetric(value, unit)),
              metric
            )}
            labelStrategy="show"
            formatXLabel={(date, index) =>
              formatTimeLabel(new Date(date), index)
            }
            formatYLabel={(value) =>
              formatter.formatNumber(value, { maxDigits: 1 })
            }
            interaction={{
              mode: 'tap',
              onSelect: ({ index }) => setSelectedIndex(index),
            }}
            selectedIndex={selectedIndex}
            tooltip={false}
          />
        )}
      </ChartFrame>
    </Card>
  );
}
