import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ClockTimeField } from '@/components/devices/ClockTimeField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormNumberField } from '@/components/ui/FormFields';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type { TariffValues } from '@/lib/devices/tariffForm';
import type { Energy, EnergySettings } from '@/lib/devices/types';

const DAY_TYPES = ['all', 'weekdays', 'weekend'] as const;
const MAX_PERIOD_COUNT = 48;

interface TariffFieldsProps {
  control: Control<TariffValues, unknown, Omit<EnergySettings, 'isEnabled'>>;
  currency: string;
}

export function TariffPeriodFields({ control, currency }: TariffFieldsProps) {
  const { t } = useTranslation(['devices', 'common']);
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'tariffPeriods',
  });
  const dayOptions = DAY_TYPES.map((value) => ({
    value,
    label: t(`tariff.days.${value}`),
  }));
  const hasLargeText = useHasLargeText();
  return (
    <>
      <Text variant="small" color="textSecondary">
        {t('tariff.periodHint')}
      </Text>
      {fields.map(({ id }, index) => (
        <Card key={id} className="gap-3 p-3">
          <View className={`gap-3 ${hasLargeText ? '' : 'flex-row flex-wrap'}`}>
            <View className={hasLargeText ? '' : 'min-w-[130px] flex-1'}>
              <Controller
                control={control}
                name={`tariffPeriods.${index}.startTime`}
                render={({ field }) => (
                  <ClockTimeField
                    label={t('tariff.from')}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
            <View className={hasLargeText ? '' : 'min-w-[110px] flex-1'}>
              <FormNumberField
                control={control}
                name={`tariffPeriods.${index}.pricePerKwh`}
                isSigned
                quantity="decimal"
                suffix={currency}
                label={t('tariff.price')}
              />
            </View>
          </View>
          <View className="flex-row items-center">
            <View className="flex-1">
              <Controller
                control={control}
                name={`tariffPeriods.${index}.days`}
                render={({ field }) => (
                  <SegmentedControl
                    label={t('schedules.days')}
                    options={dayOptions}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            </View>
            {fields.length > 1 && (
              <IconButton
                variant="plain"
                icon="trash-can-outline"
                label={t('common:actions.remove')}
                onPress={() => remove(index)}
              />
            )}
          </View>
        </Card>
      ))}
      {fields.length < MAX_PERIOD_COUNT && (
        <Button
          variant="tinted"
          icon="plus"
          label={t('tariff.addPeriod')}
          onPress={() =>
            append({ startTime: '12:00', days: 'all', pricePerKwh: '' })
          }
        />
      )}
    </>
  );
}

export function PriceAreaFields({
  control,
  currency,
  areas,
}: TariffFieldsProps & Pick<Energy, 'areas'>) {
  const { t } = useTranslation('devices');
  if (areas.length === 0)
    return <Notice hue="amber" message={t('tariff.noAreas')} />;
  return (
    <>
      <Controller
        control={control}
        name="areaCode"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('tariff.area')}
            error={fieldState.error?.message}
            options={areas.map(({ code, name }) => ({
              value: code,
              label: name,
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {currency !== 'EUR' && (
        <FormNumberField
          control={control}
          name="exchangeRate"
          quantity="decimal"
          suffix={currency}
          label={t('tariff.exchangeRate')}
        />
      )}
      <FormNumberField
        control={control}
        name="surchargePerKwh"
        isSigned
        quantity="decimal"
        suffix={currency}
        label={t('tariff.surcharge')}
        hint={t('tariff.surchargeHint')}
      />
    </>
  );
}
