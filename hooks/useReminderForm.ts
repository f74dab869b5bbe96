import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createReminderSchema } from '@/lib/forms/journalSchemas';
import { createResolver } from '@/lib/forms/resolver';
import {
  getFirstDueAt,
  REMINDER_PRESETS,
  type ReminderType,
} from '@/lib/rules/reminders';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import { requestNotificationPermission } from '@/lib/store/notificationPermission';
import { showToast } from '@/lib/store/toast';
import { checkPondEditable } from '@/lib/sync/pondAccess';
import type { Records } from '@/lib/sync/recordTypes';
import { createRecord, deleteRecord, updateRecord } from '@/lib/sync/writes';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormatter } from './useFormatter';

type Schema = ReturnType<typeof createReminderSchema>;

export interface ReminderFormOptions {
  pondId: string;
  /** The preset of a new reminder. */
  type: ReminderType;
  reminder?: Records['reminder'];
}

function buildIntervalValues(intervalDays: number | null) {
  return {
    isRepeating: intervalDays !== null,
    intervalDays: String(intervalDays ?? ''),
  };
}

export function useReminderForm({
  pondId,
  type,
  reminder,
}: ReminderFormOptions) {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const formatter = useFormatter();

  function buildPresetValues(preset: ReminderType) {
    return {
      type: preset,
      title: preset === 'other' ? '' : t(`presets.${preset}`),
      dueAt: getFirstDueAt(REMINDER_PRESETS[preset], new Date()),
      ...buildIntervalValues(REMINDER_PRESETS[preset]),
    };
  }

  const { control, handleSubmit, formState, setValue, reset } = useForm<
    z.input<Schema>,
    unknown,
    z.output<Schema>
  >({
    resolver: (values, ...rest) =>
      createResolver(
        createReminderSchema(formatter, values.isRepeating, reminder?.dueAt)
      )(values, ...rest),
    defaultValues: reminder
      ? {
          pondId,
          type: reminder.type,
          title: reminder.title,
          dueAt: new Date(reminder.dueAt),
          ...buildIntervalValues(reminder.intervalDays),
        }
      : { pondId, ...buildPresetValues(type) },
  });
  const { dirtyFields, isDirty } = formState;
  const allowLeaving = useDiscardGuard(isDirty);
  const [selectedType, selectedPondId, isRepeating] = useWatch({
    control,
    name: ['type', 'pondId', 'isRepeating'],
  });

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  const saveReminder = handleSubmit(
    async ({ isRepeating: _isRepeating, ...fields }) => {
      if (!checkPondEditable(fields.pondId)) return;
      const changedFields = {
        ...dirtyFields,
        intervalDays: dirtyFields.intervalDays || dirtyFields.isRepeating,
      };
      if (reminder)
        await updateRecord(
          'reminder',
          reminder.id,
          pickChangedFields(fields, changedFields)
        );
      else await createRecord('reminder', fields);
      showToast(t('form.saved'));
      closeForm();
      await requestNotificationPermission();
    }
  );

  async function deleteReminder(reminderId: string) {
    const isConfirmed = await askDeleteConfirmation({
      icon: 'bell-remove-outline',
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord('reminder', reminderId);
    closeForm();
  }

  return {
    control,
    selectedType,
    selectedPondId,
    isRepeating,
    /** Fills the fields that the keeper has not edited. */
    selectPreset: (preset: ReminderType) =>
      reset(
        { pondId, ...buildPresetValues(preset) },
        { keepDirtyValues: true }
      ),
    selectPond: (id: string) => setValue('pondId', id, { shouldDirty: true }),
    setIsRepeating: (value: boolean) =>
      setValue('isRepeating', value, { shouldDirty: true }),
    saveReminder,
    deleteReminder,
  };
}
