import { isFeedingSuspended } from '@/lib/rules/feeding';
import { getSeason, getTemperatureTrend } from '@/lib/rules/seasons';
import { RECENT_MS } from '@/lib/rules/waterStatus';
import { useNow } from './useNow';
import { usePondReadings, usePondTemperature } from './usePondReadings';
import { useRecordsBy } from './useRecords';

const TIPS = ['feeding', 'water', 'care'] as const;

/** Returns null without a temperature from the last 14 days. */
export function useSeason(pondId: string) {
  const tests = useRecordsBy('waterTest', 'pondId', pondId);
  const temperature = usePondTemperature(pondId);
  const isSuspended = isFeedingSuspended(usePondReadings(pondId));
  const now = useNow();
  if (
    !temperature ||
    now.getTime() - Date.parse(temperature.takenAt) > RECENT_MS
  )
    return null;

  const trend = getTemperatureTrend(temperature, tests);
  return {
    season: getSeason(temperature.value, trend),
    trend,
    tempC: temperature.value,
    // The season must not invite feeding while the water forbids it.
    tips: TIPS.filter((tip) => tip !== 'feeding' || !isSuspended),
  };
}
