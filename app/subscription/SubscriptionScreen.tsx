import { useTranslation } from 'react-i18next';
import { CreditsCard } from '@/components/subscription/CreditsCard';
import { PlanComparison } from '@/components/subscription/PlanComparison';
import { PremiumBanner } from '@/components/subscription/PremiumBanner';
import { PurchaseActions } from '@/components/subscription/PurchaseActions';
import { SubscriptionDetails } from '@/components/subscription/SubscriptionDetails';
import { Card } from '@/components/ui/Card';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useProfile } from '@/hooks/useSession';

export function SubscriptionScreen() {
  const { t } = useTranslation('subscription');
  const profile = useProfile();
  if (!profile) return <MissingRecordScreen title={t('title')} />;

  const isPremium = profile.plan === 'premium';
  return (
    <Screen overline={t(`plans.${profile.plan}.name`)} title={t('title')}>
      <ScreenScroll>
        <Card>
          <PremiumBanner title={t(`plans.${profile.plan}.headline`)} />
        </Card>
        {isPremium && (
          <>
            <Section title={t('credits.title')}>
              <CreditsCard profile={profile} />
            </Section>
            <SubscriptionDetails />
          </>
        )}
        <Section title={t('comparison')}>
          <PlanComparison />
        </Section>
        {!isPremium && <PurchaseActions />}
      </ScreenScroll>
    </Screen>
  );
}
