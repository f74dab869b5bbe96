import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { getGrowthPoints } from '@/lib/rules/growth';
import {
  MAX_COMPARED_KOI,
  type GrowthSeries,
} from '@/lib/rules/growthComparison';
import { useRecordStore } from '@/lib/sync/recordStore';
import type { Koi } from '@/lib/sync/recordTypes';
import { useCurrentKoi, usePondKoi } from './useKoi';
import { useRecords } from './useRecords';

const INITIAL_KOI_COUNT = 4;

export interface ComparedKoi extends GrowthSeries {
  koi: Koi;
  /** Chooses the colour, which a koi keeps while others are added and removed. */
  colorIndex: number;
}

/** The pond to compare in: the chosen one, else the one with the most koi. */
export function useComparedPond(initialPondId: string | undefined) {
  const ponds = useRecords('pond').filter(
    ({ archivedAt, id }) => !archivedAt || id === initialPondId
  );
  const currentKoi = useCurrentKoi();
  const [pondId, setPondId] = useState(initialPondId);
  const countKoi = (id: string) =>
    currentKoi.filter((koi) => koi.pondId === id).length;
  const pond =
    ponds.find(({ id }) => id === pondId) ??
    [...ponds].sort(
      (first, second) => countKoi(second.id) - countKoi(first.id)
    )[0];
  return { ponds, pond, setPondId, countKoi };
}

/** The selection starts with the first koi that have a measurement. */
export function useKoiComparison(pondId: string | undefined) {
  const pondKoi = usePondKoi(pondId);
  const initialIds = useRecordStore(
    useShallow(({ view }) =>
      pondKoi
        .map(({ id }) => id)
        .filter(
          (id) => view.listRecordsBy('measurement', 'koiId', id).length > 0
        )
        .slice(0, INITIAL_KOI_COUNT)
    )
  );
  // A removed koi leaves a null behind, which the next added one takes.
  const [chosenSlots, setChosenSlots] = useState<
    Record<string, (string | null)[]>
  >({});
  const slots = (chosenSlots[pondId ?? ''] ?? initialIds).map(
    (koiId) => pondKoi.find(({ id }) => id === koiId) ?? null
  );
  const measurementLists = useRecordStore(
    useShallow(({ view }) =>
      slots.map((koi) => view.listRecordsBy('measurement', 'koiId', koi?.id))
    )
  );
  const compared = slots.flatMap((koi, colorIndex): ComparedKoi[] => {
    const points = getGrowthPoints(measurementLists[colorIndex] ?? []);
    return koi
      ? [{ koi, koiId: koi.id, birthYear: koi.birthYear, points, colorIndex }]
      : [];
  });

  /** Returns false if the koi cannot be added because the chart is full. */
  function toggleKoi(koiId: string): boolean {
    const ids = slots.map((koi) => koi?.id ?? null);
    const isSelected = ids.includes(koiId);
    if (!isSelected && compared.length >= MAX_COMPARED_KOI) return false;
    const index = ids.indexOf(isSelected ? koiId : null);
    ids[index === -1 ? ids.length : index] = isSelected ? null : koiId;
    setChosenSlots({ ...chosenSlots, [pondId ?? '']: ids });
    return true;
  }

  return { pondKoi, compared, toggleKoi };
}
