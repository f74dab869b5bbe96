import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { ChartFrame } from '@/components/ui/ChartFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { parseDate } from '@/lib/format/dates';
import { convertFromMetric, getUnit } from '@/lib/format/units';
import { calculateRecentGrowth, type GrowthPoint } from '@/lib/rules/growth';
import {
  buildGrowthRows,
  formatAxisTick,
  getLengthDomain,
  listAxisTicks,
} from '@/lib/rules/growthAxes';

const CHART_HEIGHT = 170;

interface GrowthChartProps {
  /** At least two, one per day, oldest first. */
  points: readonly GrowthPoint[];
}

/** Length over time under a heading with the recent growth. A tap shows the value of a point. */
export function GrowthChart({ points }: GrowthChartProps) {
  const { t } = useTranslation('koi');
  const colors = useColors();
  const formatter = useFormatter();
  const [selectedDate, setSelectedDate] = useState<string>();
  const selectedPoint = points.find(({ date }) => date === selectedDate);

  const unit = getUnit('length', formatter.preferences);
  const times = points.map(({ date }) => parseDate(date).getTime());
  const ticks = listAxisTicks(Math.min(...times), Math.max(...times), 'date');
  const rows = buildGrowthRows(points, ticks.values).map((row) => ({
    ...row,
    length: convertFromMetric(row.lengthCm, unit),
  }));
  const activePoint = selectedPoint ?? points.at(-1);
  const describePoint = ({ date, lengthCm }: GrowthPoint) =>
    `${formatter.formatQuantity('length', lengthCm)} · ${formatter.formatDate(date)}`;

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">
          {t('growth.chartTitle', { unit: unit.symbol })}
        </Text>
        {selectedPoint ? (
          <Text variant="label" color="accentText">
            {describePoint(selectedPoint)}
          </Text>
        ) : (
          <RecentGrowth points={points} />
        )}
      </View>
      <ChartFrame>
        {(width) => (
          <LineChart
            data={rows}
            xKey="time"
            yKey="length"
            width={width}
            height={CHART_HEIGHT}
            accessibilityLabel={points.map(describePoint).join(', ')}
            area
            areaFill={{ fromOpacity: 0.28, toOpacity: 0.02 }}
            decimation={false}
            renderDot={({ dataIndex, x, y, color }) =>
              rows[dataIndex]?.isMeasured && (
                <Circle
                  cx={x}
                  cy={y}
                  r={3}
                  fill={colors.surface}
                  stroke={color}
                  strokeWidth={2}
                />
              )
            }
            activeDot={{
              radius: 6,
              fill: colors.accent,
              stroke: 'background',
              strokeWidth: 2,
            }}
            selectedIndex={rows.findIndex(
              ({ point, isMeasured }) => isMeasured && point === activePoint
            )}
            interaction={{
              mode: 'tap',
              onSelect: ({ index }) => setSelectedDate(rows[index]?.point.date),
            }}
            tooltip={false}
            crosshair={false}
            showHorizontalGridLines
            yDomain={getLengthDomain(rows.map(({ length }) => length))}
            labelStrategy="show"
            formatXLabel={(time) =>
              formatAxisTick(Number(time), ticks, formatter)
            }
            formatYLabel={(value) =>
              formatter.formatNumber(value, { maxDigits: 1 })
            }
          />
        )}
      </ChartFrame>
    </View>
  );
}

function RecentGrowth({ points }: GrowthChartProps) {
  const { t } = useTranslation('koi');
  const formatter = useFormatter();
  const growth = calculateRecentGrowth(points);
  if (!growth) return null;
  const hasGrown = growth.changeCm > 0;
  const color = hasGrown ? 'green' : 'textSecondary';
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon
        name={hasGrown ? 'trending-up' : 'trending-neutral'}
        size={18}
        color={color}
      />
      <Text variant="label" color={color} className="shrink">
        {t('growth.recent', {
          change: `${hasGrown ? '+' : ''}${formatter.formatQuantity('length', growth.changeCm)}`,
          count: Math.max(1, Math.round(growth.monthCount)),
        })}
      </Text>
    </View>
  );
}
