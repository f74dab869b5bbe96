import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { NumberField } from '@/components/ui/TextField';
import { useCalculatorPond } from '@/hooks/useCalculatorPond';
import { useFormatter } from '@/hooks/useFormatter';
import { useLatestPondEvent } from '@/hooks/useLatestPondEvent';
import { useLiveNumbers } from '@/hooks/useLiveNumbers';
import { useNow } from '@/hooks/useNow';
import { CALCULATOR_RULES as RULES } from '@/lib/forms/calculatorRules';
import {
  calculateBakingSodaDose,
  DEFAULT_TARGET_KH_DH,
  type BakingSodaResult,
} from '@/lib/rules/doses';
import { findCurrentKh, findFreshAmmonia } from '@/lib/rules/findingSteps';
import type { Pond } from '@/lib/sync/recordTypes';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { DoseResult } from './DoseResult';
import { FieldPair } from './FieldPair';
import { ResultCard } from './ResultCard';

export function BakingSodaCalculator({ pond }: { pond?: Pond }) {
  const { t } = useTranslation('calculators');
  const { readings, getAgeHint } = useCalculatorPond(pond);
  const lastDose = useLatestPondEvent(pond?.id, 'bakingSoda');
  const ammonia = findFreshAmmonia(readings, useNow());
  const kh = findCurrentKh(readings, lastDose?.at);
  const { completeValues, getFieldProps, isEdited } = useLiveNumbers(
    {
      volumeL: RULES.volumeL,
      currentKhDh: RULES.khDh,
      targetKhDh: RULES.targetKhDh,
      ammoniaMgL: RULES.ammoniaMgL,
      tempC: RULES.tempC,
    },
    {
      volumeL: pond?.volumeL,
      currentKhDh: kh?.value,
      targetKhDh: DEFAULT_TARGET_KH_DH,
      ammoniaMgL: ammonia?.value,
      tempC: readings.tempC?.value,
    }
  );

  return (
    <>
      <NumberField label={t('fields.volume')} {...getFieldProps('volumeL')} />
      <FieldPair>
        <NumberField
          label={t('bakingSoda.currentKh')}
          hint={getAgeHint(kh, isEdited('currentKhDh'))}
          {...getFieldProps('currentKhDh')}
        />
        <NumberField
          label={t('bakingSoda.targetKh')}
          {...getFieldProps('targetKhDh')}
        />
      </FieldPair>
      <Section title={t('bakingSoda.safetyCheck')}>
        <Text variant="small" color="textSecondary">
          {t('bakingSoda.safetyHint')}
        </Text>
        <FieldPair>
          <NumberField
            label={t('fields.ammonia')}
            hint={getAgeHint(ammonia, isEdited('ammoniaMgL'))}
            {...getFieldProps('ammoniaMgL')}
          />
          <NumberField
            label={t('fields.temperature')}
            hint={getAgeHint(readings.tempC, isEdited('tempC'))}
            {...getFieldProps('tempC')}
          />
        </FieldPair>
      </Section>
      <BakingSodaOutcome
        result={completeValues && calculateBakingSodaDose(completeValues)}
        pond={pond}
      />
    </>
  );
}

function BakingSodaOutcome({
  result,
  pond,
}: {
  result: BakingSodaResult | null;
  pond?: Pond;
}) {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const { formatQuantity } = useFormatter();
  if (!result)
    return (
      <ResultCard {...CALCULATOR_ICONS.bakingSoda} note={t('incomplete')} />
    );
  if (result.outcome === 'dose')
    return <DoseResult substance="bakingSoda" dose={result} pond={pond} />;
  if (result.outcome === 'notNeeded')
    return (
      <Notice
        hue="green"
        icon="check-circle"
        message={t('bakingSoda.notNeeded')}
      />
    );
  return (
    <Notice
      hue="red"
      icon="alert-octagon"
      title={t('bakingSoda.changeWaterFirst')}
      message={t('bakingSoda.changeWaterReason', {
        freeAmmonia: formatQuantity('concentration', result.freeAmmoniaMgL),
      })}
    >
      <Button
        label={t('waterChange.title')}
        icon={CALCULATOR_ICONS.waterChange.icon}
        variant="outline"
        isCompact
        onPress={() =>
          navigation.navigate('Calculator', {
            calculator: 'waterChange',
            pondId: pond?.id,
          })
        }
      />
    </Notice>
  );
}
