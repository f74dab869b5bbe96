import { useTranslation } from 'react-i18next';
import { EVENT_ICONS } from '@/components/journal/eventIcons';
import { FormDateTimeField } from '@/components/ui/FormDateTimeField';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { FormNumberField, FormTextField } from '@/components/ui/FormFields';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useFormatter } from '@/hooks/useFormatter';
import { useJournalEntryForm } from '@/hooks/useJournalEntryForm';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import {
  EVENT_TYPES,
  isTextRequired,
  type PondEvent,
  type PondEventType,
} from '@/lib/rules/journal';
import type { Pond } from '@/lib/sync/recordTypes';

export function JournalEntryFormScreen({
  route,
}: ScreenProps<'JournalEntryForm'>) {
  const { t } = useTranslation('journal');
  const { pondId, eventId } = route.params;
  const pond = useRecord('pond', pondId);
  const event = useRecord('pondEvent', eventId);
  if (!pond || (eventId && !event))
    return <MissingRecordScreen title={t('title')} />;
  return <JournalEntryForm pond={pond} event={event} />;
}

function JournalEntryForm({ pond, event }: { pond: Pond; event?: PondEvent }) {
  const { t } = useTranslation('journal');
  const { parseQuantity, formatQuantity } = useFormatter();
  const { control, type, amountText, selectType, saveEntry, deleteEntry } =
    useJournalEntryForm(pond.id, event);
  const { quantity } = EVENT_TYPES[type];
  const changedVolumeL =
    type === 'waterChange' && parseQuantity('volume', amountText);
  const noteLabel = t(isTextRequired(type) ? 'form.note' : 'form.optionalNote');
  const typeOptions = (Object.keys(EVENT_TYPES) as PondEventType[]).map(
    (value) => ({
      value,
      label: t(`types.${value}`),
      icon: EVENT_ICONS[value].icon,
    })
  );

  return (
    <FormScreen
      overline={pond.name}
      title={t(event ? `types.${type}` : 'form.newTitle')}
      submit={{ label: t('form.save'), onPress: saveEntry }}
    >
      {!event && (
        <Field label={t('form.type')}>
          <ChipGroup options={typeOptions} value={type} onChange={selectType} />
        </Field>
      )}
      <FormDateTimeField
        control={control}
        name="at"
        label={t('form.at')}
        isPastOnly
      />
      {quantity && (
        <FormNumberField
          control={control}
          name="amount"
          quantity={quantity}
          label={t('form.amount')}
          hint={
            changedVolumeL
              ? t('form.shareOfPond', {
                  percent: formatQuantity(
                    'percent',
                    Math.round((100 * changedVolumeL) / pond.volumeL)
                  ),
                })
              : undefined
          }
        />
      )}
      <FormTextField
        control={control}
        name="text"
        multiline
        label={type === 'treatment' ? t('form.treatment') : noteLabel}
        hint={type === 'treatment' ? t('form.treatmentHint') : undefined}
      />
      {event && (
        <Button
          label={t('form.delete')}
          icon="trash-can-outline"
          variant="destructive"
          onPress={() => deleteEntry(event.id)}
        />
      )}
    </FormScreen>
  );
}
