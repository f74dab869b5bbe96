import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeviceQueryScreen } from '@/components/devices/DeviceQueryScreen';
import { SafetyNotice } from '@/components/devices/SafetyNotice';
import { ThermostatField } from '@/components/devices/ThermostatField';
import { FormNumberField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { SkeletonForm } from '@/components/ui/Skeleton';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useFormatter } from '@/hooks/useFormatter';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import {
  createDeviceSettingsSchema,
  getDeviceSettingsValues,
} from '@/lib/devices/forms';
import type { DeviceContext } from '@/lib/devices/types';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';

export function DeviceSettingsScreen({ route }: ScreenProps<'DeviceSettings'>) {
  const { t } = useTranslation('devices');
  return (
    <DeviceQueryScreen
      deviceId={route.params.deviceId}
      skeleton={<SkeletonForm count={3} />}
      title={t('settings.title')}
    >
      {(context) => <DeviceSettingsForm context={context} />}
    </DeviceQueryScreen>
  );
}

function DeviceSettingsForm({ context }: { context: DeviceContext }) {
  const { t } = useTranslation('devices');
  const formatter = useFormatter();
  const { device, gateway } = context;
  const { channel } = device;
  const { getDeviceName } = useDeviceNames();
  const { updateDevice } = useDeviceActions(context);
  const form = useForm({
    resolver: createResolver(createDeviceSettingsSchema(formatter, channel)),
    defaultValues: getDeviceSettingsValues(formatter, device),
  });
  const { control } = form;
  const { dirtyFields } = form.formState;
  const { submitForm } = useSaveAndClose(form, (values) =>
    updateDevice(pickChangedFields(values, dirtyFields))
  );

  return (
    <FormScreen
      overline={getDeviceName(device)}
      title={t('settings.title')}
      submit={{ onPress: submitForm }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        placeholder={t(`channels.${channel}`)}
      />
      {channel === 'feeder' && (
        <FormNumberField
          control={control}
          name="gramsPerSecond"
          quantity="decimal"
          suffix="g/s"
          label={t('settings.gramsPerSecond')}
          hint={t('settings.gramsPerSecondHint')}
        />
      )}
      {channel === 'topup' && (
        <>
          <FormNumberField
            control={control}
            name="litresPerMinute"
            quantity="decimal"
            suffix="L/min"
            label={t('settings.litresPerMinute')}
            hint={t('settings.litresPerMinuteHint')}
          />
          <FormNumberField
            control={control}
            name="refillBelowPct"
            quantity="percent"
            label={t('settings.refillBelow')}
          />
        </>
      )}
      {channel === 'heater' && gateway.kind === 'plug' && (
        <Controller
          control={control}
          name="hasThermostat"
          render={({ field }) => (
            <ThermostatField value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <SafetyNotice channel={channel} />
    </FormScreen>
  );
}
