import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { NumberField } from '@/components/ui/TextField';
import { useCalculatorPond } from '@/hooks/useCalculatorPond';
import { useFormatter } from '@/hooks/useFormatter';
import { useLiveNumbers } from '@/hooks/useLiveNumbers';
import { CALCULATOR_RULES as RULES } from '@/lib/forms/calculatorRules';
import {
  classifyFreeAmmonia,
  findFreeAmmonia,
  FREE_AMMONIA_COLORS,
} from '@/lib/rules/ammonia';
import { isPhRiseDangerous } from '@/lib/rules/findingSteps';
import { getReadingValues, type WaterValues } from '@/lib/rules/waterStatus';
import type { Pond } from '@/lib/sync/recordTypes';
import { STATUS_ICONS } from '@/lib/theme/icons';
import { CALCULATOR_ICONS } from './calculatorIcons';
import { FieldPair } from './FieldPair';
import { ResultCard } from './ResultCard';

export function FreeAmmoniaCalculator({ pond }: { pond?: Pond }) {
  const { t } = useTranslation('calculators');
  const { readings, getAgeHint } = useCalculatorPond(pond);
  const { values, getFieldProps, isEdited } = useLiveNumbers(
    { ammoniaMgL: RULES.ammoniaMgL, pH: RULES.pH, tempC: RULES.tempC },
    getReadingValues(readings)
  );
  const getProps = (name: keyof typeof values) => ({
    ...getFieldProps(name),
    hint: getAgeHint(readings[name], isEdited(name)),
  });

  return (
    <>
      <NumberField label={t('fields.ammonia')} {...getProps('ammoniaMgL')} />
      <FieldPair>
        <NumberField label={t('fields.pH')} {...getProps('pH')} />
        <NumberField label={t('fields.temperature')} {...getProps('tempC')} />
      </FieldPair>
      <FreeAmmoniaOutcome values={values} />
    </>
  );
}

function FreeAmmoniaOutcome({ values }: { values: WaterValues }) {
  const { t } = useTranslation('calculators');
  const { formatQuantity } = useFormatter();
  const freeAmmoniaMgL = findFreeAmmonia(values);
  if (freeAmmoniaMgL === null)
    return (
      <ResultCard {...CALCULATOR_ICONS.freeAmmonia} note={t('incomplete')} />
    );
  const risk = classifyFreeAmmonia(freeAmmoniaMgL);
  const isSafeOnlyAtThisPh = risk === 'safe' && isPhRiseDangerous(values);
  const status = isSafeOnlyAtThisPh ? 'amber' : FREE_AMMONIA_COLORS[risk];
  return (
    <ResultCard
      {...CALCULATOR_ICONS.freeAmmonia}
      result={{
        value: formatQuantity('concentration', freeAmmoniaMgL),
        caption: t('freeAmmonia.result'),
      }}
      note={t('freeAmmonia.note')}
    >
      <Notice
        hue={status}
        icon={STATUS_ICONS[status]}
        message={t(
          `freeAmmonia.risk.${isSafeOnlyAtThisPh ? 'onlyAtThisPh' : risk}`
        )}
      />
    </ResultCard>
  );
}
