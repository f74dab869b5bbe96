import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isPastKoi } from '@/lib/rules/koiFilter';
import { getLatestSize, type KoiSize } from '@/lib/rules/koiSize';
import { sumFishWeight } from '@/lib/rules/stocking';
import { useRecordStore } from '@/lib/sync/recordStore';
import type { Koi } from '@/lib/sync/recordTypes';
import { useRecordsBy } from './useRecords';

export interface PondStock {
  /** The koi that live in the pond now. */
  koi: (Koi & { latestSize: KoiSize | null })[];
  totalWeightG: number;
  unmeasuredNames: string[];
}

export function usePondStock(pondId: string): PondStock {
  const pondKoi = useRecordsBy('koi', 'pondId', pondId);
  const measurementLists = useRecordStore(
    useShallow(({ view }) =>
      pondKoi.map(({ id }) => view.listRecordsBy('measurement', 'koiId', id))
    )
  );
  return useMemo(() => {
    const koi = pondKoi
      .map((fish, index) => ({
        ...fish,
        latestSize: getLatestSize(measurementLists[index] ?? []),
      }))
      .filter((fish) => !isPastKoi(fish));
    return { koi, ...sumFishWeight(koi) };
  }, [pondKoi, measurementLists]);
}
