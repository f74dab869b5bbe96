import { useTranslation } from 'react-i18next';
import { useKoiPondOptions } from '@/components/koi/pickerOptions';
import { ListCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { ListRow } from '@/components/ui/ListRow';
import { SelectField } from '@/components/ui/SelectField';

const MAX_LISTED_OPTIONS = 5;

interface DestinationFieldProps {
  currentPondId: string | null;
  value: string | null;
  onChange(pondId: string | null): void;
  error?: string;
}

/** The pond that a koi moves to: a list for a few ponds, and a searchable picker for many. */
export function DestinationField({
  currentPondId,
  value,
  onChange,
  error,
}: DestinationFieldProps) {
  const { t } = useTranslation('koi');
  const options = useKoiPondOptions(value).map((option) => ({
    ...option,
    description: option.value === currentPondId ? t('move.current') : undefined,
  }));
  const field = { label: t('move.destination'), hint: t('move.hint'), error };

  if (options.length > MAX_LISTED_OPTIONS)
    return (
      <SelectField
        {...field}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  return (
    <Field {...field}>
      <ListCard>
        {options.map((option) => (
          <ListRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            hue={option.hue}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListCard>
    </Field>
  );
}
