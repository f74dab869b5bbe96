import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { NumberedStep } from '@/components/ui/NumberedStep';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { MIN_FEEDING_TEMP_C } from '@/lib/rules/feeding';
import { STEP_CALCULATORS, type FindingStep } from '@/lib/rules/findingSteps';

function useStepText(step: FindingStep): string {
  const { t } = useTranslation('findings');
  const { formatQuantity } = useFormatter();
  switch (step.type) {
    case 'changeWater':
    case 'changeWaterGradually':
      return t(`step.${step.type}`, {
        volume: formatQuantity('volume', step.volumeL),
        percent: formatQuantity('percent', step.changePct),
      });
    case 'addBakingSoda':
      return t('step.addBakingSoda', {
        count: step.dayCount,
        weight: formatQuantity('weight', step.gramsPerDay),
        target: formatQuantity('hardness', step.targetKhDh),
      });
    case 'addSalt':
      return t('step.addSalt', {
        weight: formatQuantity('weight', step.grams),
        percent: formatQuantity('percent', step.saltPct),
      });
    case 'stopFeedingCold':
      return t('step.stopFeedingCold', {
        minFeedingTemperature: formatQuantity(
          'temperature',
          MIN_FEEDING_TEMP_C
        ),
      });
    default:
      return t(`step.${step.type}`);
  }
}

interface FindingStepRowProps {
  step: FindingStep;
  stepNumber: number;
  pondId: string;
}

export function FindingStepRow({
  step,
  stepNumber,
  pondId,
}: FindingStepRowProps) {
  const { t } = useTranslation('findings');
  const navigation = useNavigation();
  const text = useStepText(step);
  const calculator = STEP_CALCULATORS[step.type];

  return (
    <NumberedStep stepNumber={stepNumber}>
      <Text>{text}</Text>
      {calculator && (
        <Button
          label={t(`openCalculator.${calculator}`)}
          icon="calculator-variant-outline"
          variant="tinted"
          isCompact
          className="max-w-full"
          onPress={() =>
            navigation.navigate('Calculator', { calculator, pondId })
          }
        />
      )}
    </NumberedStep>
  );
}
