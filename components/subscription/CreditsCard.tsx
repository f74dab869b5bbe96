import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import type { Profile } from '@/lib/api/types';
import { PLAN_LIMITS } from '@/lib/generated/planLimits';

const TOTAL_CREDITS = PLAN_LIMITS.premium.monthlyStudioCredits;

export function CreditsCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormatter();
  const { studioCredits, creditsResetAt } = profile;
  return (
    <Card className="gap-3 p-3">
      <View accessible className="flex-row items-center gap-3">
        <IconCircle name="star-four-points" hue="orange" size={44} />
        <View className="flex-1">
          <Text variant="heading">
            {t('credits.count', {
              amount: studioCredits,
              total: TOTAL_CREDITS,
            })}
          </Text>
          {creditsResetAt && (
            <Text variant="small" color="textSecondary">
              {t('credits.resetsOn', {
                total: TOTAL_CREDITS,
                date: formatDate(creditsResetAt),
              })}
            </Text>
          )}
        </View>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {Array.from({ length: TOTAL_CREDITS }, (_item, index) => (
          <View
            key={index}
            className={`h-3 flex-1 rounded-sm ${index < studioCredits ? 'bg-accent' : 'bg-border'}`}
          />
        ))}
      </View>
      <Text variant="small" color="textSecondary">
        {t('credits.explanation')}
      </Text>
    </Card>
  );
}
