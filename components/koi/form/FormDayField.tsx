import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { IconButton } from '@/components/ui/IconButton';
import { formatIsoDay, parseDate } from '@/lib/format/dates';

interface FormDayFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** A field that holds a day such as `2027-06-15`, or null if `isClearable` is set. */
  name: FieldPath<Values>;
  label: string;
  isClearable?: boolean;
}

/** A day up to today. */
export function FormDayField<Values extends FieldValues, Output>({
  label,
  isClearable,
  ...binding
}: FormDayFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  return (
    <View className="flex-row items-start">
      <View className="flex-1">
        <DateField
          mode="date"
          label={label}
          error={fieldState.error?.message}
          isPastOnly
          value={field.value ? parseDate(field.value) : null}
          onChange={(date) => field.onChange(formatIsoDay(date))}
        />
      </View>
      {isClearable && field.value ? (
        <View className="pt-7">
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('actions.clear')}
            onPress={() => field.onChange(null)}
          />
        </View>
      ) : null}
    </View>
  );
}
