import { useTranslation } from 'react-i18next';
import { EVENT_ICONS } from '@/components/journal/eventIcons';
import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { Button } from '@/components/ui/Button';
import { FormNumberField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { usePonds } from '@/hooks/usePonds';
import { useRecord } from '@/hooks/useRecords';
import {
  useReminderForm,
  type ReminderFormOptions,
} from '@/hooks/useReminderForm';
import type { ScreenProps } from '@/lib/navigation/routes';
import { REMINDER_TYPES } from '@/lib/rules/reminders';

export function ReminderFormScreen({ route }: ScreenProps<'ReminderForm'>) {
  const { t } = useTranslation('reminders');
  const { pondId, reminderId } = route.params;
  const pond = useRecord('pond', pondId);
  const reminder = useRecord('reminder', reminderId);
  if (!pond || (reminderId && !reminder))
    return <MissingRecordScreen title={t('title')} />;
  const type =
    REMINDER_TYPES.find((candidate) => candidate === route.params.type) ??
    'waterTest';
  return <ReminderForm pondId={pondId} type={type} reminder={reminder} />;
}

function ReminderForm(options: ReminderFormOptions) {
  const { t } = useTranslation('reminders');
  const { reminder } = options;
  const form = useReminderForm(options);
  const { control } = form;
  const ponds = usePonds().activePonds;
  const pond = useRecord('pond', form.selectedPondId);

  return (
    <FormScreen
      overline={pond?.name}
      title={t(reminder ? 'form.editTitle' : 'form.newTitle')}
      submit={{ label: t('form.save'), onPress: form.saveReminder }}
    >
      {!reminder && (
        <SelectField
          label={t('form.type')}
          options={REMINDER_TYPES.map((value) => ({
            value,
            label: t(`presets.${value}`),
            ...EVENT_ICONS[value],
          }))}
          value={form.selectedType}
          onChange={form.selectPreset}
        />
      )}
      <FormTextField control={control} name="title" label={t('form.name')} />
      {!reminder && ponds.length > 1 && (
        <SelectField
          label={t('form.pond')}
          options={ponds.map(({ id, name }) => ({ value: id, label: name }))}
          value={form.selectedPondId}
          onChange={form.selectPond}
        />
      )}
      <FormDateTimeField
        control={control}
        name="dueAt"
        label={t('form.dueAt')}
      />
      <SegmentedControl
        label={t('form.repeat')}
        options={[
          { value: 'once', label: t('once') },
          { value: 'repeat', label: t('form.repeat'), icon: 'repeat' },
        ]}
        value={form.isRepeating ? 'repeat' : 'once'}
        onChange={(value) => form.setIsRepeating(value === 'repeat')}
      />
      {form.isRepeating && (
        <FormNumberField
          control={control}
          name="intervalDays"
          quantity="count"
          inputMode="numeric"
          label={t('form.intervalDays')}
        />
      )}
      {reminder && (
        <Button
          label={t('form.delete')}
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => form.deleteReminder(reminder.id)}
        />
      )}
    </FormScreen>
  );
}
