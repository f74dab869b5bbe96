import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import {
  classifyWaterValue,
  WATER_PARAMETERS,
  type WaterValues,
} from '@/lib/rules/waterStatus';
import { STATUS_ICONS } from '@/lib/theme/icons';
import { formatWaterValue } from '@/lib/water/texts';

/** The measured values, with those out of range marked. */
export function WaterValueChips({ values }: { values: WaterValues }) {
  const formatter = useFormatter();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {WATER_PARAMETERS.map((parameter) => {
        const value = values[parameter];
        if (value == null) return null;
        const status = classifyWaterValue(parameter, value);
        const isGreen = status === 'green';

        return (
          <View
            key={parameter}
            className={`flex-row items-center gap-1 rounded-field px-2 py-1 ${isGreen ? 'bg-surfaceMuted' : `bg-${status}Tint`}`}
          >
            {!isGreen && (
              <Icon name={STATUS_ICONS[status]} size={14} color={status} />
            )}
            <Text
              variant={isGreen ? 'small' : 'label'}
              color={isGreen ? 'textSecondary' : status}
            >
              {formatWaterValue(parameter, value, formatter)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
