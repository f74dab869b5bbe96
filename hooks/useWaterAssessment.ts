import { useMemo } from 'react';
import { calculateStocking } from '@/lib/rules/stocking';
import {
  assessWaterTest,
  type WaterAssessment,
} from '@/lib/rules/waterFindings';
import { hasChemistryValue, RECENT_MS } from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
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
  const isOutdated = useNow().getTime() - Date.parse(test.takenAt) > RECENT_MS;

  return useMemo(() => {
    const index = tests.findIndex(({ id }) => id === test.id);
    if (!volumeL || index < 0) return null;
    const assessment = assessWaterTest({
      test,
      earlierTests: tests.slice(index + 1),
      volumeL,
      stocking: calculateStocking({ totalWeightG, volumeL }),
    });
    if (tests.slice(0, index).some(hasChemistryValue))
      return { ...assessment, validity: 'superseded' };
    return { ...assessment, validity: isOutdated ? 'outdated' : 'current' };
  }, [test, tests, volumeL, totalWeightG, isOutdated]);
}
