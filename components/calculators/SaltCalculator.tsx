import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/TextField';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveNumbers } from '@/hooks/useLiveNumbers';
import { CALCULATOR_RULES as RULES } from '@/lib/forms/calculatorRules';
import {
  calculateSaltDose,
  MAX_SALT_PCT,
  SALT_WARNING_ABOVE_PCT,
  type SaltResult,
} from '@/lib/rules/doses';
import { NITRITE_SALT_PCT } from '@/lib/rules/findingSteps';
import type { Pond } from '@/lib/sync/recordTypes';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { DoseResult } from './DoseResult';
import { ResultCard } from './ResultCard';

export function SaltCalculator({ pond }: { pond?: Pond }) {
  const { t } = useTranslation('calculators');
  // The current level has no default: assuming zero would overdose a salted pond.
  const { completeValues, getFieldProps } = useLiveNumbers(
    { volumeL: RULES.volumeL, currentPct: RULES.salt, targetPct: RULES.salt },
    { volumeL: pond?.volumeL, targetPct: NITRITE_SALT_PCT }
  );

  return (
    <>
      <NumberField label={t('fields.volume')} {...getFieldProps('volumeL')} />
      <NumberField
        label={t('salt.current')}
        hint={t('salt.currentHint')}
        {...getFieldProps('currentPct')}
      />
      <NumberField label={t('salt.target')} {...getFieldProps('targetPct')} />
      <SaltOutcome
        result={completeValues && calculateSaltDose(completeValues)}
        pond={pond}
      />
    </>
  );
}

function SaltOutcome({
  result,
  pond,
}: {
  result: SaltResult | null;
  pond?: Pond;
}) {
  const { t } = useTranslation('calculators');
  const { formatQuantity } = useFormatter();
  if (!result)
    return <ResultCard {...CALCULATOR_ICONS.salt} note={t('incomplete')} />;
  if (result.outcome === 'notNeeded')
    return <Notice message={t('salt.notNeeded')} />;
  if (result.outcome === 'refused')
    return (
      <Notice
        hue="red"
        icon="alert-octagon"
        title={t('salt.refusedTitle')}
        message={t('salt.refused', {
          limit: formatQuantity('percent', MAX_SALT_PCT),
        })}
      />
    );
  return (
    <>
      {result.isHighLevel && (
        <Notice
          hue="amber"
          icon="alert"
          message={t('salt.highLevel', {
            limit: formatQuantity('percent', SALT_WARNING_ABOVE_PCT),
          })}
        />
      )}
      <DoseResult substance="salt" dose={result} pond={pond} />
    </>
  );
}
