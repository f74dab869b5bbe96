import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVarietyOptions } from '@/components/koi/pickerOptions';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormNumberField, FormTextField } from '@/components/ui/FormFields';
import { FormSelectField } from '@/components/ui/FormSelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useCountryOptions } from '@/hooks/useListings';
import { CURRENCY_OPTIONS, formatPriceInput } from '@/lib/format/prices';
import { createListingFilterSchema } from '@/lib/forms/listingSchemas';
import { createResolver } from '@/lib/forms/resolver';
import { SEXES } from '@/lib/rules/koiFilter';
import type { ListingFilter } from '@/lib/rules/listingFilter';

const SCOPE_FIELDS = {
  length: ['minLengthCm', 'maxLengthCm'],
  price: ['minPrice', 'maxPrice'],
} as const;

/** The whole filter, or the one range that a chip opens. */
export type FilterScope = 'all' | keyof typeof SCOPE_FIELDS;

interface ListingFilterSheetProps {
  scope: FilterScope;
  filter: ListingFilter;
  onApply(filter: ListingFilter): void;
  onClose(): void;
}

/** A draft of `filter`, open while it is mounted. */
export function ListingFilterSheet({
  scope,
  filter,
  onApply,
  onClose,
}: ListingFilterSheetProps) {
  const { t } = useTranslation(['market', 'koi', 'common']);
  const formatter = useFormatter();
  const varietyOptions = useVarietyOptions();
  const countryOptions = useCountryOptions();
  const anyOption = { value: null, label: t('filter.any') };
  const formatBound = (price: number | null) =>
    formatPriceInput(price, filter.currency, formatter.preferences.language);
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    resolver: createResolver(createListingFilterSchema(formatter)),
    defaultValues: {
      ...filter,
      minLengthCm: formatter.formatInput('length', filter.minLengthCm),
      maxLengthCm: formatter.formatInput('length', filter.maxLengthCm),
      minPrice: formatBound(filter.minPrice),
      maxPrice: formatBound(filter.maxPrice),
    },
  });

  function resetDraft() {
    const rangeFields =
      scope === 'all'
        ? Object.values(SCOPE_FIELDS).flat()
        : SCOPE_FIELDS[scope];
    for (const field of rangeFields) setValue(field, '');
    if (scope === 'all')
      for (const field of ['variety', 'sex', 'country'] as const)
        setValue(field, null);
    clearErrors();
  }

  const applyDraft = handleSubmit((draft) => {
    onApply(draft);
    onClose();
  });

  return (
    <Sheet
      isOpen
      title={t(`filter.${scope}`)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="tinted"
            label={t('common:actions.reset')}
            onPress={resetDraft}
            className="flex-1"
          />
          <Button
            label={t('common:actions.apply')}
            onPress={applyDraft}
            className="flex-1"
          />
        </>
      }
    >
      {scope === 'all' && (
        <>
          <FormSelectField
            control={control}
            name="variety"
            label={t('filter.variety')}
            options={[anyOption, ...varietyOptions]}
          />
          <Controller
            control={control}
            name="sex"
            render={({ field: { value, onChange } }) => (
              <Field label={t('filter.sex')}>
                <View className="flex-row flex-wrap gap-2">
                  {SEXES.map((sex) => (
                    <Chip
                      key={sex}
                      label={t(`koi:sex.${sex}`)}
                      isSelected={value === sex}
                      onPress={() => onChange(value === sex ? null : sex)}
                    />
                  ))}
                </View>
              </Field>
            )}
          />
          <FormSelectField
            control={control}
            name="country"
            label={t('form.country')}
            options={[anyOption, ...countryOptions]}
          />
        </>
      )}
      {scope !== 'price' && (
        <View className="flex-row gap-3">
          {SCOPE_FIELDS.length.map((name) => (
            <View key={name} className="flex-1">
              <FormNumberField
                control={control}
                name={name}
                quantity="length"
                label={t(`filter.${name}`)}
              />
            </View>
          ))}
        </View>
      )}
      {scope !== 'length' && (
        <>
          <View className="flex-row gap-3">
            {SCOPE_FIELDS.price.map((name) => (
              <View key={name} className="flex-1">
                <FormTextField
                  control={control}
                  name={name}
                  inputMode="decimal"
                  label={t(`filter.${name}`)}
                />
              </View>
            ))}
          </View>
          <FormSelectField
            control={control}
            name="currency"
            label={t('form.currency')}
            hint={t('filter.currencyHint')}
            options={CURRENCY_OPTIONS}
          />
        </>
      )}
    </Sheet>
  );
}
