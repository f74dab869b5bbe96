import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconCircle } from '@/components/ui/Icon';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type { WaterParameter } from '@/lib/rules/waterStatus';
import { PARAMETER_STYLES } from '@/lib/water/parameters';
import { LevelLabel } from './LevelLabel';
import { Sparkline } from './Sparkline';

/** The width that the name, the status and the value need at normal font size. */
const TEXT_WIDTH = 300;
const MIN_SPARKLINE_WIDTH = 40;
const MAX_SPARKLINE_WIDTH = 84;

interface ReadingRowProps {
  parameter: WaterParameter;
  value: number | null | undefined;
  /** Small text below the value, such as the date of an earlier test. */
  caption?: string;
  /** Oldest first. */
  trend?: readonly number[];
}

export function ReadingRow({
  parameter,
  value,
  caption,
  trend = [],
}: ReadingRowProps) {
  const { t } = useTranslation('water');
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { icon, hue, quantity } = PARAMETER_STYLES[parameter];
  const sparklineWidth = Math.min(
    width - TEXT_WIDTH * fontScale,
    MAX_SPARKLINE_WIDTH
  );

  return (
    <View
      accessible
      className="min-h-[52px] flex-row flex-wrap content-center items-center justify-end gap-x-2.5 px-3 py-1.5"
    >
      {!hasLargeText && <IconCircle name={icon} hue={hue} />}
      <View className={`flex-1 ${hasLargeText ? 'min-w-[60%]' : ''}`}>
        <Text variant="strong">{t(`parameters.${parameter}`)}</Text>
        {value == null ? (
          <Text variant="small" color="textSecondary">
            {t('notMeasured')}
          </Text>
        ) : (
          <LevelLabel parameter={parameter} value={value} />
        )}
      </View>
      {trend.length > 1 && sparklineWidth >= MIN_SPARKLINE_WIDTH && (
        <Sparkline values={trend} hue={hue} width={sparklineWidth} />
      )}
      <View className="min-w-20 items-end">
        {value == null ? (
          <Text color="textSecondary">–</Text>
        ) : (
          <QuantityText quantity={quantity} value={value} />
        )}
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
