import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ClockTimeField } from '@/components/devices/ClockTimeField';
import { DeviceQueryScreen } from '@/components/devices/DeviceQueryScreen';
import { WeekdayField } from '@/components/devices/WeekdayField';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { FormNumberField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SkeletonForm } from '@/components/ui/Skeleton';
import { useDeviceActions } from '@/hooks/useDeviceActions';
import { useDeviceNames } from '@/hooks/useDeviceNames';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecord } from '@/hooks/useRecords';
import { useSaveAndClose } from '@/hooks/useSaveAndClose';
import { canFollowPrice, isLifeSupport } from '@/lib/devices/equipment';
import { createScheduleSchema, getScheduleValues } from '@/lib/devices/forms';
import type { DeviceContext } from '@/lib/devices/types';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';
import { askDeleteConfirmation } from '@/lib/store/dialog';

const ACTIONS = ['on', 'off'] as const;

export function ScheduleFormScreen({ route }: ScreenProps<'ScheduleForm'>) {
  const { t } = useTranslation('devices');
  return (
    <DeviceQueryScreen
      deviceId={route.params.deviceId}
      skeleton={<SkeletonForm />}
      title={t('schedules.single')}
    >
      {(context) => (
        <ScheduleForm context={context} scheduleId={route.params.scheduleId} />
      )}
    </DeviceQueryScreen>
  );
}

function ScheduleForm({
  context,
  scheduleId,
}: {
  context: DeviceContext;
  scheduleId?: string;
}) {
  const { t } = useTranslation(['devices', 'common']);
  const formatter = useFormatter();
  const { device, equipment } = context;
  const pond = useRecord('pond', equipment.pondId);
  const { getDeviceName } = useDeviceNames();
  const { saveSchedule, deleteSchedule } = useDeviceActions(context);
  const form = useForm({
    resolver: createResolver(createScheduleSchema(formatter, device.channel)),
    defaultValues: getScheduleValues(
      formatter,
      device.schedules.find(({ id }) => id === scheduleId)
    ),
  });
  const { control } = form;
  const action = useWatch({ control, name: 'action' });
  const { submitForm, closeForm } = useSaveAndClose(form, (fields) =>
    saveSchedule(scheduleId, fields)
  );

  function changeAction(value: (typeof ACTIONS)[number]) {
    form.setValue('action', value, { shouldDirty: true });
    // "Off" hides the price limit, where invalid text would block Save without a visible error.
    if (value === 'off') form.setValue('maxPricePerKwh', '');
  }

  async function confirmDeletion(id: string) {
    const isConfirmed = await askDeleteConfirmation({
      title: t('schedules.deleteTitle'),
      message: t('schedules.deleteMessage'),
    });
    if (isConfirmed) await deleteSchedule(id).then(closeForm);
  }

  return (
    <FormScreen
      overline={getDeviceName(device)}
      title={t('schedules.single')}
      submit={{ onPress: submitForm }}
    >
      {device.channel === 'feeder' ? (
        <FormNumberField
          control={control}
          name="grams"
          quantity="decimal"
          suffix="g"
          label={t('feed.portion')}
        />
      ) : (
        <Field label={t('schedules.action')}>
          <SegmentedControl
            label={t('schedules.action')}
            options={ACTIONS.map((value) => ({
              value,
              label: t(`modes.${value}`),
            }))}
            value={action}
            onChange={changeAction}
          />
        </Field>
      )}
      {action === 'off' && isLifeSupport(device.channel) && (
        <Notice hue="amber" icon="alert" message={t('schedules.lifeSupport')} />
      )}
      <Controller
        control={control}
        name="time"
        render={({ field }) => (
          <ClockTimeField
            label={t('schedules.time')}
            hint={pond && t('schedules.timeHint', { timeZone: pond.timeZone })}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <WeekdayField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {action === 'on' &&
        equipment.currency &&
        canFollowPrice(device.channel) && (
          <FormNumberField
            control={control}
            name="maxPricePerKwh"
            isSigned
            quantity="decimal"
            suffix={equipment.currency}
            label={t('schedules.maxPrice')}
            hint={t('schedules.maxPriceHint')}
          />
        )}
      {scheduleId && (
        <Button
          variant="destructive"
          icon="trash-can-outline"
          label={t('common:actions.delete')}
          onPress={() => confirmDeletion(scheduleId)}
        />
      )}
    </FormScreen>
  );
}
