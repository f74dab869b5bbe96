import { useMemo } from 'react';
import { listWaterFindings } from '@/lib/rules/waterFindings';
import { getPondWaterStatus } from '@/lib/rules/waterStatus';
import { useNow } from './useNow';
import { useRecordsBy } from './useRecords';

/** Newest first. */
export function useWaterTests(pondId: string) {
  return useRecordsBy('waterTest', 'pondId', pondId);
}

export function usePondWater(pondId: string) {
  const tests = useWaterTests(pondId);
  const now = useNow();
  return useMemo(() => {
    const { status, readings } = getPondWaterStatus(tests, now);
    return {
      status,
      readings,
      latestTest: tests.at(0),
      topFinding: listWaterFindings(readings).at(0),
    };
  }, [tests, now]);
}
