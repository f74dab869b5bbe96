import { Pressable, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type { IconName } from '@/lib/theme/icons';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  surface: {
    track: 'bg-surfaceMuted',
    thumb: 'bg-primary',
    selected: 'onPrimary',
    idle: 'textSecondary',
  },
  header: {
    track: 'bg-headerControl',
    thumb: 'bg-onHeader',
    selected: 'header',
    idle: 'onHeader',
  },
} as const;

interface SegmentedControlProps<Value> {
  /** Names the choice for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
  variant?: keyof typeof VARIANTS;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>) {
  const { track, thumb, selected, idle } = VARIANTS[variant];
  const wrap = useHasLargeText() ? 'flex-wrap' : '';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row rounded-control ${wrap} ${track}`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selected : idle;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-auto p-[3px] active:opacity-70"
          >
            <View
              // Android drops the radius of a flattened view that gains a background.
              collapsable={false}
              className={`grow flex-row items-center justify-center gap-1.5 rounded-field px-1 ${isSelected ? thumb : ''}`}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <Text
                variant="strong"
                color={color}
                className="shrink text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
