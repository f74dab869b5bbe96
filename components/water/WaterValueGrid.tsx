import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { clampValue } from '@/lib/format/numbers';
import {
  classifyWaterValue,
  getWaterLevel,
  WATER_PARAMETERS,
  type WaterValues,
} from '@/lib/rules/waterStatus';
import { STATUS_ICONS } from '@/lib/theme/icons';
import { PARAMETER_STYLES } from '@/lib/water/parameters';
import { formatWaterValue } from '@/lib/water/texts';

/** The window width that one column needs at normal font size, with its share of the padding. */
const WIDTH_PER_COLUMN = 96;
const MAX_COLUMN_COUNT = 4;

/** The measured values in columns that line up from test to test, with those out of range marked. */
export function WaterValueGrid({ values }: { values: WaterValues }) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = clampValue(
    Math.floor(width / fontScale / WIDTH_PER_COLUMN),
    1,
    MAX_COLUMN_COUNT
  );

  return (
    <View className="flex-row flex-wrap gap-y-2">
      {WATER_PARAMETERS.map((parameter) => {
        const value = values[parameter];
        if (value == null) return null;
        const status = classifyWaterValue(parameter, value);
        const isGreen = status === 'green';
        const level = t(`levels.${getWaterLevel(parameter, value)}`);
        return (
          <View
            key={parameter}
            accessible
            aria-label={`${formatWaterValue(parameter, value, formatter)}, ${level}`}
            style={{ width: `${Math.floor(100 / columnCount)}%` }}
          >
            <View className="flex-row flex-wrap items-center gap-x-0.5">
              {!isGreen && (
                <Icon name={STATUS_ICONS[status]} size={12} color={status} />
              )}
              <Text
                variant="caption"
                color={isGreen ? 'textSecondary' : status}
              >
                {t(`parameters.${parameter}`)}
              </Text>
            </View>
            <Text variant="label" color={isGreen ? 'text' : status}>
              {formatter.formatQuantity(
                PARAMETER_STYLES[parameter].quantity,
                value
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
