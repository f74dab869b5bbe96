import { format, isValid, parse } from 'date-fns';
import type { DatePickerProps } from '@/lib/services/types';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  time: { type: 'time', pattern: 'HH:mm' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function BrowserDatePicker({
  mode,
  value,
  maximumDate,
  onChange,
}: DatePickerProps) {
  const { type, pattern } = INPUTS[mode];
  return (
    <input
      type={type}
      data-testid="date-picker"
      className="h-[52px] rounded-control border border-inputBorder bg-surface px-3 text-input text-text"
      defaultValue={format(value, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={(event) => {
        const date = parse(event.target.value, pattern, value);
        if (isValid(date)) onChange(date);
      }}
    />
  );
}
