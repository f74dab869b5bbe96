/** Text and number fields bound to react-hook-form. */
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {
  NumberField,
  TextField,
  type NumberFieldProps,
  type TextFieldProps,
} from './TextField';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

function useInputProps<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>
) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController(binding);
  return {
    ref,
    value,
    onChangeText: onChange,
    onBlur,
    error: fieldState.error?.message,
  };
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  return <TextField {...useInputProps({ control, name })} {...props} />;
}

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & NumberFieldProps) {
  return <NumberField {...useInputProps({ control, name })} {...props} />;
}
