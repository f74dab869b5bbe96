import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useWaterTests } from '@/hooks/useWaterTests';
import { getRecentReadings, WATER_PARAMETERS } from '@/lib/rules/waterStatus';
import { ReadingRow } from './ReadingRow';

const TREND_POINT_COUNT = 8;
const TREND_TEST_COUNT = 40;

/** The latest test. A value that it left blank is shown from an earlier test, with its date. */
export function LatestReadings({ pondId }: { pondId: string }) {
  const { t } = useTranslation('water');
  const formatter = useFormatter();
  const tests = useWaterTests(pondId);
  const latestTest = tests[0];
  if (!latestTest) return null;
  const readings = getRecentReadings(tests, new Date(latestTest.takenAt));
  const trendTests = tests.slice(0, TREND_TEST_COUNT).reverse();

  return (
    <Section
      title={t('latestTest')}
      detail={formatter.formatDateTime(latestTest.takenAt)}
    >
      <ListCard>
        {WATER_PARAMETERS.map((parameter) => {
          const reading = readings[parameter];
          const isEarlier = reading && latestTest[parameter] === null;
          return (
            <ReadingRow
              key={parameter}
              parameter={parameter}
              value={reading?.value}
              caption={
                isEarlier ? formatter.formatDay(reading.takenAt) : undefined
              }
              trend={
                reading &&
                trendTests
                  .flatMap((test) => test[parameter] ?? [])
                  .slice(-TREND_POINT_COUNT)
              }
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
