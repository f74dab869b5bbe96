import { DateField } from '@/components/ui/DateField';
import type { FieldProps } from '@/components/ui/Field';
import { formatClockTime, parseClockTime } from '@/lib/devices/format';

interface ClockTimeFieldProps extends FieldProps {
  value: string;
  onChange(time: string): void;
}

/** Edits a time of day in the form "HH:MM". */
export function ClockTimeField({
  value,
  onChange,
  ...field
}: ClockTimeFieldProps) {
  return (
    <DateField
      {...field}
      mode="time"
      value={parseClockTime(value)}
      onChange={(date) => onChange(formatClockTime(date))}
    />
  );
}
