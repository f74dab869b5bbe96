import { useShallow } from 'zustand/react/shallow';
import { listTreatmentsDuring, type PondEvent } from '@/lib/rules/journal';
import { getPondStays } from '@/lib/rules/pondStays';
import { useRecordStore } from '@/lib/sync/recordStore';
import type { Koi } from '@/lib/sync/recordTypes';
import { useRecordsBy } from './useRecords';

/** The treatments of the ponds that `koi` lived in, from the days on which it lived there. */
export function usePondTreatments(koi: Koi): PondEvent[] {
  const history = useRecordsBy('historyEvent', 'koiId', koi.id);
  const leftOn =
    koi.status === 'transferred'
      ? history.find(({ type }) => type === 'transfer')?.date
      : undefined;
  const stays = getPondStays(koi, history).map((stay) => ({
    ...stay,
    endedOn: stay.endedOn ?? leftOn ?? null,
  }));
  return useRecordStore(
    useShallow(({ view }) => {
      const treatments = stays.flatMap((stay) =>
        listTreatmentsDuring(
          stay,
          view.listRecordsBy('pondEvent', 'pondId', stay.pondId)
        )
      );
      // Two stays in one pond can share a day.
      return [...new Set(treatments)];
    })
  );
}
