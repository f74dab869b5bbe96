import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteEntryButton } from '@/components/koi/form/DeleteEntryButton';
import { DestinationField } from '@/components/koi/form/DestinationField';
import { FormDayField } from '@/components/koi/form/FormDayField';
import { KoiGate, READ_ONLY_ACCESS } from '@/components/koi/KoiGate';
import { FormScreen } from '@/components/ui/FormScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useEntryForm } from '@/hooks/useKoiHistory';
import { useRecord } from '@/hooks/useRecords';
import { formatIsoDay } from '@/lib/format/dates';
import { createMoveSchema } from '@/lib/forms/koiSchemas';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';
import { buildMoveWrites, getMoveOrigin } from '@/lib/sync/koiWrites';
import type { Koi } from '@/lib/sync/recordTypes';
import { createRecordId } from '@/lib/sync/writes';

export function KoiMoveFormScreen({ route }: ScreenProps<'KoiMoveForm'>) {
  const { t } = useTranslation('koi');
  const { koiId, eventId } = route.params;
  return (
    <KoiGate
      koiId={koiId}
      title={t('move.title')}
      deniedAccess={READ_ONLY_ACCESS}
    >
      {(koi) => <MoveForm koi={koi} eventId={eventId} />}
    </KoiGate>
  );
}

function MoveForm({ koi, eventId }: { koi: Koi; eventId?: string }) {
  const { t } = useTranslation('koi');
  const event = useRecord('historyEvent', eventId);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: createResolver(createMoveSchema(useFormatter(), koi.acquiredOn)),
    defaultValues: {
      date: event?.date ?? formatIsoDay(new Date()),
      pondId: (event ?? koi).pondId,
    },
  });
  const { field, fieldState } = useController({ control, name: 'pondId' });
  const { saveEntry, deleteEntry } = useEntryForm(formState.isDirty);

  const submitForm = handleSubmit(async (move) => {
    const moveId = event?.id ?? createRecordId();
    if (getMoveOrigin(koi, moveId, move) === move.pondId)
      setError('pondId', { message: t('validation.samePond') });
    else await saveEntry(buildMoveWrites(koi, moveId, move));
  });

  return (
    <FormScreen
      overline={koi.name}
      title={t('move.title')}
      submit={{ onPress: submitForm }}
    >
      <DestinationField
        currentPondId={koi.pondId}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <FormDayField control={control} name="date" label={t('fields.date')} />
      {event && (
        <DeleteEntryButton
          onPress={() => deleteEntry(buildMoveWrites(koi, event.id, null))}
        />
      )}
    </FormScreen>
  );
}
