import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { PickerSheet } from '@/components/ui/PickerSheet';
import type { KoiList } from '@/hooks/useKoiList';
import { useVarietyName } from '@/hooks/useVarietyName';
import { usePondFilterOptions, useVarietyFilterOptions } from './filterOptions';

/** More ponds than this share one chip, which opens a searchable list. */
const MAX_POND_CHIP_COUNT = 4;

/** One tap selects a pond or the past koi. */
export function KoiQuickFilters({ list }: { list: KoiList }) {
  const { t } = useTranslation('koi');
  const getVarietyName = useVarietyName();
  const pondOptions = usePondFilterOptions(list);
  const [openSheet, setOpenSheet] = useState<'pond' | 'variety'>();
  const closeSheet = () => setOpenSheet(undefined);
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
  const hasPondMenu = pondOptions.length > MAX_POND_CHIP_COUNT;
  const hasPondChips =
    !hasPondMenu && (pondOptions.length > 1 || filter.pondId !== null);
  const selectedPond = pondOptions.find(({ value }) => value === filter.pondId);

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
        {hasPondMenu && (
          <Chip
            hasMenu
            label={selectedPond?.label ?? t('fields.pond')}
            isSelected={selectedPond !== undefined}
            onPress={() => setOpenSheet('pond')}
          />
        )}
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
          onPress={() => setOpenSheet('variety')}
        />
        {!showsPastKoi && pastChip}
      </ChipRow>
      <PickerSheet
        isOpen={openSheet === 'pond'}
        title={t('fields.pond')}
        onClose={closeSheet}
        options={pondOptions}
        value={selectedPond?.value}
        onChange={(pondId) => selectGroup(pondId)}
      />
      {openSheet === 'variety' && (
        <VarietyFilterSheet list={list} onClose={closeSheet} />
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
