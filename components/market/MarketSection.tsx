import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useUnreadCount } from '@/hooks/useInbox';
import { useIncomingTransfers } from '@/hooks/useTransfers';

/** The market's rows on the More tab. */
export function MarketSection() {
  const { t } = useTranslation(['market', 'inbox', 'transfers']);
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const hasIncomingTransfers = useIncomingTransfers().length > 0;
  return (
    <Section title={t('overline')}>
      <ListCard>
        <ListRow
          icon="email-outline"
          title={t('inbox:title')}
          subtitle={
            unreadCount > 0
              ? t('inbox:unread', { count: unreadCount })
              : undefined
          }
          onPress={() => navigation.navigate('Inbox')}
        />
        <ListRow
          icon="storefront-outline"
          hue="teal"
          title={t('storefront.own')}
          onPress={() => navigation.navigate('Storefront')}
        />
        <ListRow
          icon="swap-horizontal"
          hue="indigo"
          title={t('transfers:title')}
          subtitle={hasIncomingTransfers ? t('transfers:waiting') : undefined}
          onPress={() => navigation.navigate('Transfers')}
        />
      </ListCard>
    </Section>
  );
}
