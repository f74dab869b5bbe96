import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useKoiOptions,
  useKoiPondOptions,
  useVarietyOptions,
} from '@/components/koi/pickerOptions';
import { Chip } from '@/components/ui/Chip';
import { Columns } from '@/components/ui/Columns';
import { Field } from '@/components/ui/Field';
import { FormNumberField, FormTextField } from '@/components/ui/FormFields';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useKoiFormContext } from '@/hooks/useKoiForm';
import { useRecords } from '@/hooks/useRecords';
import { TRAITS } from '@/lib/forms/koiSchemas';
import { SEXES } from '@/lib/rules/koiFilter';
import { FormDayField } from './FormDayField';

export function KoiIdentityFields() {
  const { t } = useTranslation('koi');
  const { control } = useKoiFormContext();
  const variety = useController({ control, name: 'variety' });
  const sex = useController({ control, name: 'sex' });
  const { value: traits, onChange: setTraits } = useController({
    control,
    name: 'traits',
  }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <SelectField
        label={t('fields.variety')}
        error={variety.fieldState.error?.message}
        options={useVarietyOptions()}
        value={variety.field.value}
        onChange={variety.field.onChange}
      />
      <Field label={t('fields.traits')}>
        <View className="flex-row flex-wrap gap-2">
          {TRAITS.map((trait) => (
            <Chip
              key={trait}
              label={t(`traits.${trait}`)}
              isSelected={traits.includes(trait)}
              onPress={() =>
                setTraits(
                  traits.includes(trait)
                    ? traits.filter((other) => other !== trait)
                    : [...traits, trait]
                )
              }
            />
          ))}
        </View>
      </Field>
      <Field label={t('fields.sex')} error={sex.fieldState.error?.message}>
        <SegmentedControl
          label={t('fields.sex')}
          options={SEXES.map((value) => ({ value, label: t(`sex.${value}`) }))}
          value={sex.field.value}
          onChange={sex.field.onChange}
        />
      </Field>
    </>
  );
}

export function KoiPondField({ hint }: { hint?: string }) {
  const { t } = useTranslation('koi');
  const { value, onChange } = useController({
    control: useKoiFormContext().control,
    name: 'pondId',
  }).field;
  return (
    <SelectField
      label={t('fields.pond')}
      hint={hint}
      options={useKoiPondOptions(value)}
      value={value}
      onChange={onChange}
    />
  );
}

export function KoiSizeSection() {
  const { t } = useTranslation('koi');
  const { control, setValue, watch } = useKoiFormContext();
  // A length that the keeper types over is no longer the scan's estimate.
  const markAsManual = () => setValue('sizeMethod', 'manual');
  return (
    <Section title={t('form.size')} detail={t('form.optional')}>
      <Columns>
        <FormNumberField
          control={control}
          name="lengthCm"
          quantity="length"
          label={t('fields.length')}
          hint={watch('sizeMethod') === 'ai' ? t('methods.ai') : undefined}
          onChange={markAsManual}
        />
        <FormNumberField
          control={control}
          name="weightG"
          quantity="weight"
          label={t('fields.weight')}
        />
      </Columns>
    </Section>
  );
}

/** Parents are chosen here for a new koi, and in the family tree afterwards. */
export function KoiOriginSection({
  hasParentFields,
}: {
  hasParentFields: boolean;
}) {
  const { t } = useTranslation('koi');
  const { control } = useKoiFormContext();
  return (
    <Section title={t('form.origin')} detail={t('form.optional')}>
      <View className="gap-4">
        <FormTextField
          control={control}
          name="birthYear"
          label={t('fields.birthYear')}
          inputMode="numeric"
          maxLength={4}
        />
        <FormTextField
          control={control}
          name="breeder"
          label={t('fields.breeder')}
          autoCapitalize="words"
        />
        <FormDayField
          control={control}
          name="acquiredOn"
          label={t('fields.acquiredOn')}
          isClearable
        />
        {hasParentFields && (
          <>
            <ParentField
              name="motherId"
              label={t('fields.mother')}
              excludedSex="m"
            />
            <ParentField
              name="fatherId"
              label={t('fields.father')}
              excludedSex="f"
            />
          </>
        )}
      </View>
    </Section>
  );
}

interface ParentFieldProps {
  name: 'motherId' | 'fatherId';
  label: string;
  excludedSex: 'f' | 'm';
}

function ParentField({ name, label, excludedSex }: ParentFieldProps) {
  const { t } = useTranslation('koi');
  const { field, fieldState } = useController({
    control: useKoiFormContext().control,
    name,
  });
  const allKoi = useRecords('koi');
  const candidates = useMemo(
    () => allKoi.filter(({ sex }) => sex !== excludedSex),
    [allKoi, excludedSex]
  );
  const options = useKoiOptions(candidates);
  if (options.length === 0) return null;
  return (
    <SelectField
      label={label}
      error={fieldState.error?.message}
      options={[{ value: null, label: t('family.notLinked') }, ...options]}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
