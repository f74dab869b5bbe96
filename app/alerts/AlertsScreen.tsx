import { useTranslation } from 'react-i18next';
import { AlertCard, AlertSheet } from '@/components/alerts/AlertCard';
import {
  ChecksStoppedNotice,
  NotificationsOffNotice,
} from '@/components/alerts/AlertNotices';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { useAlerts } from '@/hooks/useAlerts';
import type { ScreenProps } from '@/lib/navigation/routes';

export function AlertsScreen({ route, navigation }: ScreenProps<'Alerts'>) {
  const { t } = useTranslation('alerts');
  const query = useAlerts();
  const openAlert = query.data?.find(({ id }) => id === route.params?.alertId);
  const selectAlert = (alertId: string | undefined) =>
    navigation.setParams({ alertId });

  return (
    <Screen overline={t('overline')} title={t('title')}>
      <ScreenList
        data={query.data}
        renderItem={({ item }) => (
          <AlertCard alert={item} onPress={() => selectAlert(item.id)} />
        )}
        ListHeaderComponentClassName="gap-3"
        ListHeaderComponent={
          <>
            <ChecksStoppedNotice />
            <NotificationsOffNotice />
          </>
        }
        ListEmptyComponent={
          <QueryContent query={query}>
            {() => (
              <EmptyState
                icon="bell-check-outline"
                hue="green"
                title={t('emptyTitle')}
                message={t('emptyMessage')}
              />
            )}
          </QueryContent>
        }
      />
      {openAlert && (
        <AlertSheet alert={openAlert} onClose={() => selectAlert(undefined)} />
      )}
    </Screen>
  );
}
