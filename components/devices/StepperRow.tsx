import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { roundTo } from '@/lib/format/numbers';

interface StepperRowProps {
  label: string;
  value: number;
  text: string;
  step: number;
  range: { min: number; max: number };
  onChange(value: number): Promise<unknown>;
}

export function StepperRow({
  label,
  value,
  text,
  step,
  range,
  onChange,
}: StepperRowProps) {
  const { t } = useTranslation('devices');
  const changeBy = (amount: number) =>
    onChange(
      Math.min(Math.max(roundTo(value + amount, 4), range.min), range.max)
    );
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-2 px-3 py-2">
      <Text className="max-w-full grow">{label}</Text>
      <View className="flex-row items-center gap-1">
        <IconButton
          variant="tinted"
          icon="minus"
          label={t('detail.decrease', { name: label })}
          isDisabled={value <= range.min}
          onPress={() => changeBy(-step)}
        />
        <Text variant="heading" className="min-w-16 text-center">
          {text}
        </Text>
        <IconButton
          variant="tinted"
          icon="plus"
          label={t('detail.increase', { name: label })}
          isDisabled={value >= range.max}
          onPress={() => changeBy(step)}
        />
      </View>
    </View>
  );
}
