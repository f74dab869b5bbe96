import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { NumberField } from '@/components/ui/TextField';
import { useCalculatorPond } from '@/hooks/useCalculatorPond';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveNumbers } from '@/hooks/useLiveNumbers';
import { CALCULATOR_RULES as RULES } from '@/lib/forms/calculatorRules';
import { calculateChangeVolumeL, calculateDilution } from '@/lib/rules/doses';
import {
  getChangePct,
  LARGE_CHANGE_PCT,
  needsGradualChange,
  SMALL_CHANGE_PCT,
} from '@/lib/rules/findingSteps';
import { getReadingValues } from '@/lib/rules/waterStatus';
import type { Pond } from '@/lib/sync/recordTypes';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { FieldPair } from './FieldPair';
import { ResultCard } from './ResultCard';

const SUBSTANCES = [
  'nitrateMgL',
  'nitriteMgL',
  'ammoniaMgL',
  'khDh',
  'salt',
] as const;
type Substance = (typeof SUBSTANCES)[number];

export function WaterChangeCalculator({ pond }: { pond?: Pond }) {
  const { t } = useTranslation('calculators');
  const { formatQuantity } = useFormatter();
  const { readings, getAgeHint, logAmount } = useCalculatorPond(pond);
  const [substance, setSubstance] = useState<Substance>('nitrateMgL');
  const reading = substance === 'salt' ? undefined : readings[substance];
  const change = useLiveNumbers(
    { volumeL: RULES.volumeL, changePct: RULES.changePct },
    { volumeL: pond?.volumeL, changePct: getChangePct(readings) }
  );
  // Tap water has no salt to speak of, but its other values differ from place to place.
  const levels = useLiveNumbers(
    { pondValue: RULES[substance], tapValue: RULES[substance] },
    { pondValue: reading?.value, tapValue: substance === 'salt' ? 0 : null }
  );

  function selectSubstance(selected: Substance) {
    levels.resetFields();
    setSubstance(selected);
  }

  const { volumeL, changePct } = change.values;
  const changeVolumeL =
    volumeL && changePct && calculateChangeVolumeL(volumeL, changePct);
  const levelAfter =
    levels.completeValues && changePct
      ? calculateDilution({ ...levels.completeValues, changePct })
      : null;
  const isGradual = needsGradualChange(getReadingValues(readings));
  const maxPct = isGradual ? SMALL_CHANGE_PCT : LARGE_CHANGE_PCT;

  return (
    <>
      <FieldPair>
        <NumberField
          label={t('fields.volume')}
          {...change.getFieldProps('volumeL')}
        />
        <NumberField
          label={t('waterChange.share')}
          {...change.getFieldProps('changePct')}
        />
      </FieldPair>
      {changePct !== null && changePct > maxPct && (
        <Notice
          hue="amber"
          icon="alert"
          message={t(isGradual ? 'waterChange.gradual' : 'waterChange.large', {
            limit: formatQuantity('percent', maxPct),
          })}
        />
      )}
      <Section title={t('waterChange.effect')}>
        <ChipGroup
          options={SUBSTANCES.map((value) => ({
            value,
            label: t(`waterChange.substances.${value}`),
          }))}
          value={substance}
          onChange={selectSubstance}
        />
      </Section>
      <FieldPair>
        <NumberField
          label={t('waterChange.pondValue')}
          hint={getAgeHint(reading, levels.isEdited('pondValue'))}
          {...levels.getFieldProps('pondValue')}
        />
        <NumberField
          label={t('waterChange.tapValue')}
          {...levels.getFieldProps('tapValue')}
        />
      </FieldPair>
      {changeVolumeL ? (
        <ResultCard
          {...CALCULATOR_ICONS.waterChange}
          result={{
            value: formatQuantity('volume', changeVolumeL),
            caption: t('waterChange.result'),
          }}
          secondResult={
            levelAfter === null
              ? undefined
              : {
                  value: formatQuantity(RULES[substance].quantity, levelAfter),
                  caption: t('waterChange.after', {
                    substance: t(`waterChange.substances.${substance}`),
                  }),
                }
          }
          note={t('waterChange.note')}
        >
          {pond && (
            <Button
              label={t('waterChange.log')}
              icon="notebook-plus-outline"
              onPress={() => logAmount('waterChange', changeVolumeL)}
            />
          )}
        </ResultCard>
      ) : (
        <ResultCard
          {...CALCULATOR_ICONS.waterChange}
          note={t('waterChange.incomplete')}
        />
      )}
    </>
  );
}
