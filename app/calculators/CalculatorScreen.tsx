import { useTranslation } from 'react-i18next';
import { BakingSodaCalculator } from '@/components/calculators/BakingSodaCalculator';
import { FreeAmmoniaCalculator } from '@/components/calculators/FreeAmmoniaCalculator';
import { SaltCalculator } from '@/components/calculators/SaltCalculator';
import { VolumeCalculator } from '@/components/calculators/VolumeCalculator';
import { WaterChangeCalculator } from '@/components/calculators/WaterChangeCalculator';
import { FormScreen } from '@/components/ui/FormScreen';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useRecord } from '@/hooks/useRecords';
import type { ScreenProps } from '@/lib/navigation/routes';
import { CALCULATORS } from '@/lib/rules/calculators';

const CALCULATOR_FORMS = {
  volume: VolumeCalculator,
  bakingSoda: BakingSodaCalculator,
  salt: SaltCalculator,
  waterChange: WaterChangeCalculator,
  freeAmmonia: FreeAmmoniaCalculator,
};

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>) {
  const { t } = useTranslation('calculators');
  const { calculator, pondId } = route.params;
  const pond = useRecord('pond', pondId);
  // A deep link can name anything.
  if (!CALCULATORS.includes(calculator))
    return <MissingRecordScreen title={t('title')} />;
  const CalculatorForm = CALCULATOR_FORMS[calculator];

  return (
    <FormScreen
      overline={pond?.name ?? t('title')}
      title={t(`${calculator}.title`)}
    >
      <CalculatorForm pond={pond} />
    </FormScreen>
  );
}
