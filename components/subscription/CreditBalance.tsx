import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { useProfile } from '@/hooks/useSession';
import { useIsNarrow } from '@/hooks/useTextSpace';
import { PLAN_LIMITS } from '@/lib/generated/planLimits';

/** The studio credits that are left and the day on which they renew. */
export function CreditBalance() {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormatter();
  const profile = useProfile();
  const separator = useIsNarrow() ? '\n' : ' · ';
  if (!profile) return null;

  const { plan, studioCredits, creditsResetAt } = profile;
  const balance = t('credits.left', {
    amount: studioCredits,
    total: PLAN_LIMITS.premium.monthlyStudioCredits,
  });
  const renewal =
    creditsResetAt && t('credits.renews', { date: formatDate(creditsResetAt) });
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      <Icon name="star-four-points" size={16} color="accentText" />
      <Text
        variant="small"
        color="textSecondary"
        className="shrink text-center"
      >
        {plan === 'premium'
          ? [balance, renewal].filter(Boolean).join(separator)
          : t('credits.premiumOnly')}
      </Text>
    </View>
  );
}
