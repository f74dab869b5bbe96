import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useSession';
import { PLAN_LIMITS } from '@/lib/generated/planLimits';

/** The studio credits that are left and the day on which they renew. */
export function CreditBalance() {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormatter();
  const profile = useProfile();
  if (!profile) return null;

  const { plan, studioCredits, creditsResetAt } = profile;
  const balance = t('credits.left', {
    amount: studioCredits,
    total: PLAN_LIMITS.premium.monthlyStudioCredits,
  });
  const isPremium = plan === 'premium';
  return (
    <View>
      <View className="flex-row items-center justify-center gap-1.5">
        <Icon name="star-four-points" size={16} color="accentText" />
        <Text
          variant="label"
          color="textSecondary"
          className="shrink text-center"
        >
          {isPremium ? balance : t('credits.premiumOnly')}
        </Text>
      </View>
      {isPremium && creditsResetAt && (
        <Text variant="small" color="textSecondary" className="text-center">
          {t('credits.renews', { date: formatDate(creditsResetAt) })}
        </Text>
      )}
    </View>
  );
}
