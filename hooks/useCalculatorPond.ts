import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { logPondEvent } from '@/lib/journal/writes';
import type { DatedValue } from '@/lib/rules/waterStatus';
import { showToast } from '@/lib/store/toast';
import type { Pond, Records } from '@/lib/sync/recordTypes';
import { useFormatter } from './useFormatter';
import { usePondReadings } from './usePondReadings';

/** What a calculator takes from `pond`, and how it logs to it. A guest has no pond. */
export function useCalculatorPond(pond: Pond | undefined) {
  const { t } = useTranslation(['calculators', 'journal']);
  const navigation = useNavigation();
  const { formatAge } = useFormatter();
  const readings = usePondReadings(pond?.id);

  /** Returns the hint that dates a prefilled value. */
  function getAgeHint(reading: DatedValue | undefined, isEdited: boolean) {
    return reading && !isEdited
      ? t('measuredHint', { age: formatAge(reading.takenAt) })
      : undefined;
  }

  async function logAmount(type: Records['pondEvent']['type'], amount: number) {
    if (!pond || !(await logPondEvent({ pondId: pond.id, type, amount })))
      return;
    showToast(t('journal:saved'));
    navigation.goBack();
  }

  return { readings, getAgeHint, logAmount };
}
