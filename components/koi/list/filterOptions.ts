import { useTranslation } from 'react-i18next';
import { useVarietyOptions } from '@/components/koi/pickerOptions';
import type { PickerOption } from '@/components/ui/PickerSheet';
import type { KoiList } from '@/hooks/useKoiList';
import { useRecords } from '@/hooks/useRecords';
import { NO_POND } from '@/lib/rules/koiFilter';

/** The ponds that hold a koi, and the selected one. */
export function usePondFilterOptions({
  pondCounts,
  options,
}: KoiList): PickerOption<string>[] {
  const { t } = useTranslation('koi');
  const ponds = [...useRecords('pond'), { id: NO_POND, name: t('noPond') }];
  return ponds
    .filter(({ id }) => pondCounts.has(id) || id === options.filter.pondId)
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** "All varieties" as null, then the varieties that the keeper has or had. */
export function useVarietyFilterOptions({
  currentKoi,
  pastKoi,
}: KoiList): PickerOption<string | null>[] {
  const { t } = useTranslation('koi');
  const varietyIds = new Set(
    [...currentKoi, ...pastKoi].map(({ variety }) => variety)
  );
  return [
    { value: null, label: t('filter.allVarieties') },
    ...useVarietyOptions().filter(({ value }) => varietyIds.has(value)),
  ];
}
