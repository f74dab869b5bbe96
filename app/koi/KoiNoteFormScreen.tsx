import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteEntryButton } from '@/components/koi/form/DeleteEntryButton';
import { FormDayField } from '@/components/koi/form/FormDayField';
import { KoiGate, READ_ONLY_ACCESS } from '@/components/koi/KoiGate';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useEntryForm } from '@/hooks/useKoiHistory';
import { useRecord } from '@/hooks/useRecords';
import { formatIsoDay } from '@/lib/format/dates';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createNoteSchema } from '@/lib/forms/koiSchemas';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createRecordId,
} from '@/lib/sync/writes';

/** Adds or edits a note or a treatment. */
export function KoiNoteFormScreen({ route }: ScreenProps<'KoiNoteForm'>) {
  const { t } = useTranslation('koi');
  const { koiId, eventId } = route.params;
  // A deep link can carry any text as `type`.
  const type = route.params.type === 'treatment' ? 'treatment' : 'note';
  return (
    <KoiGate
      koiId={koiId}
      title={t(`history.kinds.${type}`)}
      deniedAccess={READ_ONLY_ACCESS}
    >
      {(koi) => <NoteForm koi={koi} type={type} eventId={eventId} />}
    </KoiGate>
  );
}

function NoteForm({
  koi,
  type,
  eventId,
}: {
  koi: Koi;
  type: 'note' | 'treatment';
  eventId?: string;
}) {
  const { t } = useTranslation('koi');
  const event = useRecord('historyEvent', eventId);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: createResolver(createNoteSchema(useFormatter())),
    defaultValues: {
      date: event?.date ?? formatIsoDay(new Date()),
      text: event?.text ?? '',
    },
  });
  const { saveEntry, deleteEntry } = useEntryForm(isDirty);

  const submitForm = handleSubmit((values) =>
    saveEntry([
      event
        ? buildUpdate(
            'historyEvent',
            event.id,
            pickChangedFields(values, dirtyFields)
          )
        : buildCreate('historyEvent', createRecordId(), {
            ...values,
            koiId: koi.id,
            type,
          }),
    ])
  );

  return (
    <FormScreen
      overline={koi.name}
      title={t(`history.kinds.${type}`)}
      submit={{ onPress: submitForm }}
    >
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t(`${type}.label`)}
        hint={t(`${type}.hint`)}
      />
      <FormDayField control={control} name="date" label={t('fields.date')} />
      {event && (
        <DeleteEntryButton
          onPress={() => deleteEntry([buildDelete('historyEvent', event.id)])}
        />
      )}
    </FormScreen>
  );
}
