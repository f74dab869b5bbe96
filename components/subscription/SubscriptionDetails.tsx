import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useFormatter } from '@/hooks/useFormatter';
import { useActiveSubscription } from '@/hooks/useSubscription';

const MANAGEMENT_URLS = {
  appStore: 'https://apps.apple.com/account/subscriptions',
  googlePlay: 'https://play.google.com/store/account/subscriptions',
};

/** Where Premium comes from. The rest of the screen is complete without it, also offline. */
export function SubscriptionDetails() {
  const { t } = useTranslation('subscription');
  const { formatDate } = useFormatter();
  const { data: subscription } = useActiveSubscription();
  if (!subscription) return null;

  const { source, expiresAt } = subscription;
  return (
    <Section title={t('details.title')}>
      <ListCard>
        <ListRow
          icon="calendar-check-outline"
          hue="green"
          title={
            expiresAt
              ? t('details.until', { date: formatDate(expiresAt) })
              : t('details.noEnd')
          }
          subtitle={t(`details.sources.${source}`)}
        />
        {source !== 'operator' && (
          <ListRow
            icon="open-in-new"
            title={t('details.manage')}
            onPress={() => Linking.openURL(MANAGEMENT_URLS[source])}
          />
        )}
      </ListCard>
    </Section>
  );
}
