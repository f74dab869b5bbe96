import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { SignedOutState } from '@/components/ui/SignedOutState';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useConnection';
import { useOpenKoiForm } from '@/hooks/useKoi';
import { useHasPulled } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';

/** Stands in for the grid while there is no living koi: signed out, loading or empty. */
export function KoiListPlaceholder() {
  const { t } = useTranslation('koi');
  const profile = useProfile();
  const hasPulled = useHasPulled();
  const isOnline = useIsOnline();
  const openKoiForm = useOpenKoiForm();

  if (!profile)
    return (
      <SignedOutState
        title={t('list.signedOutTitle')}
        message={t('list.signedOutMessage')}
      />
    );
  if (!hasPulled && isOnline) {
    return (
      <View className="flex-row gap-3">
        {[0, 1].map((column) => (
          <View key={column} aria-hidden={column > 0} className="flex-1">
            <SkeletonList count={2} imageHeight={172} />
          </View>
        ))}
      </View>
    );
  }
  return (
    <EmptyState
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{
        label: t('list.add'),
        icon: 'plus',
        onPress: () => openKoiForm(),
      }}
    />
  );
}
