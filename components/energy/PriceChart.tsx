import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import { ChartFrame } from '@/components/ui/ChartFrame';
import { ChartTooltip } from '@/components/ui/ChartTooltip';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useFormatter';
import { getPriceTicks } from '@/lib/devices/priceAxis';
import type { Energy } from '@/lib/devices/types';
import type { ColorToken } from '@/lib/theme/tokens';

const HEIGHT = 164;
const PLOT = { left: 36, top: 38, bottom: 142 };
const BAR_SHARE = 0.78;
const LABELED_TIMES = ['00:00', '06:00', '12:00', '18:00'];

interface PriceChartProps {
  slots: Energy['slots'];
  limit: number;
  formatPrice(price: number): string;
}

/** Today's prices as bars, coloured by the limit. An unknown price has no bar. */
export function PriceChart(props: PriceChartProps) {
  const { t } = useTranslation('devices');
  const hasPrices = props.slots.some(({ pricePerKwh }) => pricePerKwh !== null);
  return (
    <View className="gap-1 px-3 pb-2">
      {hasPrices ? (
        <>
          <ChartFrame>
            {(width) => <PriceBars {...props} width={width} />}
          </ChartFrame>
          <View className="flex-row flex-wrap justify-center gap-x-4">
            <LegendItem color="link" label={t('energy.mayRun')} />
            <LegendItem
              color="inputBorder"
              label={t('energy.aboveLimit', {
                price: props.formatPrice(props.limit),
              })}
            />
          </View>
        </>
      ) : (
        <Notice hue="slate" message={t('energy.unknown')} />
      )}
    </View>
  );
}

function LegendItem({ color, label }: { color: ColorToken; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-2.5 w-2.5 rounded-sm"
        style={{ backgroundColor: useColors()[color] }}
      />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function PriceBars({
  slots,
  limit,
  formatPrice,
  width,
}: PriceChartProps & { width: number }) {
  const { t } = useTranslation('devices');
  const colors = useColors();
  const formatter = useFormatter();
  const prices = slots.flatMap(({ pricePerKwh }) => pricePerKwh ?? []);
  const ticks = getPriceTicks([limit, ...prices]);
  const min = Math.min(...ticks);
  const max = Math.max(...ticks);
  const slotWidth = (width - PLOT.left) / slots.length;
  const getX = (index: number) => PLOT.left + index * slotWidth;
  const getY = (price: number) =>
    PLOT.bottom - ((price - min) / (max - min)) * (PLOT.bottom - PLOT.top);
  const axisText = {
    fontFamily: 'System',
    fontSize: 12,
    fill: colors.textSecondary,
  };
  const digits = max < 10 ? 2 : 0;
  const currentIndex = slots.findIndex(({ isCurrent }) => isCurrent);
  const currentPrice = slots[currentIndex]?.pricePerKwh ?? null;
  const currentText =
    currentPrice === null
      ? ''
      : t('energy.now', { price: formatPrice(currentPrice) });
  const currentX = getX(currentIndex + BAR_SHARE / 2);
  const limitText = t('energy.limitLine', { price: formatPrice(limit) });

  function renderSlot(
    {
      startsAt,
      localTime,
      pricePerKwh: price,
      isCurrent,
    }: Energy['slots'][number],
    index: number
  ) {
    const color =
      price !== null && price > limit ? colors.inputBorder : colors.link;
    return (
      <G key={startsAt}>
        {price !== null && (
          <Rect
            x={getX(index)}
            y={getY(Math.max(price, 0))}
            width={slotWidth * BAR_SHARE}
            height={Math.max(Math.abs(getY(price) - getY(0)), 1)}
            rx={Math.min(slotWidth / 4, 3)}
            fill={isCurrent ? colors.accent : color}
          />
        )}
        {LABELED_TIMES.includes(localTime) && (
          <SvgText {...axisText} x={getX(index)} y={HEIGHT - 4}>
            {localTime}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label={[t('energy.chart'), currentText, limitText]
        .filter(Boolean)
        .join(', ')}
    >
      <Svg width={width} height={HEIGHT}>
        {ticks.map((price) => (
          <SvgText key={price} {...axisText} x={0} y={getY(price) + 4}>
            {formatter.formatNumber(price, { minDigits: digits })}
          </SvgText>
        ))}
        {slots.map(renderSlot)}
        <Line
          x1={PLOT.left}
          x2={width}
          y1={getY(limit)}
          y2={getY(limit)}
          stroke={colors.text}
          strokeDasharray="4 3"
        />

        {currentPrice !== null && (
          <>
            <Line
              x1={currentX}
              x2={currentX}
              y1={PLOT.top - 14}
              y2={getY(currentPrice)}
              stroke={colors.accent}
            />
            <ChartTooltip
              text={currentText}
              x={currentX}
              y={PLOT.top - 2}
              chartWidth={width}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
