import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PlugGuide } from '@/components/devices/PlugGuide';
import { SafetyNotice } from '@/components/devices/SafetyNotice';
import { ThermostatField } from '@/components/devices/ThermostatField';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useGatewaySetup } from '@/hooks/useGateways';
import { useRecord } from '@/hooks/useRecords';
import { createPlugSchema } from '@/lib/devices/forms';
import { CHANNEL_STYLES, CHANNELS } from '@/lib/devices/styles';
import type { PlugAddress } from '@/lib/devices/types';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';

export function PlugSetupScreen({
  route,
  navigation,
}: ScreenProps<'PlugSetup'>) {
  const { t } = useTranslation(['devices', 'common']);
  const [address, setAddress] = useState<PlugAddress>();
  if (!address)
    return <PlugForm pondId={route.params.pondId} onAdded={setAddress} />;
  return (
    <Screen
      leading="close"
      overline={t('plug.name')}
      title={t('plug.connect')}
      footer={
        <Button
          label={t('common:actions.done')}
          onPress={navigation.goBack}
          className="flex-1"
        />
      }
    >
      <ScreenScroll>
        <PlugGuide address={address} />
      </ScreenScroll>
    </Screen>
  );
}

function PlugForm({
  pondId,
  onAdded,
}: {
  pondId: string;
  onAdded(address: PlugAddress): void;
}) {
  const { t } = useTranslation('devices');
  const pond = useRecord('pond', pondId);
  const { addPlug } = useGatewaySetup(pondId);
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(createPlugSchema()),
    defaultValues: { name: '' },
  });
  const channel = useWatch({ control, name: 'channel' });
  const submitForm = handleSubmit((request) => addPlug(request).then(onAdded));
  useDiscardGuard(formState.dirtyFields.name === true);

  return (
    <FormScreen
      overline={pond?.name}
      title={t('plug.add')}
      submit={{
        label: t('plug.continue'),
        icon: 'arrow-right',
        onPress: () => submitForm(),
      }}
    >
      <Text color="textSecondary">{t('plug.intro')}</Text>
      <Controller
        control={control}
        name="channel"
        render={({ field, fieldState }) => (
          <SelectField
            label={t('plug.channel')}
            error={fieldState.error?.message}
            options={CHANNELS.map((value) => ({
              value,
              label: t(`channels.${value}`),
              ...CHANNEL_STYLES[value],
            }))}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {channel === 'heater' && (
        <Controller
          control={control}
          name="hasThermostat"
          shouldUnregister
          render={({ field, fieldState }) => (
            <ThermostatField
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        placeholder={channel && t(`channels.${channel}`)}
      />
      {channel && <SafetyNotice channel={channel} />}
    </FormScreen>
  );
}
