import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasLargeText } from '@/hooks/useTextSpace';
import type {
  FindingWithSteps,
  WaterAssessment,
} from '@/lib/rules/waterFindings';
import type { WaterTest } from '@/lib/sync/recordTypes';
import { PARAMETER_STYLES } from '@/lib/water/parameters';
import { FindingStepRow } from './FindingStepRow';

interface FindingCardProps {
  finding: FindingWithSteps;
  assessment: WaterAssessment;
  test: WaterTest;
}

export function FindingCard({ finding, assessment, test }: FindingCardProps) {
  const { t } = useTranslation('findings');
  const { formatQuantity, formatDateTime } = useFormatter();
  const hasLargeText = useHasLargeText();
  const { type, severity, parameter, reading, steps } = finding;
  const { pH, tempC } = assessment.readings;
  // A finding's text names only the values that its own rule requires.
  const explanation = t(`explanation.${type}`, {
    value: formatQuantity(PARAMETER_STYLES[parameter].quantity, reading.value),
    freeAmmonia: formatQuantity(
      'concentration',
      assessment.freeAmmoniaMgL ?? NaN
    ),
    temperature: formatQuantity('temperature', tempC?.value ?? NaN),
    pH: formatQuantity('pH', pH?.value ?? NaN),
    previousPh: formatQuantity('pH', pH?.previous?.value ?? NaN),
  });

  return (
    <Card borderColor={`${severity}Border`}>
      <View
        className={`gap-2 px-3 py-2 ${hasLargeText ? 'items-start' : 'flex-row items-center'} bg-${severity}Tint`}
      >
        <Text
          role="heading"
          variant="bold"
          color={severity}
          className="flex-auto"
        >
          {t(`headline.${type}`)}
        </Text>
        <StatusPill status={severity} variant="onTint" />
      </View>
      <View className="gap-3 p-3">
        <Text>{explanation}</Text>
        {reading.takenAt !== test.takenAt && (
          <Text variant="small" color="textSecondary">
            {t('earlierValue', { date: formatDateTime(reading.takenAt) })}
          </Text>
        )}
        {steps.map((step, index) => (
          <FindingStepRow
            key={step.type}
            step={step}
            stepNumber={index + 1}
            pondId={test.pondId}
          />
        ))}
        {steps.length === 0 && (
          <Text variant="small" color="textSecondary">
            {t('coveredAbove')}
          </Text>
        )}
      </View>
    </Card>
  );
}
