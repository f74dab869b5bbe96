import { useNavigation } from '@react-navigation/native';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useDiscardGuard } from './useDiscardGuard';

/** Guards unsaved changes. `submitForm` validates, calls `save` and goes back. */
export function useSaveAndClose<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  save: (values: Output) => Promise<unknown>
) {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    navigation.goBack();
  }

  async function saveAndClose(values: Output): Promise<void> {
    await save(values);
    closeForm();
  }

  return { submitForm: () => form.handleSubmit(saveAndClose)(), closeForm };
}
