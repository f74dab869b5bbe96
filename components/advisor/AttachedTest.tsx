import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { LevelLabel } from '@/components/water/LevelLabel';
import { useFormatter } from '@/hooks/useFormatter';
import {
  classifyWaterValue,
  WATER_PARAMETERS,
  type DatedWaterValues,
  type WaterParameter,
} from '@/lib/rules/waterStatus';
import { PARAMETER_STYLES } from '@/lib/water/parameters';

const TILE_PARAMETERS = WATER_PARAMETERS.filter(
  (parameter) => parameter !== 'tempC'
);

/** A water test inside a question's bubble. */
export function AttachedTest({
  pondName,
  values,
}: {
  pondName: string;
  values: DatedWaterValues;
}) {
  const { formatDay, formatQuantity } = useFormatter();
  const temperature =
    values.tempC != null && formatQuantity('temperature', values.tempC);
  return (
    <View className="gap-2 rounded-control bg-surface p-2">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Icon name="test-tube" size={18} color="link" />
        <Text variant="label" className="shrink grow">
          {pondName}
        </Text>
        <Text variant="small" color="textSecondary">
          {[formatDay(values.takenAt), temperature].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-1">
        {TILE_PARAMETERS.map((parameter) => {
          const value = values[parameter];
          return (
            value != null && (
              <ValueTile key={parameter} parameter={parameter} value={value} />
            )
          );
        })}
      </View>
    </View>
  );
}

function ValueTile({
  parameter,
  value,
}: {
  parameter: WaterParameter;
  value: number;
}) {
  const { t } = useTranslation('water');
  const { splitQuantity } = useFormatter();
  const status = classifyWaterValue(parameter, value);
  return (
    <View
      accessible
      className={`min-w-[22%] grow rounded-field px-2 py-1.5 bg-${status}Tint`}
    >
      <Text variant="captionStrong" color={status}>
        {t(`parameters.${parameter}`)}
      </Text>
      <Text variant="bold" color={status}>
        {splitQuantity(PARAMETER_STYLES[parameter].quantity, value).value}
      </Text>
      <LevelLabel parameter={parameter} value={value} />
    </View>
  );
}
