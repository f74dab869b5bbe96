import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { LOCALE_TAGS } from '@/lib/format/numbers';
import type { DatePickerProps } from '@/lib/services/types';

/** iOS shows wheels inline. Android opens system dialogs: the date, then the time. */
export function NativeDatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? (
    <WheelPicker {...props} />
  ) : (
    <DialogPicker {...props} />
  );
}

function WheelPicker({
  mode,
  value,
  maximumDate,
  language,
  onChange,
}: DatePickerProps) {
  return (
    <DateTimePicker
      display="spinner"
      mode={mode}
      value={value}
      maximumDate={maximumDate}
      locale={LOCALE_TAGS[language]}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

function DialogPicker({
  mode,
  value,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps) {
  const [chosenDay, setChosenDay] = useState<Date>();
  const step = mode === 'time' || chosenDay ? 'time' : 'date';

  function finishStep(date: Date) {
    if (mode === 'datetime' && step === 'date') return setChosenDay(date);
    // The time dialog ignores `maximumDate`.
    onChange(maximumDate && date > maximumDate ? maximumDate : date);
    onClose();
  }

  // Opening a dialog again resets its selection, which the component form does on every render.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: step,
      value: chosenDay ?? value,
      maximumDate,
      onValueChange: (_event, date) => finishStep(date),
      onDismiss: onClose,
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(step);
  }, [step]);

  return null;
}
