import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useHasPulled } from '@/hooks/useRecords';
import { useProfile } from '@/hooks/useSession';
import { EmptyState } from './EmptyState';
import { Screen, ScreenScroll } from './Screen';
import { SignedOutState } from './SignedOutState';
import { SkeletonList } from './Skeleton';

/** Stands in for a screen whose record is still arriving, was deleted, or needs a sign-in. */
export function MissingRecordScreen({ title }: { title: string }) {
  return (
    <Screen title={title}>
      <ScreenScroll>
        <MissingRecordState />
      </ScreenScroll>
    </Screen>
  );
}

function MissingRecordState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const hasPulled = useHasPulled();
  if (!profile) return <SignedOutState />;
  if (!hasPulled) return <SkeletonList />;
  return (
    <EmptyState
      icon="magnify-remove-outline"
      hue="slate"
      title={t('states.missing')}
      message={t('states.missingMessage')}
      action={{
        label: t('actions.goBack'),
        variant: 'tinted',
        onPress: navigation.goBack,
      }}
    />
  );
}
