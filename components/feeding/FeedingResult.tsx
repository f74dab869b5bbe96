import { useTranslation } from 'react-i18next';
import { ResultCard } from '@/components/calculators/ResultCard';
import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/hooks/useFormatter';
import {
  getFeedingRate,
  MIN_FEEDING_TEMP_C,
  type FeedingPlan,
} from '@/lib/rules/feeding';

interface FeedingResultProps {
  /** Null while an input is missing. */
  plan: FeedingPlan | null;
  tempC: number | null;
}

export function FeedingResult({ plan, tempC }: FeedingResultProps) {
  const { t } = useTranslation('feeding');
  const { formatQuantity } = useFormatter();
  if (!plan || tempC === null)
    return (
      <ResultCard icon="grain" hue="orange" note={t('result.incomplete')} />
    );

  const { gramsPerDay, feedsPerDay, recommendedFoodType, isFoodTypeSuitable } =
    plan;
  const feeds = {
    value: t('result.feeds', { count: feedsPerDay }),
    caption: t('result.perFeed', {
      weight: formatQuantity('weight', gramsPerDay / (feedsPerDay || 1)),
    }),
  };
  const note = recommendedFoodType
    ? t('result.maximum', {
        percent: formatQuantity('percent', getFeedingRate(tempC).bodyWeightPct),
      })
    : t('result.tooCold', {
        temperature: formatQuantity('temperature', MIN_FEEDING_TEMP_C),
      });

  return (
    <ResultCard
      icon="grain"
      hue="orange"
      result={{
        value: formatQuantity('weight', gramsPerDay),
        caption: t('result.gramsPerDay'),
      }}
      secondResult={feedsPerDay > 0 ? feeds : undefined}
      note={note}
    >
      {recommendedFoodType && !isFoodTypeSuitable && (
        <Notice
          hue="amber"
          icon="alert"
          message={t('result.unsuitable', {
            food: t(`foodTypes.${recommendedFoodType}`),
          })}
        />
      )}
    </ResultCard>
  );
}
