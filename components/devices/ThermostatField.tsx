import { useTranslation } from 'react-i18next';
import { SelectField } from '@/components/ui/SelectField';

export function ThermostatField({
  value,
  onChange,
  error,
}: {
  value: boolean | undefined;
  error?: string;
  onChange(hasThermostat: boolean): void;
}) {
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
