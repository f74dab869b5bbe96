import { useNavigation } from '@react-navigation/native';
import { getCalendars } from 'expo-localization';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { Button } from '@/components/ui/Button';
import { FormNumberField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { checkPondLimit } from '@/hooks/usePonds';
import type { Formatter } from '@/lib/format/formatter';
import { pickChangedFields } from '@/lib/forms/changedFields';
import { createResolver } from '@/lib/forms/resolver';
import { createNameSchema, createNumberSchema } from '@/lib/forms/schemas';
import { INPUT_RANGES } from '@/lib/generated/inputRanges';
import type { Coordinates } from '@/lib/services/types';
import type { Pond } from '@/lib/sync/recordTypes';
import { createRecord, updateRecord } from '@/lib/sync/writes';
import { LocationField } from './LocationField';

const NO_LOCATION = { lat: null, lng: null };

function createPondSchema(formatter: Formatter) {
  return z.object({
    name: createNameSchema(),
    volumeL: createNumberSchema(formatter, {
      quantity: 'volume',
      range: INPUT_RANGES.volumeL,
      isInteger: true,
    }),
    location: z.custom<Coordinates | null>(),
  });
}

/** Adds a pond, or edits `pond`. */
export function PondForm({ pond, onSaved }: { pond?: Pond; onSaved(): void }) {
  const { t } = useTranslation(['ponds', 'common']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {
    control,
    handleSubmit,
    formState: { isDirty, dirtyFields },
  } = useForm({
    resolver: createResolver(createPondSchema(formatter)),
    defaultValues: {
      name: pond?.name ?? '',
      volumeL: formatter.formatInput('volume', pond?.volumeL),
      location:
        pond?.lat != null && pond.lng !== null
          ? { lat: pond.lat, lng: pond.lng }
          : null,
    },
  });
  const allowLeaving = useDiscardGuard(isDirty);

  const savePond = handleSubmit(async ({ location, ...values }) => {
    const coordinates = location ?? NO_LOCATION;
    if (pond) {
      await updateRecord('pond', pond.id, {
        ...pickChangedFields(values, dirtyFields),
        ...(dirtyFields.location && coordinates),
      });
    } else {
      if (!checkPondLimit()) return;
      await createRecord('pond', {
        ...values,
        ...coordinates,
        timeZone: getCalendars()[0]?.timeZone ?? 'UTC',
      });
    }
    allowLeaving();
    onSaved();
  });

  return (
    <FormScreen
      overline={pond?.name ?? t('common:tabs.Ponds')}
      title={t(pond ? 'form.editTitle' : 'form.title')}
      submit={{ label: t('form.save'), onPress: savePond }}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
      />
      <FormNumberField
        control={control}
        name="volumeL"
        quantity="volume"
        label={t('form.volume')}
        hint={t('form.volumeHint')}
      />
      <Button
        variant="tinted"
        isCompact
        icon="calculator-variant-outline"
        label={t('form.calculateVolume')}
        className="-mt-1 max-w-full self-start"
        onPress={() =>
          navigation.navigate('Calculator', { calculator: 'volume' })
        }
      />
      <Controller
        control={control}
        name="location"
        render={({ field }) => (
          <LocationField value={field.value} onChange={field.onChange} />
        )}
      />
    </FormScreen>
  );
}
