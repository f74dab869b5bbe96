import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Formatter } from '@/lib/format/formatter';
import type { Quantity } from '@/lib/format/units';
import { getVariety } from '@/lib/rules/varieties';
import { WATER_PARAMETERS } from '@/lib/rules/waterStatus';
import type { Operation } from '@/lib/sync/operations';
import type { Fields } from '@/lib/sync/recordTypes';
import { useFormatter } from './useFormatter';
import { useRecord } from './useRecords';
import { PARAMETER_STYLES } from '@/lib/water/parameters';

const FIELD_QUANTITIES: Record<string, Quantity> = {
  volumeL: 'volume',
  lengthCm: 'length',
  weightG: 'weight',
  gramsPerDay: 'weight',
  amount: 'decimal',
};
const TEXT_FIELDS = ['name', 'title', 'text', 'note', 'breeder', 'birthYear'];
const DATE_FIELDS = ['takenAt', 'at', 'date', 'dueAt', 'acquiredOn', 'diedOn'];

/** Returns the values of `fields` that a keeper typed, as text. */
function formatFields(fields: Fields, formatter: Formatter): string[] {
  return Object.entries(fields).flatMap(([field, value]) => {
    const quantity = FIELD_QUANTITIES[field];
    if (value === null || value === '') return [];
    if (quantity) return formatter.formatQuantity(quantity, Number(value));
    if (field === 'variety') return getVariety(String(value)).name;
    if (DATE_FIELDS.includes(field)) return formatter.formatDate(String(value));
    return TEXT_FIELDS.includes(field) ? String(value) : [];
  });
}

/** Describes a queued operation, and opens the screen where its record can be corrected. */
export function useOperationDetails({
  action,
  recordType,
  recordId,
  fields,
}: Operation) {
  const { t } = useTranslation(['account', 'water']);
  const navigation = useNavigation();
  const formatter = useFormatter();
  const record: Fields = useRecord(recordType, recordId) ?? {};
  const pond = useRecord(
    'pond',
    recordType === 'pond' ? recordId : (record.pondId as string | undefined)
  );
  const koi = useRecord(
    'koi',
    recordType === 'koi' ? recordId : (record.koiId as string | undefined)
  );

  function findCorrection(): (() => void) | undefined {
    if (action === 'delete' || action === 'upload') return undefined;
    if (recordType === 'koi' && koi)
      return () => navigation.navigate('KoiForm', { koiId: koi.id });
    if (koi) return () => navigation.navigate('KoiDetail', { koiId: koi.id });
    if (!pond) return undefined;
    if (recordType === 'pond')
      return () => navigation.navigate('PondForm', { pondId: pond.id });
    if (recordType === 'waterTest')
      return () =>
        navigation.navigate('WaterTestForm', {
          pondId: pond.id,
          testId: recordId,
        });
    return () => navigation.navigate('PondOverview', { pondId: pond.id });
  }

  const waterValues = WATER_PARAMETERS.flatMap((parameter) => {
    const value = fields[parameter];
    if (typeof value !== 'number') return [];
    return `${t(`water:parameters.${parameter}`)} ${formatter.formatQuantity(PARAMETER_STYLES[parameter].quantity, value)}`;
  });
  return {
    title: [t(`sync.recordTypes.${recordType}`), (koi ?? pond)?.name]
      .filter(Boolean)
      .join(' · '),
    actionName: t(`sync.actions.${action}`),
    values: [...formatFields(fields, formatter), ...waterValues],
    openCorrection: findCorrection(),
  };
}
