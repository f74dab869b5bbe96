import { useMemo, useState } from 'react';
import type { TabParams } from '@/lib/navigation/routes';
import {
  countKoiBy,
  EMPTY_KOI_FILTER,
  filterKoi,
  isPastKoi,
  NO_POND,
  searchKoi,
  sortKoi,
  type KoiFilter,
  type KoiSortOrder,
} from '@/lib/rules/koiFilter';
import { getLatestSize } from '@/lib/rules/koiSize';
import { useRecordStore } from '@/lib/sync/recordStore';
import { useFormatter } from './useFormatter';
import { useCurrentKoi } from './useKoi';
import { useRecords } from './useRecords';

export interface KoiListOptions {
  filter: KoiFilter;
  sortOrder: KoiSortOrder;
  showsPastKoi: boolean;
}

export const DEFAULT_LIST_OPTIONS: KoiListOptions = {
  filter: EMPTY_KOI_FILTER,
  sortOrder: 'newest',
  showsPastKoi: false,
};

/** The search, filter and order of the koi list, and the koi that they select. New `params` select a pond. */
export function useKoiList(params: TabParams['Koi']) {
  const [query, setQuery] = useState('');
  const [options, setOptions] = useState(DEFAULT_LIST_OPTIONS);
  const { filter, sortOrder, showsPastKoi } = options;
  const [appliedParams, setAppliedParams] = useState<TabParams['Koi']>();

  function showAllKoi(pondId: string | null = null) {
    setQuery('');
    setOptions({
      filter: { ...EMPTY_KOI_FILTER, pondId },
      sortOrder,
      showsPastKoi: false,
    });
  }

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    showAllKoi(params.pondId);
  }

  const { language } = useFormatter().preferences;
  const allKoi = useRecords('koi');
  const currentKoi = useCurrentKoi();
  const pastKoi = useMemo(() => allKoi.filter(isPastKoi), [allKoi]);
  const listedKoi = showsPastKoi ? pastKoi : currentKoi;
  // Only the order by length subscribes to the whole store, where any change can be a measurement.
  const recordState = useRecordStore((state) =>
    sortOrder === 'longest' ? state : null
  );

  const sortedKoi = useMemo(
    () =>
      sortKoi(filterKoi(listedKoi, filter), sortOrder, {
        language,
        getLengthCm: ({ id }) =>
          getLatestSize(
            recordState?.view.listRecordsBy('measurement', 'koiId', id) ?? []
          )?.lengthCm,
      }),
    [listedKoi, filter, sortOrder, language, recordState]
  );

  return {
    query,
    setQuery,
    options,
    setOptions,
    currentKoi,
    pastKoi,
    matches: useMemo(() => searchKoi(sortedKoi, query), [sortedKoi, query]),
    pondCounts: useMemo(
      () => countKoiBy(currentKoi, ({ pondId }) => pondId ?? NO_POND),
      [currentKoi]
    ),
    showAllKoi,
  };
}

export type KoiList = ReturnType<typeof useKoiList>;
