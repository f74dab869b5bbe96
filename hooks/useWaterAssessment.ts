import { useMemo } from 'react';
import { calculateStocking } from '@/lib/rules/stocking';
import {
  assessWaterTest,
  type WaterAssessment,
} from '@/lib/rules/waterFindings';
import { hasChemistryValue, RECENT_MS } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
import { useLatestPondEvent } from './useLatestPondEvent';
import { useNow } from './useNow';
import { usePondStock } from './usePondStock';
import { useRecord, useRecordsBy } from './useRecords';

/** Only the steps of a current test may be followed. */
type Validity = 'current' | 'superseded' | 'outdated';

export function useWaterAssessment(
  test: WaterTest
): (WaterAssessment & { validity: Validity }) | null {
  const volumeL = useRecord('pond', test.pondId)?.volumeL;
  const tests = useRecordsBy('waterTest', 'pondId', test.pondId);
  const { totalWeightG } = usePondStock(test.pondId);
  const lastBakingSodaAt = useLatestPondEvent(test.pondId, 'bakingSoda')?.at;
  const now = useNow();

  return useMemo(() => {
    const index = tests.findIndex(({ id }) => id === test.id);
    if (!volumeL || index < 0) return null;
    const assessment = assessWaterTest({
      test,
      earlierTests: tests.slice(index + 1),
      volumeL,
      stocking: calculateStocking({ totalWeightG, volumeL }),
      now,
      lastBakingSodaAt,
    });
    if (tests.slice(0, index).some(hasChemistryValue))
      return { ...assessment, validity: 'superseded' };
    const isOutdated = now.getTime() - Date.parse(test.takenAt) > RECENT_MS;
    return { ...assessment, validity: isOutdated ? 'outdated' : 'current' };
  }, [test, tests, volumeL, totalWeightG, now, lastBakingSodaAt]);
}
