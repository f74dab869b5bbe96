import { useTranslation } from 'react-i18next';
import { classifyWaterValue, WATER_PARAMETERS } from '@/lib/rules/waterStatus';
import { useFormatter } from './useFormatter';
import { usePondWater } from './useWaterTests';

/** The pond's status in words. A high-risk flag becomes the headline and leaves the colour. */
export function usePondHeadline(pondId: string) {
  const { t } = useTranslation(['ponds', 'findings']);
  const formatter = useFormatter();
  const water = usePondWater(pondId);
  const { status, readings, latestTest, topFinding } = water;

  function describeStatus(): string {
    if (topFinding) return t(`findings:headline.${topFinding.type}`);
    if (status === 'green') return t('status.good');
    return t(latestTest ? 'status.stale' : 'status.untested');
  }

  const colors = WATER_PARAMETERS.flatMap((parameter) => {
    const reading = readings[parameter];
    return reading ? classifyWaterValue(parameter, reading.value) : [];
  });
  return {
    ...water,
    headline: describeStatus(),
    testAge: latestTest
      ? t('status.tested', { age: formatter.formatAge(latestTest.takenAt) })
      : t('status.logFirstTest'),
    rangeSummary:
      colors.length > 0
        ? t('status.inRange', {
            good: colors.filter((color) => color === 'green').length,
            total: colors.length,
          })
        : undefined,
  };
}
