import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasToken, useProfile } from '@/hooks/useSession';
import { usePendingRecordCount } from '@/hooks/useSyncStatus';
import { useConnectionStore } from '@/lib/store/connection';
import { Icon } from './Icon';
import { Text } from './Text';

const BANNER_CLASSES = 'flex-row items-center gap-2 px-4 py-2.5';

/** Says why changes are not syncing: no connection, or a token that the server refused. */
export function OfflineBanner({ className = '' }: { className?: string }) {
  const offlineSince = useConnectionStore((state) => state.offlineSince);
  const profile = useProfile();
  const hasToken = useHasToken();
  if (profile && !hasToken)
    return <ExpiredSessionBanner className={className} />;
  return (
    offlineSince && (
      <ConnectionBanner offlineSince={offlineSince} className={className} />
    )
  );
}

function ConnectionBanner({
  offlineSince,
  className,
}: {
  offlineSince: Date;
  className: string;
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const pendingCount = usePendingRecordCount();
  return (
    <View
      role="status"
      className={`${BANNER_CLASSES} bg-slateTint ${className}`}
    >
      <Icon name="cloud-off-outline" color="slate" />
      <Text variant="small" color="slate" className="flex-1">
        <Text variant="label" color="slate">
          {t('sync.offlineSince', {
            time: formatter.formatDate(offlineSince, 'time'),
          })}
        </Text>
        {pendingCount > 0 && ` ${t('sync.waiting', { count: pendingCount })}`}
      </Text>
    </View>
  );
}

function ExpiredSessionBanner({ className }: { className: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('SignIn')}
      className={`${BANNER_CLASSES} min-h-11 bg-amberTint active:opacity-70 ${className}`}
    >
      <Icon name="account-alert-outline" color="amber" />
      <Text variant="label" color="amber" className="flex-1">
        {t('sync.signInAgain')}
      </Text>
      <Icon name="chevron-right" color="amber" />
    </Pressable>
  );
}
