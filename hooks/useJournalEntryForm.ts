import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createEventSchema } from '@/lib/forms/journalSchemas';
import { createResolver } from '@/lib/forms/resolver';
import { logPondEvent } from '@/lib/journal/writes';
import {
  EVENT_TYPES,
  type PondEvent,
  type PondEventType,
} from '@/lib/rules/journal';
import { askDeleteConfirmation } from '@/lib/store/dialog';
import { showToast } from '@/lib/store/toast';
import { checkPondEditable } from '@/lib/sync/pondAccess';
import { deleteRecord, updateRecord } from '@/lib/sync/writes';
import { useDiscardGuard } from './useDiscardGuard';
import { useFormatter } from './useFormatter';

type Schema = ReturnType<typeof createEventSchema>;

/** Edits `event`, or adds an entry to `pondId` without one. A saved entry keeps its type. */
export function useJournalEntryForm(pondId: string, event?: PondEvent) {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const storedQuantity = event && EVENT_TYPES[event.type].quantity;
  const { control, handleSubmit, formState, setValue, clearErrors } = useForm<
    z.input<Schema>,
    unknown,
    z.output<Schema>
  >({
    resolver: (values, ...rest) =>
      createResolver(createEventSchema(formatter, values.type))(
        values,
        ...rest
      ),
    defaultValues: {
      type: event?.type ?? 'waterChange',
      at: event ? new Date(event.at) : new Date(),
      amount: storedQuantity
        ? formatter.formatInput(storedQuantity, event.amount)
        : '',
      text: event?.text ?? '',
    },
  });
  const { dirtyFields } = formState;
  const allowLeaving = useDiscardGuard(
    Boolean(dirtyFields.amount || dirtyFields.text || dirtyFields.at)
  );
  const [type, amountText] = useWatch({ control, name: ['type', 'amount'] });

  function selectType(selected: PondEventType) {
    // Litres must not turn into grams.
    if (EVENT_TYPES[selected].quantity !== EVENT_TYPES[type].quantity)
      setValue('amount', '', { shouldDirty: true });
    setValue('type', selected);
    clearErrors();
  }

  function closeForm() {
    allowLeaving();
    navigation.goBack();
  }

  const saveEntry = handleSubmit(async (fields) => {
    if (!checkPondEditable(pondId)) return;
    if (event)
      await updateRecord(
        'pondEvent',
        event.id,
        pickChangedFields(fields, dirtyFields)
      );
    else await logPondEvent({ ...fields, pondId });
    showToast(t('saved'));
    closeForm();
  });

  async function deleteEntry(eventId: string) {
    const isConfirmed = await askDeleteConfirmation({
      title: t('form.deleteTitle'),
      message: t('form.deleteMessage'),
    });
    if (!isConfirmed) return;
    await deleteRecord('pondEvent', eventId);
    closeForm();
  }

  return { control, type, amountText, selectType, saveEntry, deleteEntry };
}
