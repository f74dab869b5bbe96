import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useWaterTests } from '@/hooks/useWaterTests';
import { findFreeAmmonia } from '@/lib/rules/ammonia';
import {
  getReadingValues,
  getRecentReadings,
  WATER_PARAMETERS,
} from '@/lib/rules/waterStatus';
import type { WaterTest } from '@/lib/sync/recordTypes';
import { FreeAmmoniaRow } from './FreeAmmoniaRow';
import { ReadingRow } from './ReadingRow';

/** The values that `test` measured, with free ammonia beside the total. */
export function TestReadings({ test }: { test: WaterTest }) {
  const { t } = useTranslation('water');
  const tests = useWaterTests(test.pondId);
  const readings = getRecentReadings(
    tests.slice(tests.indexOf(test)),
    new Date(test.takenAt)
  );
  return (
    <Section title={t('detail.values')}>
      <ListCard>
        {WATER_PARAMETERS.filter((parameter) => test[parameter] !== null).map(
          (parameter) => (
            <View key={parameter}>
              <ReadingRow parameter={parameter} value={test[parameter]} />
              {parameter === 'ammoniaMgL' && (
                <FreeAmmoniaRow
                  freeAmmoniaMgL={findFreeAmmonia(getReadingValues(readings))}
                />
              )}
            </View>
          )
        )}
      </ListCard>
    </Section>
  );
}
