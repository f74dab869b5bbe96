import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useVarietyOptions } from '@/components/koi/pickerOptions';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { setExternalParent } from '@/hooks/useFamilyTree';
import { createResolver } from '@/lib/forms/resolver';
import { createNameSchema } from '@/lib/forms/schemas';
import { PARENT_FIELDS, type ParentRole } from '@/lib/rules/familyTree';
import type { Koi } from '@/lib/sync/recordTypes';

interface ExternalParentSheetProps {
  child: Koi;
  role: ParentRole;
  title: string;
  onClose(): void;
}

/** Names a parent that is not one of the keeper's koi. */
export function ExternalParentSheet({
  child,
  role,
  title,
  onClose,
}: ExternalParentSheetProps) {
  const { t } = useTranslation(['family', 'common']);
  const varietyOptions = useVarietyOptions();
  const current = child[PARENT_FIELDS[role].external];
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      name: current?.name ?? '',
      variety: current?.variety ?? null,
    },
    resolver: createResolver(
      z.object({ name: createNameSchema(), variety: z.string().nullable() })
    ),
  });

  const saveParent = handleSubmit(async (values) => {
    // Correcting a name keeps the link to the ancestors that a transferred koi arrived with.
    await setExternalParent(child, role, {
      ...values,
      lineageId: current?.lineageId ?? null,
    });
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      hasChanges={formState.isDirty}
      footer={
        <Button
          label={t('common:actions.save')}
          icon="check"
          className="flex-1"
          onPress={saveParent}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('external.name')}
        hint={t('external.nameHint')}
      />
      <Controller
        control={control}
        name="variety"
        render={({ field }) => (
          <SelectField<string | null>
            label={t('external.variety')}
            options={varietyOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </Sheet>
  );
}
