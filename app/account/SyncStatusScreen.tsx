import { useTranslation } from 'react-i18next';
import { FailedOperationCard } from '@/components/account/FailedOperationCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import {
  useFailedOperations,
  usePendingRecordCount,
} from '@/hooks/useSyncStatus';
import { syncNow } from '@/lib/sync/accountSync';

export function SyncStatusScreen() {
  const { t } = useTranslation(['account', 'common']);
  const failedOperations = useFailedOperations();
  const pendingCount = usePendingRecordCount();
  const isWaiting = pendingCount > 0;

  return (
    <Screen overline={t('more.account')} title={t('sync.title')}>
      <ScreenList
        data={failedOperations}
        renderItem={({ item }) => <FailedOperationCard operation={item} />}
        ListHeaderComponent={
          failedOperations.length > 0 ? (
            <Text color="textSecondary">{t('sync.failedMessage')}</Text>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={isWaiting ? 'cloud-upload-outline' : 'cloud-check-outline'}
            hue={isWaiting ? 'slate' : 'green'}
            title={
              isWaiting
                ? t('common:sync.waiting', { count: pendingCount })
                : t('sync.upToDate')
            }
            message={t('sync.explanation')}
            action={{
              label: t('sync.syncNow'),
              icon: 'sync',
              variant: 'tinted',
              onPress: syncNow,
            }}
          />
        }
      />
    </Screen>
  );
}
