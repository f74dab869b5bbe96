import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-chart-kit/v2';
import { Circle } from 'react-native-svg';
import { ChartEventMarker } from '@/components/journal/ChartMarkers';
import { ChartTooltip } from '@/components/ui/ChartTooltip';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { convertFromMetric, getUnit } from '@/lib/format/units';
import {
  classifyWaterValue,
  getChartBands,
  type WaterParameter,
} from '@/lib/rules/waterStatus';
import {
  getChartDomain,
  type ChartPoint,
  type TimeRange,
} from '@/lib/water/chartData';
import type { ChartMarker, MarkerKind } from '@/lib/water/chartMarkers';
import { PARAMETER_STYLES } from '@/lib/water/parameters';

const HEIGHT = 176;
/** The fractions of the range at which the time axis has a label. */
const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
/** The axis runs on past the range, so that today's reading is not on the edge and can be tapped. */
const AXIS_END_FRACTION = 1.05;
/** The share of the plot that a band's label covers. */
const LABEL_HEIGHT_SHARE = 0.17;
const LABEL_WIDTH_SHARE = 0.25;

/** A reading, a journal marker, or a position on the time axis. */
type Row = {
  date: Date;
  value: number | null;
  point?: ChartPoint;
  markerKind?: MarkerKind;
  markerValue?: number;
  isLabelled?: boolean;
};

interface WaterChartProps {
  parameter: WaterParameter;
  points: readonly ChartPoint[];
  markers: readonly ChartMarker[];
  range: TimeRange;
  width: number;
}

export function WaterChart({
  parameter,
  points,
  markers,
  range,
  width,
}: WaterChartProps) {
  const { t } = useTranslation(['water', 'common']);
  const colors = useColors();
  const formatter = useFormatter();
  const [selectedPoint, setSelectedPoint] = useState<ChartPoint>();
  const { quantity } = PARAMETER_STYLES[parameter];
  const convertValue = (value: number) =>
    convertFromMetric(value, getUnit(quantity, formatter.preferences));
  const [min, max] = getChartDomain(parameter, points);

  const rows: Row[] = [
    ...[...TICK_FRACTIONS, AXIS_END_FRACTION].map((fraction) => ({
      date: new Date(range.start + fraction * (range.end - range.start)),
      value: null,
      // The chart ignores a tap whose nearest row has no value in any series.
      markerValue: convertValue(min),
      isLabelled: fraction !== AXIS_END_FRACTION,
    })),
    // The chart has no vertical reference lines, so markers are the dots of an unstroked series.
    ...markers.map(({ time, kind }) => ({
      date: new Date(time),
      value: null,
      markerKind: kind,
      markerValue: convertValue(min),
    })),
    ...points.map((point) => ({
      date: new Date(point.time),
      value: convertValue(point.value),
      point,
    })),
  ].sort((a, b) => a.date.getTime() - b.date.getTime());

  /** A label sits in its band's top left corner, unless the line runs there. */
  function canFitLabel(from: number, to: number): boolean {
    const labelBottom = to - LABEL_HEIGHT_SHARE * (max - min);
    const labelEnd =
      range.start + LABEL_WIDTH_SHARE * (range.end - range.start);
    const isUnderLabel = ({ time, value }: ChartPoint) =>
      time <= labelEnd && value >= labelBottom && value <= to;
    return labelBottom >= from && !points.some(isUnderLabel);
  }

  function selectNearestPoint(rowIndex: number) {
    const getDistance = ({ time }: ChartPoint) =>
      Math.abs(time - (rows[rowIndex]?.date.getTime() ?? 0));
    setSelectedPoint(
      [...points].sort((a, b) => getDistance(a) - getDistance(b))[0]
    );
  }

  function renderDot({
    x,
    y,
    dataIndex,
  }: {
    x: number;
    y: number;
    dataIndex: number;
  }) {
    const { point, markerKind } = rows[dataIndex] ?? {};
    if (markerKind) return <ChartEventMarker kind={markerKind} x={x} y={y} />;
    if (!point) return null;
    const status = classifyWaterValue(parameter, point.value);
    if (status === 'green')
      return (
        <Circle
          testID="chart-point-green"
          cx={x}
          cy={y}
          r={3}
          fill={colors.primary}
        />
      );
    return (
      <Circle
        testID={`chart-point-${status}`}
        cx={x}
        cy={y}
        r={4.5}
        fill={colors[status]}
        stroke={colors.surface}
        strokeWidth={1.5}
      />
    );
  }

  const selectedIndex = rows.findIndex(
    ({ point }) => point && point === selectedPoint
  );
  const tooltipText = selectedPoint
    ? `${formatter.formatQuantity(quantity, selectedPoint.value)} · ${formatter.formatDate(new Date(selectedPoint.time))}`
    : '';

  return (
    <LineChart
      testID={`${parameter}-chart`}
      accessibilityLabel={t('charts.description', {
        name: t(`parameters.${parameter}`),
        count: points.length,
      })}
      data={rows}
      xKey="date"
      series={[
        { yKey: 'value', color: colors.primary, strokeWidth: 2 },
        { yKey: 'markerValue', color: 'transparent' },
      ]}
      width={width}
      height={HEIGHT}
      connectNulls
      decimation={false}
      legend={false}
      yDomain={[convertValue(min), convertValue(max)]}
      referenceBands={getChartBands(parameter, min, max).map(
        ({ from, to, color }) => ({
          y1: convertValue(from),
          y2: convertValue(to),
          color: colors[`${color}Tint`],
          opacity: 0.8,
          label: canFitLabel(from, to)
            ? t(`common:status.${color}`)
            : undefined,
          labelColor: colors[color],
          labelPosition: 'start',
        })
      )}
      labelStrategy="show"
      formatXLabel={(date, index) =>
        rows[index]?.isLabelled
          ? formatter.formatDate(new Date(date), 'shortDay')
          : ''
      }
      formatYLabel={(value) => formatter.formatNumber(value, { maxDigits: 3 })}
      renderDot={renderDot}
      interaction={{
        mode: 'tap',
        onSelect: ({ index }) => selectNearestPoint(index),
      }}
      selectedIndex={selectedIndex === -1 ? undefined : selectedIndex}
      tooltip
      renderTooltip={({ series: [item] }) =>
        item && (
          <ChartTooltip
            text={tooltipText}
            x={item.point.x}
            y={item.point.y}
            chartWidth={width}
          />
        )
      }
    />
  );
}
