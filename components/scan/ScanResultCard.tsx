import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { VarietyPortrait } from '@/components/koi/VarietyPortrait';
import { Card, Divider } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useVarietyName } from '@/hooks/useVarietyName';
import type { ScannedFish } from '@/lib/api/services/advisor';
import { joinParts } from '@/lib/format/text';

const MIN_HIGH_CONFIDENCE = 0.7;

export function ScanResultCard({ fish }: { fish: ScannedFish }) {
  const { t } = useTranslation(['scan', 'koi']);
  const { formatQuantity } = useFormatter();
  const getVarietyName = useVarietyName();
  const status = fish.confidence >= MIN_HIGH_CONFIDENCE ? 'green' : 'amber';
  const percent = formatQuantity('percent', Math.round(fish.confidence * 100));
  const traitNames = fish.traits.map((trait) => t(`koi:traits.${trait}`));

  return (
    <Card borderColor={`${status}Border`}>
      <View
        className={`flex-row flex-wrap items-center justify-between gap-2 px-3 py-2 bg-${status}Tint`}
      >
        <Text variant="bold" color={status}>
          {t(`result.${status}`)}
        </Text>
        <StatusPill
          status={status}
          variant="onTint"
          label={t('result.confidence', { percent })}
        />
      </View>
      <View className="flex-row items-center gap-3 p-3">
        {fish.isKoi && (
          <VarietyPortrait
            variety={fish.variety}
            className="h-20 w-20 rounded-control"
          />
        )}
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {fish.isKoi
              ? joinParts([getVarietyName(fish.variety), ...traitNames])
              : t('result.notKoi')}
          </Text>
          <Text variant="small" color="textSecondary">
            {fish.reasoning}
          </Text>
        </View>
      </View>
      <Divider />
      <View className="flex-row flex-wrap gap-2 p-3">
        <Fact
          icon="fish"
          hue="blue"
          className="max-w-full grow"
          value={fish.species}
          caption={t('result.species')}
        />
        <Fact
          icon="ruler"
          hue="teal"
          value={
            fish.lengthCm === null
              ? t('result.noLength')
              : `≈ ${formatQuantity('length', fish.lengthCm)}`
          }
          caption={t('result.length')}
          className="max-w-full grow"
        />
      </View>
    </Card>
  );
}
