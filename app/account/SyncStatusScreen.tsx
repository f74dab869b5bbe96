import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailedOperationCard } from '@/components/account/FailedOperationCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/useSession';
import {
  useFailedOperations,
  usePendingRecordCount,
} from '@/hooks/useSyncStatus';
import { syncNow } from '@/lib/sync/accountSync';
import { retryOperations } from '@/lib/sync/writes';

export function SyncStatusScreen() {
  const { t } = useTranslation(['account', 'common']);
  const profile = useProfile();
  const failedOperations = useFailedOperations();
  const pendingCount = usePendingRecordCount();
  const isWaiting = pendingCount > 0;
  if (!profile) return <MissingRecordScreen title={t('sync.title')} />;

  return (
    <Screen overline={t('more.account')} title={t('sync.title')}>
      <ScreenList
        data={failedOperations}
        renderItem={({ item }) => <FailedOperationCard operation={item} />}
        ListHeaderComponent={
          failedOperations.length > 0 ? (
            <View className="gap-3">
              <Text color="textSecondary">{t('sync.failedMessage')}</Text>
              {failedOperations.length > 1 && (
                <Button
                  variant="tinted"
                  icon="sync"
                  label={t('sync.retryAll')}
                  onPress={() => retryOperations(failedOperations)}
                />
              )}
            </View>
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
