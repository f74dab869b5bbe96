import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  LineChart,
  type LineChartDotRenderProps,
} from 'react-native-chart-kit/v2';
import { Circle, G, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { ChartFrame } from '@/components/ui/ChartFrame';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import type { ComparedKoi } from '@/hooks/useKoiComparison';
import {
  convertFromMetric,
  convertToMetric,
  getUnit,
} from '@/lib/format/units';
import {
  formatAxisTick,
  getLengthDomain,
  listAxisTicks,
} from '@/lib/rules/growthAxes';
import {
  buildComparisonRows,
  findBadgePositions,
  type ComparisonAxis,
  type ComparisonRow,
} from '@/lib/rules/growthComparison';
import { getOnSeriesColor, getSeriesColor } from './seriesColors';

const CHART_HEIGHT = 240;

interface ComparisonChartProps {
  /** Each has at least one point on `axis`. */
  plotted: readonly ComparedKoi[];
  axis: ComparisonAxis;
}

export function ComparisonChart({ plotted, axis }: ComparisonChartProps) {
  const { t } = useTranslation('compare');
  const colors = useColors();
  const formatter = useFormatter();
  const unit = getUnit('length', formatter.preferences);
  const measuredRows = buildComparisonRows(plotted, axis);
  const ticks = listAxisTicks(
    measuredRows[0]?.x ?? 0,
    measuredRows.at(-1)?.x ?? 0,
    axis
  );
  // The chart labels only its rows, so each tick is a row without lengths.
  const tickRows = ticks.values
    .filter((x) => !measuredRows.some((row) => row.x === x))
    .map((x): ComparisonRow => ({ x, lengthsCm: {} }));
  const rows = [...measuredRows, ...tickRows]
    .sort((first, second) => first.x - second.x)
    .map(({ x, lengthsCm }): Record<string, number> => {
      const lengths = Object.entries(lengthsCm).map(([koiId, cm]) => [
        koiId,
        convertFromMetric(cm, unit),
      ]);
      return { x, ...Object.fromEntries(lengths) };
    });
  const allLengths = plotted.flatMap(({ points }) =>
    points.map(({ lengthCm }) => convertFromMetric(lengthCm, unit))
  );

  const [minLength, maxLength] = getLengthDomain(allLengths);
  const badgePositions = findBadgePositions(
    measuredRows,
    plotted.map(({ koiId }) => koiId),
    convertToMetric(maxLength - minLength, unit)
  );

  /** A line has one dot, with the koi's number. Further dots could cover another line's number. */
  function renderDot({
    seriesKey,
    dataIndex,
    x,
    y,
    color,
  }: LineChartDotRenderProps) {
    const hasBadge = rows[dataIndex]?.x === badgePositions.get(seriesKey);
    const colorIndex =
      plotted.find(({ koiId }) => koiId === seriesKey)?.colorIndex ?? 0;
    if (!hasBadge) return null;
    return (
      <G>
        <Circle
          cx={x}
          cy={y}
          r={9}
          fill={color}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
        <SvgText
          x={x}
          y={y + 4}
          fontSize={11}
          fontWeight="bold"
          fontFamily="System"
          textAnchor="middle"
          fill={colors[getOnSeriesColor(colorIndex)]}
        >
          {colorIndex + 1}
        </SvgText>
      </G>
    );
  }

  return (
    <Card className="gap-1 p-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{t('chart.title', { unit: unit.symbol })}</Text>
        {axis === 'age' && (
          <Text variant="small" color="textSecondary">
            {t('chart.ageAxis')}
          </Text>
        )}
      </View>
      <ChartFrame>
        {(width) => (
          <LineChart
            data={rows}
            xKey="x"
            series={plotted.map(({ koi, colorIndex }) => ({
              yKey: koi.id,
              label: koi.name,
              color: colors[getSeriesColor(colorIndex)],
              strokeWidth: 2.5,
            }))}
            width={width}
            height={CHART_HEIGHT}
            accessibilityLabel={t('chart.label', {
              names: plotted.map(({ koi }) => koi.name).join(', '),
            })}
            connectNulls
            legend={false}
            renderDot={renderDot}
            showHorizontalGridLines
            yDomain={[minLength, maxLength]}
            labelStrategy="show"
            formatXLabel={(x) => formatAxisTick(Number(x), ticks, formatter)}
            formatYLabel={(value) =>
              formatter.formatNumber(value, { maxDigits: 1 })
            }
          />
        )}
      </ChartFrame>
    </Card>
  );
}
