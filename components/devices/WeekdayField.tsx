import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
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
      <View className="flex-row flex-wrap gap-2">
        {ISO_WEEKDAYS.map((day) => (
          <Chip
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
