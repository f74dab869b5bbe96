import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { getServices } from '@/lib/services/registry';
import type { DatePickerProps } from '@/lib/services/types';
import { Button } from './Button';
import { Sheet } from './Sheet';

export interface DateChoice extends Pick<DatePickerProps, 'mode' | 'onChange'> {
  value: Date | null;
  /** Allows nothing later than the moment at which the picker opens. */
  isPastOnly?: boolean;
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
  mode,
  isPastOnly,
}: DatePickerSheetProps) {
  const { t } = useTranslation();
  const { language } = useFormatter().preferences;
  const [openedAt] = useState(() => new Date());
  const [draft, setDraft] = useState(value ?? openedAt);
  const { DatePicker } = getServices();
  const pickerProps = {
    mode,
    value: draft,
    maximumDate: isPastOnly ? openedAt : undefined,
    language,
    onClose,
  };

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
