import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { DatePickerSheet, type DateChoice } from './DatePickerSheet';
import { ButtonField, type FieldProps } from './Field';

export function DateField({
  label,
  hint,
  error,
  ...choice
}: DateChoice & FieldProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const formatValue = {
    date: formatter.formatDay,
    datetime: formatter.formatDateTime,
    time: (date: Date) => formatter.formatDate(date, 'time'),
  }[choice.mode];

  return (
    <>
      <ButtonField
        label={label}
        hint={hint}
        error={error}
        icon={choice.mode === 'time' ? 'clock-outline' : 'calendar-outline'}
        value={choice.value ? formatValue(choice.value) : undefined}
        placeholder={t('actions.choose')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerSheet
          title={label}
          onClose={() => setIsOpen(false)}
          {...choice}
        />
      )}
    </>
  );
}
