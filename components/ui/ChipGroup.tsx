import { View } from 'react-native';
import type { IconName } from '@/lib/theme/icons';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: Value): void;
}

/** A single choice among wrapping chips, for more options than segments can hold. */
export function ChipGroup<Value extends string | null>({
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
