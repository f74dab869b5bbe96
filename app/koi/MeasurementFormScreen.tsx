import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DeleteEntryButton } from '@/components/koi/form/DeleteEntryButton';
import { FormDayField } from '@/components/koi/form/FormDayField';
import { KoiGate, READ_ONLY_ACCESS } from '@/components/koi/KoiGate';
import { Card } from '@/components/ui/Card';
import { FormNumberField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestSize } from '@/hooks/useKoi';
import { useEntryForm } from '@/hooks/useKoiHistory';
import { useRecord } from '@/hooks/useRecords';
import { formatIsoDay } from '@/lib/format/dates';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createMeasurementSchema } from '@/lib/forms/koiSchemas';
import { createResolver } from '@/lib/forms/resolver';
import type { ScreenProps } from '@/lib/navigation/routes';
import type { Koi } from '@/lib/sync/recordTypes';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  createRecordId,
} from '@/lib/sync/writes';

export function MeasurementFormScreen({
  route,
}: ScreenProps<'MeasurementForm'>) {
  const { t } = useTranslation('koi');
  const { koiId, measurementId } = route.params;
  return (
    <KoiGate
      koiId={koiId}
      title={t('measurement.title')}
      deniedAccess={READ_ONLY_ACCESS}
    >
      {(koi) => <MeasurementForm koi={koi} measurementId={measurementId} />}
    </KoiGate>
  );
}

function MeasurementForm({
  koi,
  measurementId,
}: {
  koi: Koi;
  measurementId?: string;
}) {
  const { t } = useTranslation('koi');
  const navigation = useNavigation();
  const formatter = useFormatter();
  const measurement = useRecord('measurement', measurementId);
  const latestSize = useLatestSize(koi.id);
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: createResolver(createMeasurementSchema(formatter)),
    defaultValues: {
      date: measurement?.date ?? koi.diedOn ?? formatIsoDay(new Date()),
      lengthCm: formatter.formatInput('length', measurement?.lengthCm),
      weightG: formatter.formatInput('weight', measurement?.weightG),
    },
  });
  const { saveEntry, deleteEntry } = useEntryForm(isDirty);

  const submitForm = handleSubmit((values) => {
    if (!measurement)
      return saveEntry([
        buildCreate('measurement', createRecordId(), {
          ...values,
          koiId: koi.id,
        }),
      ]);
    const method = dirtyFields.lengthCm ? 'manual' : undefined;
    return saveEntry([
      buildUpdate('measurement', measurement.id, {
        ...pickChangedFields(values, dirtyFields),
        method,
      }),
    ]);
  });

  const previousLength =
    latestSize &&
    t('measurement.previous', {
      length: formatter.formatQuantity('length', latestSize.lengthCm),
      date: formatter.formatDate(latestSize.date),
    });

  return (
    <FormScreen
      overline={koi.name}
      title={t('measurement.title')}
      submit={{ onPress: submitForm }}
    >
      <FormNumberField
        control={control}
        name="lengthCm"
        quantity="length"
        label={t('fields.length')}
        hint={
          measurement
            ? t(`methods.${measurement.method}`)
            : (previousLength ?? t('measurement.lengthHint'))
        }
      />
      <FormNumberField
        control={control}
        name="weightG"
        quantity="weight"
        label={t('fields.weight')}
        hint={t('measurement.weightHint')}
      />
      <FormDayField control={control} name="date" label={t('fields.date')} />
      {measurement ? (
        <DeleteEntryButton
          onPress={() =>
            deleteEntry([buildDelete('measurement', measurement.id)])
          }
        />
      ) : (
        <Card>
          <ListRow
            icon="ruler"
            title={t('measurement.fromPhoto')}
            subtitle={t('measurement.fromPhotoHint')}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('PhotoMeasure', { koiId: koi.id })
              )
            }
          />
        </Card>
      )}
    </FormScreen>
  );
}
