import { useMemo } from 'react';
import {
  findLatestValue,
  getRecentReadings,
  type DatedValue,
  type WaterReadings,
} from '@/lib/rules/waterStatus';
import { useLiveValues } from './useEquipment';
import { useNow } from './useNow';
import { useRecordsBy } from './useRecords';

export interface PondTemperature extends DatedValue {
  isLive: boolean;
}

/** Each parameter's latest value from the last 14 days. */
export function usePondReadings(pondId: string | undefined): WaterReadings {
  const tests = useRecordsBy('waterTest', 'pondId', pondId);
  const now = useNow();
  return useMemo(() => getRecentReadings(tests, now), [tests, now]);
}

/** The probe's temperature if it is live, or else the latest tested one at any age. */
export function usePondTemperature(pondId: string): PondTemperature | null {
  const tests = useRecordsBy('waterTest', 'pondId', pondId);
  const tested = useMemo(() => findLatestValue(tests, 'tempC'), [tests]);
  const { tempC } = useLiveValues(pondId);
  const now = useNow();
  if (tempC !== null)
    return { value: tempC, takenAt: now.toISOString(), isLive: true };
  return tested && { ...tested, isLive: false };
}
