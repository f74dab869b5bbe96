import { useTranslation } from 'react-i18next';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { FOOD_TYPES, type FoodType } from '@/lib/rules/feeding';

interface FoodTypeFieldProps {
  value: FoodType;
  onChange(value: FoodType): void;
}

export function FoodTypeField(props: FoodTypeFieldProps) {
  const { t } = useTranslation('feeding');
  const options = FOOD_TYPES.map((value) => ({
    value,
    label: t(`foodTypes.${value}`),
  }));
  return (
    <Field label={t('foodType')}>
      <SegmentedControl label={t('foodType')} options={options} {...props} />
    </Field>
  );
}
