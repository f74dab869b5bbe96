import { millisecondsInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useCalculatorPond } from '@/hooks/useCalculatorPond';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestPondEvent } from '@/hooks/useLatestPondEvent';
import { useNow } from '@/hooks/useNow';
import type { DailyDose } from '@/lib/rules/doses';
import type { Pond } from '@/lib/sync/recordTypes';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { ResultCard } from './ResultCard';

interface DoseResultProps {
  substance: 'bakingSoda' | 'salt';
  dose: DailyDose;
  pond?: Pond;
}

export function DoseResult({ substance, dose, pond }: DoseResultProps) {
  const { t } = useTranslation('calculators');
  const { formatQuantity, formatDateTime } = useFormatter();
  const { logAmount } = useCalculatorPond(pond);
  const lastDose = useLatestPondEvent(pond?.id, substance);
  const now = useNow();
  const isDosedRecently =
    lastDose && now.getTime() - Date.parse(lastDose.at) < millisecondsInDay;
  const total = {
    value: formatQuantity('weight', dose.totalG),
    caption: t('dose.total'),
  };

  return (
    <ResultCard
      {...CALCULATOR_ICONS[substance]}
      result={{
        value: formatQuantity('weight', dose.gramsPerDay),
        caption: t('dose.days', { count: dose.dayCount }),
      }}
      secondResult={dose.dayCount > 1 ? total : undefined}
      note={t(`${substance}.note`)}
    >
      {isDosedRecently && (
        <Notice
          hue="amber"
          icon="alert"
          message={t('dose.recent', { date: formatDateTime(lastDose.at) })}
        />
      )}
      {pond && (
        <Button
          label={t('dose.log')}
          icon="notebook-plus-outline"
          onPress={() => logAmount(substance, dose.gramsPerDay)}
        />
      )}
    </ResultCard>
  );
}
