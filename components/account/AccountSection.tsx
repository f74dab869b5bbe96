import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import {
  useFailedOperations,
  usePendingRecordCount,
} from '@/hooks/useSyncStatus';
import { signOut } from '@/lib/session/account';
import { askConfirmation } from '@/lib/store/dialog';

export function AccountSection() {
  const { t } = useTranslation(['account', 'subscription', 'common']);
  const navigation = useNavigation();
  const pendingCount = usePendingRecordCount();
  const failedCount = useFailedOperations().length;

  function describeSync(): string {
    if (failedCount > 0) return t('sync.failedCount', { count: failedCount });
    return pendingCount > 0
      ? t('common:sync.waiting', { count: pendingCount })
      : t('sync.upToDate');
  }

  async function confirmSignOut() {
    const isConfirmed = await askConfirmation({
      icon: 'logout',
      title: t('signOut.title'),
      message: t(
        pendingCount + failedCount > 0
          ? 'signOut.unsentMessage'
          : 'signOut.message'
      ),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Section title={t('more.account')}>
      <ListCard>
        <ListRow
          icon="star-four-points"
          hue="orange"
          title={t('subscription:title')}
          subtitle={t('subscription:subtitle')}
          onPress={() => navigation.navigate('Subscription')}
        />
        <ListRow
          icon={failedCount > 0 ? 'cloud-alert' : 'cloud-sync-outline'}
          hue={failedCount > 0 ? 'red' : 'cyan'}
          title={t('sync.title')}
          subtitle={describeSync()}
          onPress={() => navigation.navigate('SyncStatus')}
        />
        <ListRow
          icon="logout"
          hue="slate"
          title={t('signOut.action')}
          onPress={confirmSignOut}
        />
      </ListCard>
    </Section>
  );
}
