import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import type { FieldProps } from './Field';
import { type PickerOption } from './PickerSheet';
import { SelectField } from './SelectField';

interface FormSelectFieldProps<
  Values extends FieldValues,
  Output,
> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  options: readonly PickerOption<string | null>[];
}

/** A `SelectField` bound to react-hook-form. */
export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormSelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
