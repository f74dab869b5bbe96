import { isFeedingSuspended } from '@/lib/rules/feeding';
import { getFeedingToday, type FeedingToday } from '@/lib/rules/feedingToday';
import { useNow } from './useNow';
import { usePondReadings, usePondTemperature } from './usePondReadings';
import { usePondStock } from './usePondStock';
import { useRecord, useRecordsBy } from './useRecords';

/** Today's ration, by the pond's present temperature and koi, and how much of it is logged. */
export function useFeedingToday(pondId: string): FeedingToday {
  const pond = useRecord('pond', pondId);
  const [savedPlan] = useRecordsBy('feedingPlan', 'pondId', pondId);
  const events = useRecordsBy('pondEvent', 'pondId', pondId);
  const readings = usePondReadings(pondId);
  const temperature = usePondTemperature(pondId);
  const stock = usePondStock(pondId);
  const now = useNow();

  return getFeedingToday({
    isSuspended: isFeedingSuspended(readings),
    tempC: temperature?.value ?? null,
    koiWeightG: stock.totalWeightG,
    feedingPct: pond?.feedingPct,
    savedPlan,
    events,
    now,
  });
}
