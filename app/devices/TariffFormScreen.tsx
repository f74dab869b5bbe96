import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  PriceAreaFields,
  TariffPeriodFields,
} from '@/components/energy/TariffFields';
import { Field } from '@/components/ui/Field';
import { FormNumberField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { QueryScreen } from '@/components/ui/QueryScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { SkeletonForm } from '@/components/ui/Skeleton';
import { useEnergy } from '@/hooks/useEnergy';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import {
  createTariffSchema,
  CURRENCIES,
  getTariffValues,
  type TariffValues,
} from '@/lib/devices/tariffForm';
import type { Energy, EnergySettings } from '@/lib/devices/types';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';

const PRICE_SOURCES = ['tariff', 'area'] as const;

export function TariffFormScreen({ route }: ScreenProps<'TariffForm'>) {
  const { t } = useTranslation('devices');
  const { pondId } = route.params;
  return (
    <QueryScreen
      skeleton={<SkeletonForm />}
      query={useEnergy(pondId).query}
      title={t('tariff.title')}
    >
      {(energy) => <TariffForm pondId={pondId} energy={energy} />}
    </QueryScreen>
  );
}

function TariffForm({
  pondId,
  energy: { settings, areas },
}: {
  pondId: string;
  energy: Energy;
}) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const pond = useRecord('pond', pondId);
  const { saveSettings } = useEnergy(pondId);
  const form = useForm<
    TariffValues,
    unknown,
    Omit<EnergySettings, 'isEnabled'>
  >({
    resolver: (values, ...rest) =>
      createResolver(createTariffSchema(formatter, values, settings))(
        values,
        ...rest
      ),
    defaultValues: getTariffValues(formatter, settings),
  });
  const { control } = form;
  const [currency, priceSource] = useWatch({
    control,
    name: ['currency', 'priceSource'],
  });
  const { submitForm } = useSaveAndClose(form, (fields) =>
    saveSettings({ ...fields, isEnabled: settings?.isEnabled ?? true })
  );

  return (
    <FormScreen
      overline={pond?.name}
      title={t('tariff.title')}
      submit={{
        onPress: submitForm,
        isDisabled: priceSource === 'area' && areas.length === 0,
      }}
    >
      <SelectField
        label={t('tariff.currency')}
        options={CURRENCIES.map((value) => ({ value, label: value }))}
        value={currency}
        onChange={(value) =>
          form.setValue('currency', value, { shouldDirty: true })
        }
      />
      <FormNumberField
        control={control}
        name="maxPricePerKwh"
        isSigned
        quantity="decimal"
        suffix={currency}
        label={t('energy.limit')}
      />
      <Field label={t('tariff.source')}>
        <SegmentedControl
          label={t('tariff.source')}
          options={PRICE_SOURCES.map((value) => ({
            value,
            label: t(`tariff.sources.${value}`),
          }))}
          value={priceSource}
          onChange={(value) =>
            form.setValue('priceSource', value, { shouldDirty: true })
          }
        />
      </Field>
      {priceSource === 'area' ? (
        <PriceAreaFields control={control} currency={currency} areas={areas} />
      ) : (
        <TariffPeriodFields control={control} currency={currency} />
      )}
    </FormScreen>
  );
}
