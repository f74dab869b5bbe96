import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { getServices } from '@/lib/services/registry';
import type { DatePickerProps } from '@/lib/services/types';
import { Button } from './Button';
import { ButtonField, type FieldProps } from './Field';
import { Sheet } from './Sheet';

interface DateChoice extends Pick<
  DatePickerProps,
  'mode' | 'maximumDate' | 'onChange'
> {
  value: Date | null;
}

interface DatePickerSheetProps extends DateChoice {
  title: string;
  onClose(): void;
}

/** Open while it is mounted. */
export function DatePickerSheet({
  title,
  onClose,
  value,
  onChange,
  ...picker
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const { language } = useFormatter().preferences;
  const [draft, setDraft] = useState(() => value ?? new Date());
  const { DatePicker } = getServices();
  const pickerProps = { ...picker, value: draft, language, onClose };

  function confirmDraft() {
    onChange(draft);
    onClose();
  }

  // Android's picker is a dialog with buttons of its own.
  if (Platform.OS === 'android')
    return <DatePicker {...pickerProps} onChange={onChange} />;
  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t('actions.done')}
          onPress={confirmDraft}
          className="flex-1"
        />
      }
    >
      <DatePicker {...pickerProps} onChange={setDraft} />
    </Sheet>
  );
}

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
