import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDayField } from '@/components/koi/form/FormDayField';
import { KoiGate } from '@/components/koi/KoiGate';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import { checkKoiLimit } from '@/hooks/useKoi';
import { useEntryForm } from '@/hooks/useKoiHistory';
import { formatIsoDay } from '@/lib/format/dates';
import { createDeathSchema } from '@/lib/forms/koiSchemas';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';
import { buildCreate, buildUpdate, createRecordId } from '@/lib/sync/writes';

/** A death can be recorded for a koi beyond the plan's limit too. */
export function KoiDeathFormScreen({ route }: ScreenProps<'KoiDeathForm'>) {
  const { t } = useTranslation('koi');
  return (
    <KoiGate
      koiId={route.params.koiId}
      title={t('death.title')}
      deniedAccess={['transferred']}
    >
      {(koi) => <DeathForm koi={koi} />}
    </KoiGate>
  );
}

function DeathForm({ koi }: { koi: Koi }) {
  const { t } = useTranslation('koi');
  const { control, handleSubmit, formState } = useForm({
    resolver: createResolver(createDeathSchema(useFormatter(), koi.acquiredOn)),
    defaultValues: { date: koi.diedOn ?? formatIsoDay(new Date()), text: '' },
  });
  const { saveEntry } = useEntryForm(formState.isDirty);

  const submitForm = handleSubmit(({ date, text }) => {
    const writes = [buildUpdate('koi', koi.id, { diedOn: date })];
    if (text)
      writes.push(
        buildCreate('historyEvent', createRecordId(), {
          koiId: koi.id,
          type: 'note',
          date,
          text,
        })
      );
    return saveEntry(writes);
  });

  async function undoDeath() {
    if (checkKoiLimit())
      await saveEntry([buildUpdate('koi', koi.id, { diedOn: null })]);
  }

  return (
    <FormScreen
      overline={koi.name}
      title={t('death.title')}
      submit={{ onPress: submitForm }}
    >
      <Notice
        icon="flower-outline"
        message={t('death.message', { name: koi.name })}
      />
      <FormDayField control={control} name="date" label={t('fields.date')} />
      <FormTextField
        control={control}
        name="text"
        multiline
        label={t('death.cause')}
        hint={t('death.causeHint')}
      />
      {koi.diedOn ? (
        <Button
          variant="tinted"
          icon="undo"
          label={t('death.undo')}
          onPress={undoDeath}
        />
      ) : null}
    </FormScreen>
  );
}
