import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import type { FieldProps } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/PickerSheet';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { usePressHandler } from '@/hooks/usePressHandler';
import { formatClockTime, parseClockTime } from '@/lib/devices/format';
import { roundTo } from '@/lib/format/numbers';

interface RemoteSwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): Promise<unknown>;
}

/** A switch that is dimmed while its request runs, and shows a refusal as a toast. */
export function RemoteSwitch({ label, isOn, onChange }: RemoteSwitchProps) {
  const { handlePress, isPending } = usePressHandler(() => onChange(!isOn));
  return (
    <Switch
      label={label}
      isOn={isOn}
      isDisabled={isPending}
      onChange={handlePress}
    />
  );
}

interface StepperRowProps {
  label: string;
  value: number;
  text: string;
  step: number;
  range: { min: number; max: number };
  onChange(value: number): Promise<unknown>;
}

export function StepperRow({
  label,
  value,
  text,
  step,
  range,
  onChange,
}: StepperRowProps) {
  const { t } = useTranslation('devices');
  const changeBy = (amount: number) =>
    onChange(
      Math.min(Math.max(roundTo(value + amount, 4), range.min), range.max)
    );
  return (
    <View className="flex-row items-center gap-2 px-3 py-2">
      <Text className="flex-1">{label}</Text>
      <IconButton
        variant="tinted"
        icon="minus"
        label={t('detail.decrease', { name: label })}
        isDisabled={value <= range.min}
        onPress={() => changeBy(-step)}
      />
      <Text variant="heading" className="min-w-16 text-center">
        {text}
      </Text>
      <IconButton
        variant="tinted"
        icon="plus"
        label={t('detail.increase', { name: label })}
        isDisabled={value >= range.max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

interface ChoiceProps<Value> {
  value: Value;
  onChange(value: NonNullable<Value>): void;
}

/** Edits a time of day in the form "HH:MM". */
export function ClockTimeField({
  value,
  onChange,
  ...field
}: ChoiceProps<string> & FieldProps) {
  return (
    <DateField
      {...field}
      mode="time"
      value={parseClockTime(value)}
      onChange={(date) => onChange(formatClockTime(date))}
    />
  );
}

export function ThermostatField({
  value,
  onChange,
  error,
}: ChoiceProps<boolean | undefined> & { error?: string }) {
  const { t } = useTranslation('devices');
  const answer = value ? 'yes' : 'no';
  return (
    <SelectField
      label={t('settings.hasThermostat')}
      hint={t('settings.thermostatHint')}
      error={error}
      options={(['yes', 'no'] as const).map((option) => ({
        value: option,
        label: t(`settings.${option}`),
      }))}
      value={value === undefined ? undefined : answer}
      onChange={(option) => onChange(option === 'yes')}
    />
  );
}
