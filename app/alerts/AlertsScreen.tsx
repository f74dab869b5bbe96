import { useTranslation } from 'react-i18next';
import { AlertCard } from '@/components/alerts/AlertCard';
import {
  ChecksStoppedNotice,
  NotificationsOffNotice,
} from '@/components/alerts/AlertNotices';
import { AlertSheet } from '@/components/alerts/AlertSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { SkeletonCards, SkeletonRow } from '@/components/ui/Skeleton';
import { useAlerts } from '@/hooks/useAlerts';
import { useIsOnline } from '@/hooks/useConnection';
import { useHaveChecksStopped } from '@/hooks/useEquipment';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import type { ScreenProps } from '@/lib/navigation/routes';
import { useAreNotificationsDenied } from '@/lib/store/notificationPermission';

export function AlertsScreen({ route, navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation('alerts');
  const query = useAlerts();
  const refreshProps = usePullToRefresh(query);
  const isOnline = useIsOnline();
  // A cached list says nothing about what has happened since.
  const isOutdated = (!isOnline || query.isError) && query.data !== undefined;
  const haveChecksStopped = useHaveChecksStopped();
  const areNotificationsDenied = useAreNotificationsDenied();
  const hasNotice = isOutdated || haveChecksStopped || areNotificationsDenied;
  const openAlert = query.data?.find(({ id }) => id === route.params?.alertId);
  const selectAlert = (alertId: string | undefined) =>
    navigation.setParams({ alertId });

  return (
    <Screen overline={t('overline')} title={t('title')}>
      <ScreenList
        data={query.data}
        {...refreshProps}
        renderItem={({ item }) => (
          <AlertCard alert={item} onPress={() => selectAlert(item.id)} />
        )}
        ListHeaderComponent={
          hasNotice ? (
            <>
              <ChecksStoppedNotice />
              <NotificationsOffNotice />
              {isOutdated && (
                <Notice
                  hue="slate"
                  icon="cloud-off-outline"
                  message={t('outdated')}
                />
              )}
            </>
          ) : null
        }
        ListHeaderComponentClassName="gap-3"
        ListEmptyComponent={
          <QueryContent
            query={query}
            skeleton={
              <SkeletonCards count={3}>
                <SkeletonRow leadingClassName="h-11 w-11 rounded-full" />
              </SkeletonCards>
            }
          >
            {() =>
              isOutdated ? null : (
                <EmptyState
                  icon="bell-check-outline"
                  hue="green"
                  title={t('emptyTitle')}
                  message={t('emptyMessage')}
                />
              )
            }
          </QueryContent>
        }
      />
      {openAlert && (
        <AlertSheet alert={openAlert} onClose={() => selectAlert(undefined)} />
      )}
    </Screen>
  );
}
