import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonField, type FieldProps } from './Field';
import { PickerSheet, type Choice } from './PickerSheet';

/** A field that shows the chosen option and opens the picker. */
export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...field
}: Choice<Value> & FieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.value === value);
  return (
    <>
      <ButtonField
        {...field}
        value={selected?.label}
        placeholder={t('actions.choose')}
        icon={selected?.icon}
        leading={selected?.leading}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        isOpen={isOpen}
        title={field.label}
        onClose={() => setIsOpen(false)}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
