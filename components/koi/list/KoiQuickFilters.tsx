import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import type { KoiList } from '@/hooks/useKoiList';
import { useVarietyName } from '@/hooks/useVarietyName';
import { usePondFilterOptions, useVarietyFilterOptions } from './filterOptions';

/** One tap selects a pond or the past koi. */
export function KoiQuickFilters({ list }: { list: KoiList }) {
  const { t } = useTranslation('koi');
  const getVarietyName = useVarietyName();
  const pondOptions = usePondFilterOptions(list);
  const [isVarietyOpen, setIsVarietyOpen] = useState(false);
  const { options, setOptions, currentKoi, pastKoi, pondCounts } = list;
  const { filter, showsPastKoi } = options;

  function selectGroup(pondId: string | null, isPast = false) {
    setOptions({
      ...options,
      showsPastKoi: isPast,
      filter: { ...filter, pondId },
    });
  }

  const pastChip = pastKoi.length > 0 && (
    <Chip
      icon="history"
      label={`${t('filter.past')} ${pastKoi.length}`}
      isSelected={showsPastKoi}
      onPress={() => selectGroup(null, true)}
    />
  );
  const hasPondChips = pondOptions.length > 1 || filter.pondId !== null;

  return (
    <>
      {/* A new key returns the row to its start, where the selected past chip is. */}
      <ChipRow key={String(showsPastKoi)}>
        {showsPastKoi && pastChip}
        <Chip
          label={`${t('filter.all')} ${currentKoi.length}`}
          isSelected={!showsPastKoi && !filter.pondId}
          onPress={() => selectGroup(null)}
        />
        {hasPondChips &&
          pondOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={`${label} ${pondCounts.get(value) ?? 0}`}
              isSelected={!showsPastKoi && filter.pondId === value}
              onPress={() => selectGroup(value)}
            />
          ))}
        <Chip
          hasMenu
          label={
            filter.variety
              ? getVarietyName(filter.variety)
              : t('fields.variety')
          }
          isSelected={filter.variety !== null}
          onPress={() => setIsVarietyOpen(true)}
        />
        {!showsPastKoi && pastChip}
      </ChipRow>
      {isVarietyOpen && (
        <VarietyFilterSheet
          list={list}
          onClose={() => setIsVarietyOpen(false)}
        />
      )}
    </>
  );
}

function VarietyFilterSheet({
  list,
  onClose,
}: {
  list: KoiList;
  onClose(): void;
}) {
  const { t } = useTranslation('koi');
  const { options, setOptions } = list;
  return (
    <PickerSheet
      isOpen
      title={t('fields.variety')}
      onClose={onClose}
      options={useVarietyFilterOptions(list)}
      value={options.filter.variety}
      onChange={(variety) =>
        setOptions({ ...options, filter: { ...options.filter, variety } })
      }
    />
  );
}
