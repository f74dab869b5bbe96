import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { formatWeekday, ISO_WEEKDAYS } from '@/lib/devices/format';

interface WeekdayFieldProps {
  value: readonly number[];
  error?: string;
  onChange(isoWeekdays: number[]): void;
}

export function WeekdayField({ value, error, onChange }: WeekdayFieldProps) {
  const { t } = useTranslation('devices');
  const { language } = useFormatter().preferences;
  const toggleDay = (toggledDay: number) =>
    onChange(
      ISO_WEEKDAYS.filter((day) => value.includes(day) !== (day === toggledDay))
    );
  return (
    <Field label={t('schedules.days')} error={error}>
      {/* The negative margin fits seven 44-point targets on a 320-point screen. */}
      <View className="-mx-2.5 flex-row">
        {ISO_WEEKDAYS.map((day) => (
          <DayToggle
            key={day}
            label={formatWeekday(day, language)}
            isSelected={value.includes(day)}
            onPress={() => toggleDay(day)}
          />
        ))}
      </View>
    </Field>
  );
}

interface DayToggleProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

function DayToggle({ label, isSelected, onPress }: DayToggleProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      className="h-11 flex-1 items-center justify-center active:opacity-70"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${isSelected ? 'border-primary bg-primary' : 'border-inputBorder bg-surface'}`}
      >
        <Text
          variant="captionStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
