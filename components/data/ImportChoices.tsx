/** The controls with which the keeper answers a question, or corrects what was detected. */
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { SelectField } from '@/components/ui/SelectField';
import {
  assignUnit,
  type ImportColumn,
  type ImportOptions,
} from '@/lib/rules/importOptions';
import { UNIT_SYMBOLS } from './importLabels';

const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
const YEAR_OPTION_COUNT = 40;

export interface OptionsProps {
  options: ImportOptions;
  onChange(options: ImportOptions): void;
}

export function DateOrderChoice({
  options,
  onChange,
  detected,
}: OptionsProps & { detected: ImportOptions['dateOrder'] }) {
  const { t } = useTranslation('data');
  return (
    <View className="flex-row flex-wrap gap-2">
      {DATE_ORDERS.map((dateOrder) => (
        <Chip
          key={dateOrder}
          label={t(`import.dateOrders.${dateOrder}`)}
          isSelected={dateOrder === (options.dateOrder ?? detected)}
          onPress={() => onChange({ ...options, dateOrder })}
        />
      ))}
    </View>
  );
}

export function UnitChoice({
  options,
  onChange,
  column: { field, unit, unitChoices },
}: OptionsProps & { column: ImportColumn }) {
  if (!field) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {unitChoices.map((choice) => (
        <Chip
          key={choice}
          label={UNIT_SYMBOLS[choice]}
          isSelected={choice === (options.units?.[field] ?? unit)}
          onPress={() => onChange(assignUnit(options, field, choice))}
        />
      ))}
    </View>
  );
}

export function YearChoice({ options, onChange }: OptionsProps) {
  const { t } = useTranslation('data');
  const years = Array.from(
    { length: YEAR_OPTION_COUNT },
    (_item, index) => new Date().getFullYear() - index
  );
  return (
    <SelectField<number>
      label={t('import.year')}
      options={years.map((year) => ({ value: year, label: String(year) }))}
      value={options.year ?? undefined}
      onChange={(year) => onChange({ ...options, year })}
    />
  );
}
