import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVarietyOptions } from '@/components/koi/pickerOptions';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import { useFormatter } from '@/hooks/useFormatter';
import { useMarketText } from '@/hooks/useMarketText';
import { useVarietyName } from '@/hooks/useVarietyName';
import {
  countActiveCriteria,
  getActiveCriteria,
  LISTING_SORTS,
  type ListingFilter,
  type ListingSort,
} from '@/lib/rules/listingFilter';
import { ListingFilterSheet, type FilterScope } from './ListingFilterSheet';

interface ListingFilterBarProps {
  filter: ListingFilter;
  onChangeFilter(filter: ListingFilter): void;
  sort: ListingSort;
  onChangeSort(sort: ListingSort): void;
}

function formatRange(
  min: number | null,
  max: number | null,
  formatValue: (value: number) => string
): string | undefined {
  if (min === null) return max === null ? undefined : `≤ ${formatValue(max)}`;
  if (max === null) return `≥ ${formatValue(min)}`;
  return `${formatValue(min)} – ${formatValue(max)}`;
}

export function ListingFilterBar({
  filter,
  onChangeFilter,
  sort,
  onChangeSort,
}: ListingFilterBarProps) {
  const { t } = useTranslation('market');
  const { formatPrice } = useMarketText();
  const { formatQuantity } = useFormatter();
  const getVarietyName = useVarietyName();
  const varietyOptions = useVarietyOptions();
  const [sheet, setSheet] = useState<FilterScope | 'variety' | 'sort'>();
  const closeSheet = () => setSheet(undefined);
  const { currency } = filter;
  const activeCount = countActiveCriteria(filter);
  const valueLabels = {
    variety: filter.variety && getVarietyName(filter.variety),
    price: formatRange(filter.minPrice, filter.maxPrice, (price) =>
      formatPrice(price, currency)
    ),
    length: formatRange(filter.minLengthCm, filter.maxLengthCm, (lengthCm) =>
      formatQuantity('length', lengthCm)
    ),
  };

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          label={t('filter.all') + (activeCount ? ` (${activeCount})` : '')}
          onPress={() => setSheet('all')}
        />
        {(['variety', 'price', 'length'] as const).map((criterion) => (
          <Chip
            key={criterion}
            hasMenu
            label={valueLabels[criterion] ?? t(`filter.${criterion}`)}
            isSelected={getActiveCriteria(filter)[criterion]}
            onPress={() => setSheet(criterion)}
          />
        ))}
        <Chip
          hasMenu
          icon="sort"
          label={t(`sort.${sort}`, { currency })}
          isSelected={sort !== 'newest'}
          onPress={() => setSheet('sort')}
        />
      </ChipRow>
      <PickerSheet
        isOpen={sheet === 'variety'}
        title={t('filter.variety')}
        onClose={closeSheet}
        options={[{ value: null, label: t('filter.any') }, ...varietyOptions]}
        value={filter.variety}
        onChange={(variety) => onChangeFilter({ ...filter, variety })}
      />
      <PickerSheet
        isOpen={sheet === 'sort'}
        title={t('sort.title')}
        onClose={closeSheet}
        options={LISTING_SORTS.map((value) => ({
          value,
          label: t(`sort.${value}`, { currency }),
        }))}
        value={sort}
        onChange={onChangeSort}
      />
      {sheet && sheet !== 'variety' && sheet !== 'sort' && (
        <ListingFilterSheet
          scope={sheet}
          filter={filter}
          onApply={onChangeFilter}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
